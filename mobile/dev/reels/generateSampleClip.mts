// Writes sampleClip.webm and samplePhrases.json. Needs espeak-ng and an ffmpeg with librsvg.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SAMPLE_PHOTOS } from '../standIns/samplePhotos';

const DURATION_SECONDS = 30;
const ESPEAK_SAMPLE_RATE = 22_050;
const ESPEAK_HEADER_BYTE_COUNT = 44;

const SCRIPT: [startMs: number, text: string][] = [
  [0, 'We let it rest for two whole days.'],
  [4400, 'That is why the crust crackles. You need only flour, water and salt.'],
  [12_000, 'Fold the dough four times, then leave it in the fridge overnight.'],
  [18_000, 'Bake it hot, with plenty of steam.'],
  [23_600, 'The next batch is ready on Saturday at eight. Save this for your weekend.'],
];

const VIDEO_FILTER =
  'loop=-1:1,rotate=t/14:c=0x4D3825,crop=720:720,pad=720:1280:0:140:0x4D3825,vignette=PI/4,scale=360:640';

const audio = Buffer.alloc(2 * DURATION_SECONDS * ESPEAK_SAMPLE_RATE);
const phrases = SCRIPT.map(([startMs, text]) => {
  const wav = execFileSync('espeak-ng', ['--stdout', '-z', '-s', '140', text]);
  const speech = wav.subarray(ESPEAK_HEADER_BYTE_COUNT);
  speech.copy(audio, 2 * Math.round((startMs * ESPEAK_SAMPLE_RATE) / 1000));
  const durationMs = Math.round((1000 * speech.length) / 2 / ESPEAK_SAMPLE_RATE);
  return { text, startMs, endMs: startMs + durationMs };
});

const workDirectory = mkdtempSync(path.join(tmpdir(), 'sample-clip-'));
const imagePath = path.join(workDirectory, 'loaf.svg');
writeFileSync(imagePath, SAMPLE_PHOTOS.bread.replace('url(#ground)', '#4D3825'));
execFileSync(
  'ffmpeg',
  [
    ['-v', 'error', '-y'],
    ['-framerate', '10', '-i', imagePath],
    ['-f', 's16le', '-ar', String(ESPEAK_SAMPLE_RATE), '-i', '-'],
    ['-t', String(DURATION_SECONDS), '-vf', VIDEO_FILTER, '-pix_fmt', 'yuv420p'],
    ['-c:v', 'libvpx-vp9', '-crf', '40', '-b:v', '0', '-g', '30', '-cpu-used', '5'],
    ['-c:a', 'libopus', '-b:a', '24k', path.join(import.meta.dirname, 'sampleClip.webm')],
  ].flat(),
  { input: audio },
);
rmSync(workDirectory, { recursive: true });
writeFileSync(
  path.join(import.meta.dirname, 'samplePhrases.json'),
  `${JSON.stringify(phrases, null, 2)}\n`,
);
