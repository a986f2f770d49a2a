import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { SEARCH_COUNTRIES } from '../src/data/searchCountries.ts';
import { parseSearches } from '../src/sources/googleTrends.ts';
import { parseHashtags } from '../src/sources/mastodon.ts';
import { parseResetTime } from '../src/sources/upstreamClient.ts';

function countMatches(text: string, pattern: RegExp): number {
  return [...text.matchAll(pattern)].length;
}

/** The first entry whose pattern matches a file's name checks its content. */
const CHECKS: [pattern: RegExp, check: (content: string) => void][] = [
  [
    /^google-trends-country-codes\.json$/,
    content => assert.deepEqual(SEARCH_COUNTRIES, new Set(JSON.parse(content))),
  ],
  [
    /^google-trends-.+\.xml$/,
    content => assert.equal(parseSearches(content, 0).length, countMatches(content, /<item>/g)),
  ],
  [/\.headers\.json$/, content => assert.ok(parseResetTime(JSON.parse(content), 0))],
  [
    /^mastodon-.+\.json$/,
    content => assert.equal(parseHashtags(content).length, countMatches(content, /"day"/g)),
  ],
];

const [directoryArgument] = process.argv.slice(2);
assert.ok(directoryArgument, 'Usage: npm run check:recordings -- <directory>');

// npm runs scripts in the package directory; INIT_CWD is where the command was typed.
const directory = resolve(process.env.INIT_CWD ?? '.', directoryArgument);
const fileNames = await readdir(directory);
assert.ok(fileNames.length > 0, `${directory} has no recordings.`);

for (const fileName of fileNames) {
  const check = CHECKS.find(([pattern]) => pattern.test(fileName))?.[1];
  assert.ok(check, `No check matches the file name ${fileName}.`);
  console.log(`Checking ${fileName}`);
  check(await readFile(join(directory, fileName), 'utf8'));
}
console.log(`Read every item of ${fileNames.length} recordings.`);
