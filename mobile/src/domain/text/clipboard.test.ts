import { buildClipboardText } from './clipboard';

test('separates the sections with blank lines and normalizes line breaks', () => {
  const content = {
    hook: 'Rye is back',
    caption: 'Baked at six.\r\nGone by ten.',
    cta: 'Save this for Friday.',
    hashtags: ['rye', 'bakery'],
  };
  expect(buildClipboardText(content)).toBe(
    'Rye is back\n\nBaked at six.\nGone by ten.\n\nSave this for Friday.\n\n#rye #bakery',
  );
});

test('omits empty sections', () => {
  const content = { hook: 'Rye is back ', caption: ' \n', cta: 'Save this.', hashtags: [] };
  expect(buildClipboardText(content)).toBe('Rye is back\n\nSave this.');
});
