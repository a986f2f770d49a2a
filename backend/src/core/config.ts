import { z } from 'zod';
import { LANGUAGES } from '../schemas/language.ts';
import { formatIssues, StartupError } from './errors.ts';

const DEFAULT_MASTODON_ORIGINS = [
  'en=https://mastodon.world',
  'en=https://social.vivaldi.net',
  'de=https://troet.cafe',
  'fr=https://piaille.fr',
  'it=https://mastodon.uno',
  'nl=https://mastodon.nl',
].join(',');

const originSchema = z.url({ protocol: /^https?$/, error: 'expected an http(s) URL' });

const mastodonOriginsSchema = z
  .string()
  .default(DEFAULT_MASTODON_ORIGINS)
  .transform(list => list.split(',').map(pair => pair.split('=').map(part => part.trim())))
  .pipe(z.array(z.tuple([z.enum(LANGUAGES), originSchema], 'expected language=origin pairs')));

const configSchema = z.object({
  DATABASE_URL: z
    .url({
      protocol: /^mysql$/,
      abort: true,
      error: 'expected mysql://user:password@host/database',
    })
    .refine(url => new URL(url).pathname.length > 1, 'expected a database name in the path'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  LISTEN_HOST: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  UPSTREAM_CONTACT: z
    .string()
    .regex(/^[ -~]+$/, 'expected printable ASCII')
    .optional(),
  GOOGLE_TRENDS_ORIGIN: originSchema.default('https://trends.google.com'),
  BLUESKY_ORIGIN: originSchema.default('https://public.api.bsky.app'),
  MASTODON_ORIGINS: mastodonOriginsSchema,
});

export type Config = z.infer<typeof configSchema>;

/** Validates `environment`. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new StartupError(`Missing or invalid ${formatIssues(result.error)}`);
  return result.data;
}
