import { findUrls } from './urls';

test.each([
  ['See https://thelittlesourdoughbakery.com.', ['https://thelittlesourdoughbakery.com']],
  ['(example.com/a_(b)), bäckerei.de/brot!', ['example.com/a_(b)', 'bäckerei.de/brot']],
  ['HTTP://EXAMPLE.COM:8080?a=1', ['HTTP://EXAMPLE.COM:8080?a=1']],
  ['Seen example.com?', ['example.com']],
  ['ana.es@example.com @ana.art', []],
  ['Open 7.30am, z.B. today.Come early', []],
])('findUrls(%j)', (text, expectedUrls) => {
  expect(findUrls(text).map(({ start, end }) => text.slice(start, end))).toEqual(expectedUrls);
});
