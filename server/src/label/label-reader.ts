import type { BrandInput, LabelReading, SakeFacts } from '@kikicho/domain';

/** The brands and bottles that label text is matched against. */
export interface ReaderCatalog {
  brands: BrandInput[];
  sake: (SakeFacts & { id: string })[];
}

export interface LabelRequest {
  photo: Uint8Array;
  /** `back` needs only the `LabelDetails` fields. */
  side: 'front' | 'back';
  /** YYYY-MM-DD. Disambiguates era years and rules out future dates. */
  today: string;
}

export interface LabelResult {
  /** `read` means the brand or brewery is certain (front), or any detail was read (back). */
  outcome: 'read' | 'unreadable' | 'not_sake';
  reading: LabelReading;
}

export class LabelReaderError extends Error {
  constructor(
    /** `busy` covers a full queue, a timeout and a crashed worker. */
    readonly code: 'bad_image' | 'too_large' | 'busy',
    message: string,
  ) {
    super(message);
  }
}

export interface LabelReader {
  /** Settles within 60 seconds, queue time included. Rejects with `LabelReaderError`. */
  readLabel(request: LabelRequest): Promise<LabelResult>;
  /** Applies to every later `readLabel` call. */
  setCatalog(catalog: ReaderCatalog): void;
  close(): Promise<void>;
}
