import { z } from 'zod';
import { countGraphemes } from '../text/graphemes';
import { parseHashtagInput } from '../text/hashtags';
import { findUrls } from '../text/urls';

/** In graphemes, and for `hashtags` in tags. */
export const BUSINESS_DETAIL_LIMITS = { link: 200, location: 80, signOff: 80, hashtags: 5 };

function isSingleUrl(text: string): boolean {
  const [url] = findUrls(text);
  return url?.start === 0 && url.end === text.length;
}

function createLineSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(text => countGraphemes(text) <= maxLength);
}

/** Converts the text of each form field to its `BusinessDetails` value. */
export const businessDetailsInputSchema = z.object({
  link: createLineSchema(BUSINESS_DETAIL_LIMITS.link).refine(
    link => link === '' || isSingleUrl(link),
  ),
  location: createLineSchema(BUSINESS_DETAIL_LIMITS.location),
  signOff: createLineSchema(BUSINESS_DETAIL_LIMITS.signOff),
  hashtags: z
    .string()
    .transform(parseHashtagInput)
    .pipe(z.array(z.string()).max(BUSINESS_DETAIL_LIMITS.hashtags)),
});
