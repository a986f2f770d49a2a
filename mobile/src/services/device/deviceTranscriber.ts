import {
  ExpoSpeechRecognitionModule as SpeechRecognition,
  type ExpoSpeechRecognitionErrorEvent,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { Language } from '../../domain/language';
import type { Word } from '../../domain/reels/reelProject';
import { SAMPLE_RATE } from '../../domain/reels/wav';
import { estimateWordEnds, normalizeWords } from '../../domain/reels/words';
import type { FileStore } from '../FileStore';
import type { Transcriber, Transcription, TranscriptionRequest } from '../Transcriber';

/** Android 14, the first version that reports word times. */
const MIN_ANDROID_API_LEVEL = 34;
const BASE_TIMEOUT_MS = 30_000;

const DEFAULT_LOCALES: Record<Language, string> = {
  en: 'en-US',
  es: 'es-ES',
  pt: 'pt-BR',
  fr: 'fr-FR',
  de: 'de-DE',
  it: 'it-IT',
  nl: 'nl-NL',
};

/** Prefers the phone's own regional variant of `language`. */
async function findInstalledLocale(language: Language): Promise<string | undefined> {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return undefined;
  // Android rejects this call when its recogniser cannot report on-device support.
  const support = await SpeechRecognition.getSupportedLocales({}).catch(() => null);
  const installedLocales = support?.installedLocales ?? [];
  const deviceLocales = getLocales().map(locale => locale.languageTag);
  return [...deviceLocales, DEFAULT_LOCALES[language], ...installedLocales].find(
    locale => locale.startsWith(`${language}-`) && installedLocales.includes(locale),
  );
}

function recognizeFile(
  uri: string,
  locale: string,
  { durationMs, signal }: TranscriptionRequest,
): Promise<Transcription> {
  const segments: Word[] = [];
  const cleanups: { remove(): void }[] = [];

  const recognition = new Promise<Transcription>((resolve, reject) => {
    function resolveWithWords() {
      const timedSegments = Platform.OS === 'android' ? estimateWordEnds(segments) : segments;
      resolve({ status: 'recognized', words: normalizeWords(timedSegments, durationMs) });
    }

    function abortRecognition() {
      reject(new Error('Speech recognition was aborted or timed out'));
      SpeechRecognition.abort();
    }

    function handleError({ error, message }: ExpoSpeechRecognitionErrorEvent) {
      switch (error) {
        case 'aborted':
          return;
        case 'no-speech':
        case 'speech-timeout':
          return resolveWithWords();
        case 'language-not-supported':
        case 'service-not-allowed':
          return resolve({ status: 'unavailable' });
        case 'not-allowed':
          return resolve({ status: 'permissionDenied' });
        default:
          return reject(new Error(`Speech recognition failed with ${error}: ${message}`));
      }
    }

    if (signal.aborted) return abortRecognition();
    const timer = setTimeout(abortRecognition, BASE_TIMEOUT_MS + 2 * durationMs);
    signal.addEventListener('abort', abortRecognition);
    // `end` can repeat, so one that precedes `audiostart` belongs to the previous recognition.
    let hasStarted = false;
    cleanups.push(
      { remove: () => clearTimeout(timer) },
      { remove: () => signal.removeEventListener('abort', abortRecognition) },
      SpeechRecognition.addListener('audiostart', () => (hasStarted = true)),
      SpeechRecognition.addListener('end', () => hasStarted && resolveWithWords()),
      SpeechRecognition.addListener('error', handleError),
      SpeechRecognition.addListener('result', ({ isFinal, results }) => {
        if (!isFinal) return;
        for (const { segment, startTimeMillis, endTimeMillis } of results[0]?.segments ?? []) {
          segments.push({ text: segment, startMs: startTimeMillis, endMs: endTimeMillis });
        }
      }),
    );
    SpeechRecognition.start({
      lang: locale,
      // With the patch in patches/, iOS fails instead of sending the audio to a server.
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: false,
      maxAlternatives: 1,
      addsPunctuation: true,
      audioSource: { uri, audioChannels: 1, sampleRate: SAMPLE_RATE },
    });
  });
  return recognition.finally(() => cleanups.forEach(cleanup => cleanup.remove()));
}

export function createDeviceTranscriber(fileStore: FileStore): Transcriber {
  async function runTranscription(request: TranscriptionRequest): Promise<Transcription> {
    const locale = await findInstalledLocale(request.language);
    if (!locale) return { status: 'unavailable' };
    // Both systems require this permission for files too.
    const { granted } = await SpeechRecognition.requestMicrophonePermissionsAsync();
    if (!granted) return { status: 'permissionDenied' };
    return recognizeFile(fileStore.getUri(request.audioPath), locale, request);
  }

  // The library has one recogniser, and its events do not identify their request.
  let previousTranscription: Promise<unknown> = Promise.resolve();
  return {
    transcribeAudio(request) {
      const transcription = previousTranscription.then(() => runTranscription(request));
      previousTranscription = Promise.allSettled([transcription]);
      return transcription;
    },
  };
}
