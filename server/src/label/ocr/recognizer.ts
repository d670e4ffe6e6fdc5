import { readFile } from 'node:fs/promises';
import type { Box } from './box';
import { decodeGlyphs } from './decode-glyphs';
import type { Glyph } from './glyphs';
import { loadModel } from './onnx-model';
import type { Photo } from './photo';
import { sampleBox } from './sample-box';

/** Reads the line in `box`. `stretch` scales the crop along the reading direction. */
export type RecognizeText = (photo: Photo, box: Box, stretch?: number) => Promise<Glyph[]>;

const INPUT_HEIGHT = 48;
const MAX_INPUT_WIDTH = 1280;
const FRAME_WIDTH = 8;
const PIXEL_STATISTICS = { mean: 127.5, deviation: 127.5 };

export async function loadRecognizer(
  modelPath: string,
  charactersPath: string,
): Promise<RecognizeText> {
  const runModel = await loadModel(modelPath);
  const characters = (await readFile(charactersPath, 'utf8')).replace(/\n$/, '').split('\n');
  // Class 0 is the CTC blank. Stock PP-OCR models add a last class for the space.
  const classes = ['', ...characters, ' '];
  return async (photo, box, stretch = 1) => {
    const idealWidth = (INPUT_HEIGHT * stretch * box.length) / box.thickness;
    const clampedWidth = Math.max(INPUT_HEIGHT, Math.min(MAX_INPUT_WIDTH, idealWidth));
    const width = Math.round(clampedWidth / FRAME_WIDTH) * FRAME_WIDTH;
    const input = sampleBox(photo, box, { width, height: INPUT_HEIGHT, ...PIXEL_STATISTICS });
    const { data, dims } = await runModel(input);
    return decodeGlyphs(data, classes.slice(0, dims.at(-1)));
  };
}
