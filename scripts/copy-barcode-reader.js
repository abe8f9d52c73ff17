const { copyFileSync, mkdirSync } = require('node:fs');
const { createRequire } = require('node:module');
const path = require('node:path');

const FILE_NAME = 'zxing_reader.wasm';

/** Copies the web scanner's WebAssembly into the static files of the Expo project. */
function copyBarcodeReader(projectDirectory) {
  // Resolving from barcode-detector selects the version that its JavaScript was built with.
  const source = createRequire(require.resolve('barcode-detector')).resolve(
    `zxing-wasm/reader/${FILE_NAME}`,
  );
  const outputDirectory = path.join(projectDirectory, 'public');
  mkdirSync(outputDirectory, { recursive: true });
  copyFileSync(source, path.join(outputDirectory, FILE_NAME));
}

module.exports = { copyBarcodeReader };
