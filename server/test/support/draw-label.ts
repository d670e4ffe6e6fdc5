import { createRequire } from 'node:module';
import sharp, { type OverlayOptions } from 'sharp';

export interface LabelDesign {
  /** The large text in the centre. */
  brand?: string;
  /** Medium text beside the brand, such as 純米大吟醸. */
  grade?: string;
  /** Horizontal small print. With neither `brand` nor `grade`, it makes a back label. */
  lines?: string[];
  /** The writing direction of `brand` and `grade`. Defaults to vertical. */
  direction?: 'vertical' | 'horizontal';
}

interface TextPlacement {
  text: string;
  fontSize: number;
  centerX: number;
  centerY: number;
}

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-serif-jp/600SemiBold/NotoSerifJP_600SemiBold.ttf',
);
const BOTTLE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
  <rect width="900" height="1200" fill="#b9a58a"/>
  <rect x="90" y="-80" width="720" height="1360" rx="80" fill="#1d3527"/>
  <rect x="120" y="110" width="660" height="980" fill="#f4eedf"/>
</svg>`;
const CENTER_X = 450;
const MAX_TEXT_LENGTH = 600;
const LINE_HEIGHT = 56;

function placeRow(text: string, maxFontSize: number, centerY: number): TextPlacement[] {
  const widthInEms = [...text].reduce((sum, character) => sum + (character > '~' ? 1 : 0.7), 0);
  const fontSize = Math.min(maxFontSize, MAX_TEXT_LENGTH / widthInEms);
  return [{ text, fontSize, centerX: CENTER_X, centerY }];
}

function placeColumn(text: string, maxFontSize: number, centerX: number): TextPlacement[] {
  const pitch = Math.min(maxFontSize * 1.08, MAX_TEXT_LENGTH / text.length);
  return [...text].map((character, index) => ({
    text: character,
    fontSize: pitch / 1.08,
    centerX,
    centerY: 460 + (index - (text.length - 1) / 2) * pitch,
  }));
}

async function renderText(placement: TextPlacement): Promise<OverlayOptions> {
  const markup = placement.text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const font = `Noto Serif JP SemiBold ${Math.round(placement.fontSize)}`;
  const { data, info } = await sharp({
    text: { text: markup, font, fontfile: FONT_PATH, rgba: true },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    left: Math.round(placement.centerX - info.width / 2),
    top: Math.round(placement.centerY - info.height / 2),
  };
}

/** Returns a 900×1200 JPEG of a labelled bottle. */
export async function drawLabel(design: LabelDesign): Promise<Buffer> {
  const { brand = '', grade = '', lines = [], direction = 'vertical' } = design;
  const headings =
    direction === 'vertical'
      ? [...placeColumn(brand, 200, CENTER_X), ...placeColumn(grade, 60, 680)]
      : [...placeRow(brand, 170, 400), ...placeRow(grade, 60, 600)];
  const linesHeight = lines.length * LINE_HEIGHT;
  const firstLineY = brand || grade ? 1090 - linesHeight : 620 - linesHeight / 2;
  const rows = lines.flatMap((line, index) => placeRow(line, 34, firstLineY + index * LINE_HEIGHT));
  const placements = [...headings, ...rows].filter(({ text }) => text.trim());
  return sharp(Buffer.from(BOTTLE_SVG))
    .composite(await Promise.all(placements.map(renderText)))
    .jpeg({ quality: 90 })
    .toBuffer();
}
