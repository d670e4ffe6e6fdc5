import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const WASM_PATH = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');

/** Returns a JPEG of an EAN-13 barcode. */
export async function drawBarcode(digits: string): Promise<Buffer> {
  prepareZXingModule({ overrides: { wasmBinary: await readFile(WASM_PATH) } });
  const { svg } = await writeBarcode(digits, { format: 'EAN13' });
  return sharp(Buffer.from(svg))
    .resize(640, 480, { fit: 'contain', background: 'white' })
    .jpeg()
    .toBuffer();
}
