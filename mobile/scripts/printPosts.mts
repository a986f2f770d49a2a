import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { LANGUAGES } from '../src/domain/language';
import { resolveFormat } from '../src/domain/networks/limits';
import { NETWORK_IDS, POST_FORMATS } from '../src/domain/networks/network';
import { POST_TYPES } from '../src/domain/posts/post';
import { buildClipboardText } from '../src/domain/text/clipboard';
import { analyzeRequest, composePost } from '../src/domain/writing/composePost';

const USAGE = `Usage: tsx scripts/printPosts.mts <file> [options]

Each line of <file> is an idea, or a JSON object with "idea", "photoTopics" and any option.

  --language  ${LANGUAGES.join(' | ')}
  --niche     any text
  --type      ${POST_TYPES.join(' | ')}
  --network   ${NETWORK_IDS.join(' | ')}
  --format    ${POST_FORMATS.join(' | ')}
  --voice     a voice sample; repeat for several (an array in JSON)
  --seed      an integer
  --verbose   also print the categories and the alternative hooks`;

const entrySchema = z.strictObject({
  idea: z.string().default(''),
  photoTopics: z.array(z.string()).default([]),
  language: z.enum(LANGUAGES).default('en'),
  niche: z.string().default(''),
  type: z.enum(POST_TYPES).default('engage'),
  network: z.enum(NETWORK_IDS).default('instagram'),
  format: z.enum(POST_FORMATS).default('feed'),
  voice: z.array(z.string()).default([]),
  seed: z.coerce.number().int().default(0),
});

function printPost(
  { type, voice, ...entry }: z.infer<typeof entrySchema>,
  lineNumber: number,
  isVerbose: boolean,
): void {
  const format = resolveFormat(entry.network, entry.format);
  const request = { ...entry, format, postType: type, voiceSamples: voice };
  const post = composePost(request);
  const omissions = [...post.omittedFacts, ...post.omittedHashtags.map(tag => `#${tag}`)];

  console.log(
    `=== ${lineNumber}. ${[entry.language, entry.niche, type, entry.network, format].join(' · ')}`,
  );
  console.log(`Idea: ${JSON.stringify(entry.idea)} ${entry.photoTopics.join(', ')}\n`);
  console.log(`${buildClipboardText(post)}\n`);
  if (omissions.length > 0) console.log(`Omitted: ${omissions.join(' | ')}\n`);
  if (isVerbose) {
    console.log(`Categories: ${analyzeRequest(request).style.categories.join(', ')}`);
    console.log(`Alternative hooks: ${post.alternativeHooks.join(' | ')}\n`);
  }
}

const {
  positionals: [filePath],
  values: { verbose: isVerbose = false, ...options },
} = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string' },
    niche: { type: 'string' },
    type: { type: 'string' },
    network: { type: 'string' },
    format: { type: 'string' },
    voice: { type: 'string', multiple: true },
    seed: { type: 'string' },
    verbose: { type: 'boolean' },
  },
});

if (!filePath) {
  console.error(USAGE);
  process.exit(2);
}

for (const [index, line] of readFileSync(filePath, 'utf8').split(/\r?\n/).entries()) {
  if (line.trim() === '') continue;
  try {
    const fields = /^\s*\{\s*"/.test(line) ? JSON.parse(line) : { idea: line };
    printPost(entrySchema.parse({ ...options, ...fields }), index + 1, isVerbose);
  } catch (error) {
    console.error(
      `${filePath}:${index + 1}: ${error instanceof z.ZodError ? z.prettifyError(error) : error}`,
    );
    process.exitCode = 1;
  }
}
