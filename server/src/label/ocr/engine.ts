import { join } from 'node:path';
import { loadDetector, type DetectText } from './detector';
import { loadRecognizer, type RecognizeText } from './recognizer';

export interface OcrEngine {
  detectText: DetectText;
  recognizeText: RecognizeText;
}

const MODEL_DIRECTORY = join(import.meta.dirname, '../../../models');

/** `directory` holds a detector, a recognizer and its character list, in PP-OCR's formats. */
export async function loadOcrEngine(directory = MODEL_DIRECTORY): Promise<OcrEngine> {
  return {
    detectText: await loadDetector(join(directory, 'detector.onnx')),
    recognizeText: await loadRecognizer(
      join(directory, 'recognizer.onnx'),
      join(directory, 'characters.txt'),
    ),
  };
}
