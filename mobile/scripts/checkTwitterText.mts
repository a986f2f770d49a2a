import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { extractHashtags } from '../src/domain/text/hashtags';
import { countTextLength } from '../src/domain/text/length';

const dataDirectory = process.argv[2];
if (!dataDirectory) {
  console.error(
    'Usage: checkTwitterText.mts <directory with hashtags.json and weighted-lengths.json>',
  );
  process.exit(2);
}

const caseSchema = z.object({ description: z.string(), text: z.string(), expected: z.unknown() });
const lengthCaseSchema = caseSchema.extend({
  expected: z.object({ weightedLength: z.number() }).transform(result => result.weightedLength),
});
const hashtagFileSchema = z.object({
  hashtags: z.array(caseSchema),
  hashtags_from_astral: z.array(caseSchema),
});
const lengthFileSchema = z.record(z.string(), z.array(lengthCaseSchema));

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkCases(
  suiteName: string,
  casesByGroup: Record<string, z.infer<typeof caseSchema>[]>,
  getActual: (text: string) => unknown,
): void {
  const cases = Object.values(casesByGroup).flat();
  const failures = cases.filter(
    ({ text, expected }) => !isDeepStrictEqual(getActual(text), expected),
  );
  for (const { description, text, expected } of failures) {
    console.error(description, { expected, actual: getActual(text) });
  }
  console.log(`${suiteName}: ${cases.length - failures.length} of ${cases.length} cases pass`);
  if (failures.length > 0 || cases.length === 0) process.exitCode = 1;
}

checkCases(
  'Hashtags',
  hashtagFileSchema.parse(readJson(path.join(dataDirectory, 'hashtags.json'))),
  text => extractHashtags(text),
);
checkCases(
  'Weighted lengths',
  lengthFileSchema.parse(readJson(path.join(dataDirectory, 'weighted-lengths.json'))),
  text => countTextLength(text, 'x'),
);
