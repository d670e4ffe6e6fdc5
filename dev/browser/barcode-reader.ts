import { prepareZXingModule } from 'barcode-detector';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// By default, the barcode reader that expo-camera uses in a browser loads this file from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });
