import type { Word } from '../src/domain/reels/reelProject';
import type { Transcriber, Transcription, TranscriptionRequest } from '../src/services/Transcriber';
import { waitUntilAborted } from './support/waitUntilAborted';

export class FakeTranscriber implements Transcriber {
  behavior: Transcription['status'] | 'fail' | 'hang' = 'recognized';
  words: Word[] = [
    { text: 'Let', startMs: 200, endMs: 600 },
    { text: 'it', startMs: 600, endMs: 900 },
    { text: 'rest.', startMs: 900, endMs: 1600 },
    { text: 'Then', startMs: 8200, endMs: 8600 },
    { text: 'bake.', startMs: 8600, endMs: 9300 },
  ];
  readonly requests: TranscriptionRequest[] = [];

  async transcribeAudio(request: TranscriptionRequest): Promise<Transcription> {
    this.requests.push(request);
    switch (this.behavior) {
      case 'recognized':
        return { status: 'recognized', words: this.words };
      case 'fail':
        throw new Error('Simulated recognition failure');
      case 'hang':
        return waitUntilAborted(request.signal);
      default:
        return { status: this.behavior };
    }
  }
}
