const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build inlines the API address into a cached module, so the address is in the cache key.
config.cacheVersion += process.env.TALLYPORT_API_URL ?? '';

module.exports = config;
