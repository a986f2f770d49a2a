import { listFlaggedTags } from '../services/tagList.ts';

const FLAGGED_TAGS = new Set(listFlaggedTags().map(entry => entry.tag));

const EXCLUDED_PATTERNS = [
  // About Mastodon itself, or customs that exist only there.
  /masto|fediver|^fedi|activitypub|pixelfed|^toot(s|er|ing)?$|^tr(ö|oe)t|^pouet/,
  /^(introductions?|newhere|neuhier|nieuwhier|alttext|alt4me|followfriday|monsterdon)$/,
  // Word games, such as #RuinAFilmInOneWord and #CakeASongOrPoem.
  /hashtaggame|wordle|fivelist|jukeboxfriday|wordweavers|writerscoffeeclub|^(vss|wss)36\d$/,
  /an?(song|book|film|movie|show|play|poem|tv)or(an?)?(song|book|film|movie|show|play|poem|tv)/,
  /^(ruin|describe)an?(song|book|film|movie|show|band)|in(one|three|four|five|\d)words?$/,
];

/** Whether `tag` (normalised, without `#`) is worth suggesting for a post on another network. */
export function isSuggestibleTag(tag: string): boolean {
  return !FLAGGED_TAGS.has(tag) && !EXCLUDED_PATTERNS.some(pattern => pattern.test(tag));
}
