// Redraws the JPEG files in this directory: npx tsx dev/sample-labels/draw-sample-labels.ts
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { drawShadedPath, SHADING_GRADIENT } from '../fixtures/drawing/bottle';
import { renderJpeg } from '../fixtures/drawing/svg';
import { drawText, drawVerticalText } from '../fixtures/drawing/text';

const PICTURE_SIZE = { width: 900, height: 1200 };
const INK_COLOR = '#1D1B18';

const DASSAI = {
  fileName: 'dassai-front.jpg',
  brand: '獺祭',
  grade: '純米大吟醸',
  brewery: '旭酒造株式会社',
  glassColor: '#24282D',
  paperColor: '#FBF8F0',
};
const FRONT_LABELS = [
  DASSAI,
  {
    fileName: 'hakkaisan-front.jpg',
    brand: '八海山',
    grade: '特別本醸造',
    brewery: '八海醸造株式会社',
    glassColor: '#5E3414',
    paperColor: '#F6EDD8',
  },
  {
    fileName: 'denshu-front.jpg',
    brand: '田酒',
    grade: '特別純米酒',
    brewery: '株式会社西田酒造店',
    glassColor: '#285537',
    paperColor: '#EEF1E2',
  },
];
const DASSAI_BACK_LINES = [
  '日本酒 内容量 720ml',
  '原材料名 米、米こうじ',
  '精米歩合 45%',
  'アルコール分 15度',
  '製造年月 2026.10',
  DASSAI.brewery,
  '山口県岩国市',
];

type SampleLabel = typeof DASSAI;

function drawFrontText({ brand, grade, brewery }: SampleLabel): Promise<string[]> {
  return Promise.all([
    drawVerticalText(brand, { x: 450, y: 690, fontSize: 210, color: INK_COLOR }),
    drawVerticalText(grade, { x: 645, y: 520, fontSize: 64, color: '#8E2B25' }),
    drawVerticalText(brewery, { x: 250, y: 840, fontSize: 40, color: INK_COLOR }),
  ]);
}

function drawBackText({ brand, grade }: SampleLabel, lines: string[]): Promise<string[]> {
  return Promise.all([
    drawText(`${brand} ${grade}`, { x: 450, y: 400, fontSize: 60, color: INK_COLOR }),
    ...lines.map((line, index) =>
      drawText(line, {
        x: 230,
        y: 520 + index * 78,
        fontSize: 38,
        color: INK_COLOR,
        anchor: 'start',
      }),
    ),
  ]);
}

async function writeLabelPicture(
  fileName: string,
  { glassColor, paperColor }: SampleLabel,
  textElements: string[],
): Promise<void> {
  const content = `${SHADING_GRADIENT}<rect width="100%" height="100%" fill="#DEDAD1"/>
    ${drawShadedPath('M290 0C230 90 120 130 120 280V1200H780V280C780 130 670 90 610 0Z', glassColor)}
    <rect x="170" y="290" width="560" height="800" fill="${paperColor}"/>
    <rect x="186" y="306" width="528" height="768" fill="none" stroke="#B99A4E" stroke-width="3"/>
    ${textElements.join('')}`;
  await writeFile(
    path.join(import.meta.dirname, fileName),
    await renderJpeg(content, PICTURE_SIZE),
  );
}

async function writeSampleLabels(): Promise<void> {
  for (const label of FRONT_LABELS) {
    await writeLabelPicture(label.fileName, label, await drawFrontText(label));
  }
  await writeLabelPicture('dassai-back.jpg', DASSAI, await drawBackText(DASSAI, DASSAI_BACK_LINES));
}

await writeSampleLabels();
