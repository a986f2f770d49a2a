import type { Language } from '../domain/language';
import type { Word } from '../domain/reels/reelProject';

export interface TranscriptionRequest {
  /** The `FileStore` path of a WAV file from `ReelProcessor.extractAudio`. */
  audioPath: string;
  durationMs: number;
  language: Language;
  /** Aborting stops the recognition and rejects the transcription. */
  signal: AbortSignal;
}

export type Transcription =
  /** `words` are sorted, disjoint and inside the clip. */
  | { status: 'recognized'; words: Word[] }
  /** The phone has no on-device recognition with word times for the language. */
  | { status: 'unavailable' }
  | { status: 'permissionDenied' };

/** Recognises speech on the device, never on a server. */
export interface Transcriber {
  transcribeAudio(request: TranscriptionRequest): Promise<Transcription>;
}
