import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import {
  hasFile,
  listCaptures,
  listNativeFiles,
  readText,
  resolvePackageFile,
  runCommand,
} from './project';

const PLATFORMS = ['apple', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];
type ModuleConfig = Partial<Record<Platform, { modules: string[] }>>;

function runAutolinker<Result>(command: string, platform: string): Result {
  const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(runCommand('npx', args));
}

function listModuleDirectories(): string[] {
  return listNativeFiles(/^modules\/[^/]+\/expo-module\.config\.json$/).map(dirname);
}

/** Returns the source paths of the classes that a module's configuration registers. */
function listModuleClassPaths(directory: string, platform: Platform): string[] {
  const config: ModuleConfig = JSON.parse(readText(`${directory}/expo-module.config.json`));
  return (config[platform]?.modules ?? []).map(className =>
    platform === 'apple'
      ? `${directory}/ios/${className}.swift`
      : `${directory}/android/src/main/java/${className.replaceAll('.', '/')}.kt`,
  );
}

export function checkAutolinking(): string {
  for (const platform of PLATFORMS) {
    const { modules } = runAutolinker<{ modules: { packageName: string }[] }>('resolve', platform);
    for (const directory of listModuleDirectories()) {
      if (!hasFile(`${directory}/${platform === 'apple' ? 'ios' : 'android'}`)) continue;
      const isLinked = modules.some(({ packageName }) => packageName === basename(directory));
      assert(isLinked, `${directory} is not linked for ${platform}`);
    }
  }
  const summaries = ['ios', 'android'].map(platform => {
    const config = runAutolinker<{ dependencies: object }>('react-native-config', platform);
    assert('expo' in config.dependencies, `expo is not linked for ${platform}`);
    return `${Object.keys(config.dependencies).length} ${platform} libraries`;
  });
  return summaries.join(', ');
}

/** No compiler compares the names in a module's Swift and Kotlin with those in its TypeScript. */
export function checkModuleInterfaces(): string {
  const directories = listModuleDirectories();
  for (const directory of directories) {
    const declarations = readText(`${directory}/index.ts`);
    for (const path of PLATFORMS.flatMap(platform => listModuleClassPaths(directory, platform))) {
      assert(hasFile(path), `${directory} registers a class without the source file ${path}`);
      const source = readText(path);
      // `ktlint --format` removes the arrow from `Coroutine { ->`, which makes the call ambiguous.
      assert(!/ Coroutine \{(?!\s*\w+: )/.test(source), `${path} needs .Coroutine<Result> { }`);
      const names = listCaptures(source, /\b(?:Name|Events|(?:Async)?Function)\("(\w+)"/g);
      for (const name of names) {
        const isDeclared = new RegExp(`\\b${name}['(:]`).test(declarations);
        assert(isDeclared, `${path} defines ${name}, which index.ts does not declare`);
      }
    }
  }
  return `${directories.length} modules`;
}

export function checkCodegen(outputDirectory: string): string {
  const script = resolvePackageFile('react-native', 'scripts/generate-codegen-artifacts.js');
  runCommand(
    'node',
    [
      script,
      '--path=.',
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
      '--forceOutputPath',
    ],
    // Codegen creates a temporary directory for each library and removes none.
    { TMPDIR: outputDirectory },
  );
  const paths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  for (const suffix of ['RCTAppDependencyProvider.mm', 'Spec.java']) {
    assert(
      paths.some(path => path.endsWith(suffix)),
      `Codegen wrote no ${suffix}`,
    );
  }
  return 'ios and android';
}
