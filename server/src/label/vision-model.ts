import { labelReadingSchema } from '@kikicho/domain';
import type { ModelServerClient } from '../model-server/model-server-client';
import type { LabelResult } from './label-reader';
import { normalizePhoto } from './ocr/photo';
import { transcriptSchema, type Transcript } from './transcript';

const TIMEOUT_MS = 20_000;
const MAX_IMAGE_SIDE = 1280;
const PROMPT = `Transcribe the label of the central bottle in this photo. Reply in JSON.
"brand": the brand name exactly as printed, or null unless it is clearly legible.
"lines": every other legible line of the label, exactly as printed.
Do not translate, guess or add text that is not visible.`;
const LABEL_FIELDS = labelReadingSchema.shape.lowConfidenceFields.element.options;

/** Asks for text, not fields, so that the label grammar and the brand index still apply. */
export async function transcribePhoto(
  client: ModelServerClient,
  photo: Uint8Array,
): Promise<Transcript> {
  // Re-encoding also strips metadata, such as the location.
  const jpeg = await normalizePhoto(photo, MAX_IMAGE_SIDE).jpeg().toBuffer();
  return client.requestJson({
    prompt: PROMPT,
    jpeg,
    replySchema: transcriptSchema,
    timeoutMs: TIMEOUT_MS,
  });
}

/** Keeps the built-in details, and marks every field that only the vision model read as doubtful. */
export function mergeVisionResult(builtIn: LabelResult, vision: LabelResult): LabelResult {
  if (vision.outcome === 'unreadable') return builtIn;
  if (vision.outcome === 'not_sake') return vision;
  const reading = {
    ...vision.reading,
    grade: vision.reading.grade ?? builtIn.reading.grade,
    polishingRatio: vision.reading.polishingRatio ?? builtIn.reading.polishingRatio,
    abv: vision.reading.abv ?? builtIn.reading.abv,
    bottlingDate: vision.reading.bottlingDate ?? builtIn.reading.bottlingDate,
    unpasteurized: vision.reading.unpasteurized ?? builtIn.reading.unpasteurized,
  };
  const lowConfidenceFields = LABEL_FIELDS.filter(
    (field) => reading[field] !== null && reading[field] !== builtIn.reading[field],
  );
  return { outcome: 'read', reading: { ...reading, lowConfidenceFields } };
}
