import { MAX_IDEA_LENGTH } from '../posts/post';
import { normalizeLineBreaks } from '../text/clipboard';
import { sliceGraphemes } from '../text/graphemes';

export type AppLink =
  | { screen: 'today' | 'radar' | 'plan' }
  | { screen: 'create'; idea: string }
  | { screen: 'post'; postId: string };

export interface InvalidLink {
  error: 'unknown_link' | 'idea_too_long';
}

const LINK_PATTERN = /^hookline:\/{0,3}([a-z]+)(?:\/([\w-]{1,64}))?\/?(?:\?([^#]*))?(?:#|$)/i;
const CONTROL_CHARACTER_PATTERN = /(?![\t\n])\p{Cc}/gu;

export function formatLink(link: AppLink): string {
  if (link.screen === 'post') return `hookline://post/${encodeURIComponent(link.postId)}`;
  if (link.screen === 'create' && link.idea) {
    return `hookline://create?idea=${encodeURIComponent(link.idea)}`;
  }
  return `hookline://${link.screen}`;
}

/** Any app or web page can send `url`, so every part of it is validated. */
export function parseLink(url: string): AppLink | InvalidLink {
  const [, host, postId, query = ''] = LINK_PATTERN.exec(url.trim()) ?? [];
  const screen = host?.toLowerCase();
  if (postId) return screen === 'post' ? { screen, postId } : { error: 'unknown_link' };
  if (screen === 'create') return parseCreateLink(query);
  if (screen === 'today' || screen === 'radar' || screen === 'plan') return { screen };
  return { error: 'unknown_link' };
}

function parseCreateLink(query: string): AppLink | InvalidLink {
  const rawIdea = new URLSearchParams(query).get('idea') ?? '';
  const idea = normalizeLineBreaks(rawIdea).replace(CONTROL_CHARACTER_PATTERN, '').trim();
  const isWithinLimit = sliceGraphemes(idea, MAX_IDEA_LENGTH) === idea;
  return isWithinLimit ? { screen: 'create', idea } : { error: 'idea_too_long' };
}
