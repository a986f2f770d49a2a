import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { MOBILE_DIRECTORY, resolvePackageFile, runCommand } from './project';

const MAX_BUNDLE_BYTES = 7_400_000;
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

export function checkBundle(platform: 'ios' | 'android', outputDirectory: string): string {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  buildBundle(platform, bundlePath, 'https://api.example.com');

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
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

  const binaryDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const hermesc = resolvePackageFile('hermes-compiler', `hermesc/${binaryDirectory}/hermesc`);
  runCommand(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);

  return `${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`;
}

export function checkApiUrlRequirement(outputDirectory: string): string {
  assert.throws(
    () => buildBundle('ios', join(outputDirectory, 'unconfigured.js'), ''),
    /EXPO_PUBLIC_API_URL/,
    'A release bundle without EXPO_PUBLIC_API_URL must fail and name the variable',
  );
  return 'a bundle without EXPO_PUBLIC_API_URL fails';
}
