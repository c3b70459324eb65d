const { cpSync } = require('node:fs');
const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// The browser map loads its worker by address, so it is served rather than bundled.
cpSync(require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'), join(__dirname, 'public/map-worker.mjs'));

const config = getDefaultConfig(__dirname);
config.watchFolders = [join(__dirname, '..')];
config.resolver.assetExts.push('wasm');

module.exports = config;
