import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { dropLocalDatabase } from '../dev/localDatabase.ts';
import { startDatabaseProxy } from './support/databaseProxy.ts';
import { createTestEnvironment } from './support/testEnvironment.ts';

function startProcess(entryPath, variables) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: new URL('..', import.meta.url),
    env: variables,
  });
  const result = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[exitCode], errorOutput]) => ({ exitCode, errorOutput }),
  );
  onTestFinished(async () => {
    child.kill();
    await result;
  });

  async function waitForOrigin() {
    const [firstLine] = await once(child.stdout, 'data');
    return `http://127.0.0.1:${/(?:"port"|localhost):(\d+)/.exec(firstLine)[1]}`;
  }
  return { child, result, waitForOrigin };
}

test('src/main.ts refuses to start without DATABASE_URL', async () => {
  const { variables } = await createTestEnvironment();
  const { result } = startProcess('src/main.ts', { ...variables, DATABASE_URL: undefined });
  expect(await result).toEqual({
    exitCode: 1,
    errorOutput: expect.stringMatching(/^.*DATABASE_URL.*\n$/),
  });
});

test.each(['src/main.ts', 'dev/main.ts'])(
  '%s reports unreachable MySQL in one line without the password',
  async entryPath => {
    const { variables } = await createTestEnvironment();
    const proxy = await startDatabaseProxy(variables.DATABASE_URL);
    proxy.setAvailable(false);
    const url = Object.assign(new URL(proxy.url), { password: 'test-password' });

    const { exitCode, errorOutput } = await startProcess(entryPath, {
      ...variables,
      DATABASE_URL: url.href,
    }).result;
    expect(exitCode).toBe(1);
    expect(errorOutput).toMatch(/^Cannot use MySQL.*DATABASE_URL.*\n$/);
    expect(errorOutput).not.toContain('test-password');
  },
);

test('src/main.ts serves the configured sources and exits with 0 on SIGTERM', async () => {
  const { variables } = await createTestEnvironment();
  const { child, result, waitForOrigin } = startProcess('src/main.ts', variables);
  const response = await fetch(`${await waitForOrigin()}/trends?country=GB&kind=search`);
  expect((await response.json())[0]).toMatchObject({
    label: 'pancake day',
    source: 'google_trends',
  });

  child.kill('SIGTERM');
  expect(await result).toEqual({ exitCode: 0, errorOutput: '' });
});

test('dev/main.ts serves labelled sample data from a database of its own', async () => {
  const { variables, google, mastodon, bluesky, queryRows } = await createTestEnvironment();
  onTestFinished(() => dropLocalDatabase(`${variables.DATABASE_URL}_sample`));
  const origin = await startProcess('dev/main.ts', variables).waitForOrigin();

  for (const kind of ['search', 'hashtag', 'format']) {
    const trends = await (await fetch(`${origin}/trends?country=GB&kind=${kind}`)).json();
    expect(new Set(trends.map(trend => trend.source))).toEqual(new Set(['sample']));
  }
  expect([google, mastodon, bluesky].flatMap(stub => stub.requests)).toEqual([]);
  expect(await queryRows('SHOW TABLES')).toEqual([]);
});
