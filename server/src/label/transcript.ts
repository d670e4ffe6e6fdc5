import { z } from 'zod';
import { buildGlyph } from './ocr/glyphs';
import { buildTextLine, type TextLine } from './text-line';

export const transcriptSchema = z.object({
  brand: z.string().max(40).nullable(),
  lines: z.array(z.string().max(200)).max(60),
});
export type Transcript = z.infer<typeof transcriptSchema>;

const BRAND_SIZE = 100;
const SMALL_PRINT_SIZE = 20;

function layOutRow(text: string, size: number, y: number): TextLine {
  const glyphs = [...text.normalize('NFKC')].map((character) => buildGlyph([[character, 1]]));
  const box = { x: 0, y, length: size * text.length, thickness: size, angle: 0 };
  return buildTextLine(glyphs, box, 1);
}

/** Converts plain text to the lines of a label with a large brand above rows of small print. */
export function layOutTranscript({ brand, lines }: Transcript): TextLine[] {
  const rows = lines
    .filter(Boolean)
    .map((text, index) => layOutRow(text, SMALL_PRINT_SIZE, index * SMALL_PRINT_SIZE * 1.2));
  return brand ? [layOutRow(brand, BRAND_SIZE, -BRAND_SIZE), ...rows] : rows;
}
