import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { checkCodegen } from './checkLinking';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'hookline-test-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test('checkCodegen writes nothing outside outputDirectory', () => {
  jest.replaceProperty(process, 'env', { ...process.env, TMPDIR: temporaryDirectory });
  const outputDirectory = mkdtempSync(join(temporaryDirectory, 'output-'));

  checkCodegen(outputDirectory);

  expect(readdirSync(temporaryDirectory)).toEqual([basename(outputDirectory)]);
});
