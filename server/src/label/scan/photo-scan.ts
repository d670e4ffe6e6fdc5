import { getSimilarity, reverseBox, type Box } from '../ocr/box';
import type { OcrEngine } from '../ocr/engine';
import type { Photo } from '../ocr/photo';
import { rereadUprightDigits } from '../ocr/upright-digits';
import { buildTextLine, type TextLine } from '../text-line';
import { isClearlyReadIn, isTooSmall } from './select-boxes';

/** One way to crop a line for the recognizer. */
export interface Crop {
  box: Box;
  stretch: number;
}

const MIN_DUPLICATE_SIMILARITY = 0.9;
const MAX_ILLEGIBLE_CONFIDENCE = 0.7;
const MIN_LONG_ASPECT_RATIO = 5;
const MIN_REVERSED_CONFIDENCE = 0.6;
const MIN_REVERSED_CONFIDENCE_GAIN = 0.15;
// Most photos are upright, so only a few long lines are tried reversed until one reads better.
const INITIAL_REVERSAL_BUDGET = 2;
const REVERSAL_BUDGET_PER_SUCCESS = 3;

/** Accumulates the lines of one photo over several passes, and never reads the same crop twice. */
export class PhotoScan {
  readonly lines: TextLine[] = [];
  readonly frame: Box;
  private readonly crops: Crop[] = [];
  private reversalBudget = INITIAL_REVERSAL_BUDGET;

  constructor(
    private readonly photo: Photo,
    private readonly engine: OcrEngine,
  ) {
    const { width, height } = photo;
    this.frame = { x: width / 2, y: height / 2, length: width, thickness: height, angle: 0 };
  }

  async detectUnreadBoxes(region: Box, pixelCount: number): Promise<Box[]> {
    const boxes = await this.engine.detectText(this.photo, region, pixelCount);
    return boxes.filter(
      (box) =>
        !isTooSmall(box, this.frame) && !this.lines.some((line) => isClearlyReadIn(box, line)),
    );
  }

  async readBoxes(boxes: Box[]): Promise<void> {
    for (const box of boxes) await this.readEitherWayUp(box);
  }

  async readCrops(crops: Crop[]): Promise<void> {
    for (const crop of crops) {
      if (this.isNewCrop(crop)) this.addLine(await this.recognizeCrop(crop));
    }
  }

  /** The detector gives a line's axis but not its direction. */
  private async readEitherWayUp(box: Box): Promise<void> {
    if (!this.isNewCrop({ box, stretch: 1 })) return;
    const line = await this.recognizeCrop({ box, stretch: 1 });
    if (!this.mayBeUpsideDown(line)) return this.addLine(line);

    const reversed = await this.recognizeCrop({ box: reverseBox(box), stretch: 1 });
    const minConfidence = Math.max(
      MIN_REVERSED_CONFIDENCE,
      line.confidence + MIN_REVERSED_CONFIDENCE_GAIN,
    );
    const isUpsideDown = reversed.confidence > minConfidence && reversed.text.length > 2;
    this.reversalBudget += isUpsideDown ? REVERSAL_BUDGET_PER_SUCCESS : -1;
    this.addLine(isUpsideDown ? reversed : line);
  }

  private mayBeUpsideDown({ box, confidence, text }: TextLine): boolean {
    if (confidence > MAX_ILLEGIBLE_CONFIDENCE || text.length < 2) return false;
    const isOnRisingDiagonal = Math.sin(2 * box.angle) < -0.85;
    const isLong = box.length > MIN_LONG_ASPECT_RATIO * box.thickness;
    return isOnRisingDiagonal || this.reversalBudget > (isLong ? 0 : INITIAL_REVERSAL_BUDGET);
  }

  private async recognizeCrop(crop: Crop): Promise<TextLine> {
    this.crops.push(crop);
    const recognizeBox = (box: Box, stretch?: number) =>
      this.engine.recognizeText(this.photo, box, stretch);
    const turnedGlyphs = await recognizeBox(crop.box, crop.stretch);
    const glyphs = await rereadUprightDigits(turnedGlyphs, crop.box, recognizeBox);
    return buildTextLine(glyphs, crop.box, 1 - Math.abs(crop.box.x / this.frame.x - 1));
  }

  private addLine(line: TextLine): void {
    if (line.text) this.lines.push(line);
  }

  private isNewCrop({ box, stretch }: Crop): boolean {
    return !this.crops.some(
      (crop) =>
        crop.stretch === stretch &&
        Math.cos(crop.box.angle - box.angle) > 0.99 &&
        getSimilarity(crop.box, box) > MIN_DUPLICATE_SIMILARITY,
    );
  }
}
