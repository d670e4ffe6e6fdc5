import { getArea, getCoveredFraction, getSimilarity, reverseBox, type Box } from '../ocr/box';
import type { OcrEngine } from '../ocr/engine';
import type { Photo } from '../ocr/photo';
import { rereadUprightDigits } from '../ocr/upright-digits';
import { buildTextLine, type TextLine } from '../text-line';

/** One way to crop a line for the recognizer. */
export interface Crop {
  box: Box;
  stretch: number;
}

const MAX_BOXES_PER_DETECTION = 48;
const MIN_DUPLICATE_SIMILARITY = 0.9;
const MIN_CLEAR_CONFIDENCE = 0.93;
const MIN_CLEAR_PROSE_CONFIDENCE = 0.8;
const MIN_PROSE_LENGTH = 14;
const MIN_LEGIBLE_THICKNESS = 6;
const MIN_LONE_CHARACTER_FRACTION = 0.04;
const MAX_ILLEGIBLE_CONFIDENCE = 0.7;
const MIN_LONG_ASPECT_RATIO = 5;
const MAX_FAILED_REVERSAL_COUNT = 1;

/** Accumulates the lines of one photo over several passes, and never reads the same crop twice. */
export class PhotoScan {
  readonly lines: TextLine[] = [];
  readonly frame: Box;
  private readonly crops: Crop[] = [];
  private failedReversalCount = 0;

  constructor(
    private readonly photo: Photo,
    private readonly engine: OcrEngine,
  ) {
    const { width, height } = photo;
    this.frame = { x: width / 2, y: height / 2, length: width, thickness: height, angle: 0 };
  }

  async readRegion(region: Box, pixelCount: number): Promise<void> {
    const boxes = await this.engine.detectText(this.photo, region, pixelCount);
    const newBoxes = boxes
      .filter((box) => !this.isSpeck(box) && !this.isClearlyRead(box))
      .sort((first, second) => second.length - first.length)
      .slice(0, MAX_BOXES_PER_DETECTION);
    for (const box of newBoxes) await this.readEitherWayUp(box);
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
    const isUpsideDown =
      reversed.confidence > Math.max(0.6, line.confidence + 0.15) && reversed.text.length > 2;
    this.failedReversalCount += isUpsideDown ? -3 : 1;
    this.addLine(isUpsideDown ? reversed : line);
  }

  private mayBeUpsideDown({ box, confidence, text }: TextLine): boolean {
    if (confidence > MAX_ILLEGIBLE_CONFIDENCE || text.length < 2) return false;
    const isOnRisingDiagonal = Math.sin(2 * box.angle) < -0.85;
    const isLong = box.length > MIN_LONG_ASPECT_RATIO * box.thickness;
    return isOnRisingDiagonal || (isLong && this.failedReversalCount <= MAX_FAILED_REVERSAL_COUNT);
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

  /** A lone character matters only when it is large enough to be part of a name. */
  private isSpeck({ length, thickness }: Box): boolean {
    const minLoneCharacterSize = MIN_LONE_CHARACTER_FRACTION * Math.sqrt(getArea(this.frame));
    return thickness < (length < 1.2 * thickness ? minLoneCharacterSize : MIN_LEGIBLE_THICKNESS);
  }

  private isClearlyRead(box: Box): boolean {
    return this.lines.some(
      (line) =>
        line.confidence >
          (line.text.length < MIN_PROSE_LENGTH
            ? MIN_CLEAR_CONFIDENCE
            : MIN_CLEAR_PROSE_CONFIDENCE) &&
        line.box.thickness < 1.5 * box.thickness &&
        box.length < line.box.length + box.thickness / 2 &&
        getCoveredFraction(box, line.box) > 0.75,
    );
  }
}
