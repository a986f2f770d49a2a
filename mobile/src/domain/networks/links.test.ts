import { buildNetworkLinks } from './links';

test('percent-encodes reserved characters in a prefilled link', () => {
  const encodedText = 'Tea%20%26%20cake%3B%202%2B1%0A%23treat';
  expect(buildNetworkLinks('x', 'Tea & cake; 2+1\n#treat', 'ios')).toEqual({
    appUrl: `twitter://post?message=${encodedText}`,
    webUrl: `https://twitter.com/intent/tweet?text=${encodedText}`,
  });
});

test('replaces a lone surrogate and keeps a surrogate pair', () => {
  const { webUrl } = buildNetworkLinks('threads', '🥖\uD83E $& {text}', 'ios');
  expect(new URL(webUrl).searchParams.get('text')).toBe('🥖\uFFFD $& {text}');
});

test("uses YouTube's own scheme on Android", () => {
  expect(buildNetworkLinks('youtube', '', 'ios').appUrl).toBe('youtube://');
  expect(buildNetworkLinks('youtube', '', 'android').appUrl).toBe('vnd.youtube://');
});
