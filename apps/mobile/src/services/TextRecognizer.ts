import type { RecognizedLine } from '@crochet/pattern';

/** Recognizes printed text on the device. */
export interface TextRecognizer {
  /** Resolves to the lines in no defined order; to none for an image without text. */
  recognizeLines: (imageUri: string) => Promise<RecognizedLine[]>;
}
