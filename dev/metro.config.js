const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { copyBarcodeReader } = require('../scripts/copy-barcode-reader');

copyBarcodeReader(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../assets'));

module.exports = config;
