import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { SourceMap, type SourceMapPayload } from 'node:module';
import { join } from 'node:path';
import { MOBILE_DIRECTORY, resolvePackageFile, runCommand } from './project';

const MAX_BUNDLE_BYTES = 7_400_000;
const MAX_LANGUAGE_PACK_BYTES = 1_500_000;
const LANGUAGE_PACK_SOURCE_PATTERN =
  /\/data\/(languagePacks\/|generated\/(germanSuffixes|packTexts|textModels))/;
const DEVELOPMENT_SOURCE_PATTERN = /(^|\/)mobile\/((bench|dev|e2e|test)\/|src\/.*\.test\.)/;

/** Runs the command that Xcode and Gradle run for a release build. */
function buildBundle(platform: string, bundlePath: string, apiUrl: string): void {
  runCommand(
    'npx',
    [
      'expo',
      'export:embed',
      `--entry-file=${join(MOBILE_DIRECTORY, 'index.ts')}`,
      `--platform=${platform}`,
      ...['--dev', 'false', '--minify', 'true'],
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { EXPO_PUBLIC_API_URL: apiUrl, EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  );
}

/** A minified bundle has one module on each line. */
function countLanguagePackBytes(bundlePath: string, payload: SourceMapPayload): number {
  const sourceMap = new SourceMap(payload);
  const packLines = readFileSync(bundlePath, 'utf8')
    .split('\n')
    .filter((line, lineIndex) => {
      const entry = sourceMap.findEntry(lineIndex, line.length / 2);
      return 'originalSource' in entry && LANGUAGE_PACK_SOURCE_PATTERN.test(entry.originalSource);
    });
  return Buffer.byteLength(packLines.join('\n'));
}

export function checkBundle(platform: 'ios' | 'android', outputDirectory: string): string {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  buildBundle(platform, bundlePath, 'https://api.example.com');

  const sourceMap: SourceMapPayload = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { sources } = sourceMap;
  assert(
    sources.some(source => source.endsWith('mobile/index.ts')),
    'The source map does not list mobile/index.ts',
  );
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(developmentSources.length === 0, `The bundle contains ${developmentSources.join(', ')}`);

  const byteCount = statSync(bundlePath).size;
  assert(
    byteCount <= MAX_BUNDLE_BYTES,
    `${byteCount} bytes exceed the limit of ${MAX_BUNDLE_BYTES}`,
  );

  const packByteCount = countLanguagePackBytes(bundlePath, sourceMap);
  assert(
    packByteCount <= MAX_LANGUAGE_PACK_BYTES,
    `The language packs' ${packByteCount} bytes exceed the limit of ${MAX_LANGUAGE_PACK_BYTES}`,
  );

  const binaryDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const hermesc = resolvePackageFile('hermes-compiler', `hermesc/${binaryDirectory}/hermesc`);
  runCommand(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);

  return `${(byteCount / 1e6).toFixed(2)} MB, of which language packs ${(packByteCount / 1e6).toFixed(3)} MB`;
}

export function checkApiUrlRequirement(outputDirectory: string): string {
  assert.throws(
    () => buildBundle('ios', join(outputDirectory, 'unconfigured.js'), ''),
    /EXPO_PUBLIC_API_URL/,
    'A release bundle without EXPO_PUBLIC_API_URL must fail and name the variable',
  );
  return 'a bundle without EXPO_PUBLIC_API_URL fails';
}
