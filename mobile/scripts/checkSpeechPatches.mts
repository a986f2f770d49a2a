import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const ON_DEVICE_GUARD =
  /if options\.requiresOnDeviceRecognition && !recognizer\.supportsOnDeviceRecognition \{[^}]*\breturn\s*\}\s*do \{\s*let request = Self\.prepareRequest/;
const TRANSCRIPT_LOG = /\b(log|Log\.\w)\(.*\$\{?\w*([rR]esults|[tT]ranscript|nonEmptyStrings)/;

const packageDirectory = path.dirname(
  createRequire(import.meta.url).resolve('expo-speech-recognition/package.json'),
);

function readSource(sourcePath: string): string {
  return readFileSync(path.join(packageDirectory, sourcePath), 'utf8');
}

assert.ok(
  ON_DEVICE_GUARD.test(readSource('ios/ExpoSpeechRecognizer.swift')),
  'The iOS patch of expo-speech-recognition is not applied: audio could be sent to a server.',
);
assert.ok(
  !TRANSCRIPT_LOG.test(
    readSource('android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt'),
  ),
  'The Android patch of expo-speech-recognition is not applied: transcripts would be logged.',
);
console.log('Both privacy patches of expo-speech-recognition are applied.');
