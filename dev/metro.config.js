import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);
// In a browser, SQLite and the barcode reader are WebAssembly.
config.resolver.assetExts.push('wasm');

export default config;
