import { NETWORK_RULES } from '../../data/networkRules';
import { countGraphemes } from '../text/graphemes';
import type { NetworkId, PostFormat } from './network';
import type { PostLimits } from './networkRule';

export function getPostLimits(network: NetworkId, format: PostFormat): PostLimits {
  const { captionMax, hashtagMax, hookVisibleChars, titleMax, formatLimits } =
    NETWORK_RULES[network];
  return { captionMax, hashtagMax, hookVisibleChars, titleMax, ...formatLimits?.[format] };
}

/** Returns `preferredFormat` if `network` has it, otherwise the network's default format. */
export function resolveFormat(network: NetworkId, preferredFormat: PostFormat): PostFormat {
  const { formats } = NETWORK_RULES[network];
  return formats.includes(preferredFormat) ? preferredFormat : formats[0];
}

export function isHookWithinLimits(hook: string, limits: PostLimits): boolean {
  if (hook.length > (limits.titleMax ?? Infinity)) return false;
  return hook.length <= limits.hookVisibleChars || countGraphemes(hook) <= limits.hookVisibleChars;
}
