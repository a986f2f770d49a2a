import { NETWORK_RULES } from '../../data/networkRules';
import type { NetworkId } from './network';

// With the `u` flag a surrogate pair is one code point, so only unpaired surrogates match.
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/** `platform` is React Native's `Platform.OS`. */
export function buildNetworkLinks(
  network: NetworkId,
  text: string,
  platform: string,
): { appUrl: string; webUrl: string } {
  const { deepLink, androidDeepLink = deepLink, webFallback } = NETWORK_RULES[network];
  // encodeURIComponent throws on a lone surrogate.
  const encodeText = () => encodeURIComponent(text.replace(LONE_SURROGATE, '\uFFFD'));
  return {
    appUrl: (platform === 'android' ? androidDeepLink : deepLink).replace('{text}', encodeText),
    webUrl: webFallback.replace('{text}', encodeText),
  };
}
