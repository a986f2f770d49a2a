import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

export const MOBILE_DIRECTORY = join(__dirname, '../..');

/** Runs `command` in `MOBILE_DIRECTORY` and returns its standard output. Throws when it fails. */
export function runCommand(
  command: string,
  args: string[],
  env: Record<string, string> = {},
): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) throw new Error(`Cannot run ${command}: ${error.message}`);
  if (status !== 0) throw new Error(`${command} exited with status ${status}\n${stdout}${stderr}`);
  return stdout;
}

/** Returns the native files that match `pattern` and that Git does not ignore, as relative paths. */
export function listNativeFiles(pattern: RegExp): string[] {
  const gitArgs = ['ls-files', '--cached', '--others', '--exclude-standard'];
  const paths = runCommand('git', [...gitArgs, 'android', 'ios', 'modules'])
    .split('\n')
    .filter(path => pattern.test(path) && hasFile(path));
  if (paths.length === 0) throw new Error(`No native file matches ${pattern}`);
  return paths;
}

export function hasFile(path: string): boolean {
  return existsSync(join(MOBILE_DIRECTORY, path));
}

export function readText(path: string): string {
  return readFileSync(join(MOBILE_DIRECTORY, path), 'utf8');
}

export function resolvePackageFile(packageName: string, path: string): string {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return join(dirname(manifestPath), path);
}

/** Returns the capture groups of each match, joined by `/`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match.slice(1).join('/'));
}
