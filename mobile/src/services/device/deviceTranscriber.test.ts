import { ExpoSpeechRecognitionModule as SpeechRecognition } from 'expo-speech-recognition';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { createDeviceTranscriber } from './deviceTranscriber';

jest.mock('react-native-localize', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

let events;

beforeEach(() => {
  events = new EventEmitter();
  Object.assign(SpeechRecognition, {
    start: jest.fn(),
    abort: jest.fn(),
    getSupportedLocales: async () => ({ installedLocales: ['en-US', 'en-GB'] }),
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
    addListener(eventName, listener) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  });
});

afterEach(() => jest.restoreAllMocks());

const transcriber = createDeviceTranscriber({ getUri: path => `file:///data/${path}` });

/** Wraps the promise, so that awaiting the start does not await the result. */
async function startTranscription(fields = {}) {
  const { signal } = new AbortController();
  const request = { audioPath: 'a.wav', durationMs: 5000, language: 'en', signal, ...fields };
  const result = transcriber.transcribeAudio(request);
  await jest.advanceTimersByTimeAsync(0);
  return { result };
}

function emitWord(segment, startTimeMillis, endTimeMillis) {
  const segments = [{ segment, startTimeMillis, endTimeMillis }];
  events.emit('result', { isFinal: true, results: [{ segments }] });
}

function simulateAndroid(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

test('recognises on the device, in its regional variant, and joins the final results', async () => {
  const { result } = await startTranscription();
  expect(SpeechRecognition.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
  );
  events.emit('audiostart');
  emitWord('Rye', 100, 400);
  emitWord('bread', 2000, 2500);
  events.emit('end');
  expect(await result).toMatchObject({ words: [{ text: 'Rye' }, { text: 'bread', endMs: 2500 }] });
  expect(events.eventNames()).toEqual([]);
});

test('gives the zero-length last word of an Android result a duration', async () => {
  simulateAndroid(34);
  const { result } = await startTranscription();
  events.emit('audiostart');
  emitWord('Rye', 100, 100);
  events.emit('end');
  expect(await result).toMatchObject({ words: [{ startMs: 100, endMs: 460 }] });
});

test('is unavailable before Android 14', async () => {
  simulateAndroid(33);
  expect(await (await startTranscription()).result).toEqual({ status: 'unavailable' });
});

test('is unavailable for a language that is not installed', async () => {
  const { result } = await startTranscription({ language: 'nl' });
  expect(await result).toEqual({ status: 'unavailable' });
  expect(SpeechRecognition.start).not.toHaveBeenCalled();
});

test('is unavailable when the patched iOS recogniser has no on-device model', async () => {
  const { result } = await startTranscription();
  events.emit('error', { error: 'service-not-allowed' });
  expect(await result).toEqual({ status: 'unavailable' });
});

test('is unavailable when the recogniser cannot list its locales', async () => {
  SpeechRecognition.getSupportedLocales = () => Promise.reject(new Error('error_14'));
  expect(await (await startTranscription()).result).toEqual({ status: 'unavailable' });
});

test('reports a denied microphone permission', async () => {
  SpeechRecognition.requestMicrophonePermissionsAsync = async () => ({ granted: false });
  expect(await (await startTranscription()).result).toEqual({ status: 'permissionDenied' });
});

test('aborts a recognition that never ends', async () => {
  const { result } = await startTranscription();
  jest.advanceTimersByTime(40_000);
  await expect(result).rejects.toThrow('timed out');
  expect(SpeechRecognition.abort).toHaveBeenCalled();
});

test('ignores the late events of an aborted recognition', async () => {
  const controller = new AbortController();
  const first = await startTranscription({ signal: controller.signal });
  controller.abort();
  await expect(first.result).rejects.toThrow('aborted');

  const second = await startTranscription();
  events.emit('error', { error: 'aborted' });
  events.emit('end');
  events.emit('audiostart');
  emitWord('Rye', 100, 400);
  events.emit('end');
  expect(await second.result).toMatchObject({ words: [{ text: 'Rye' }] });
});
