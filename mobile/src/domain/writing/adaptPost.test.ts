import { createWritingRequest } from '../../../test/fixtures/writingRequests';
import { adaptPost } from './adaptPost';

const CONTENT = {
  hook: 'In case you missed it: dark rye is back on the shelf',
  caption: 'Baked at six.\n\n• £4 a loaf\n• Fridays only',
  cta: 'Order by noon. Share this with a friend.',
  hashtags: ['rye', 'bakery', 'darkrye'],
};

const adaptTo = network => adaptPost(CONTENT, createWritingRequest({ network }));

describe('adaptPost', () => {
  it('keeps the wording where it fits', () => {
    expect(adaptTo('linkedin')).toMatchObject(CONTENT);
  });

  it("reports the hashtags over the network's limit", () => {
    expect(adaptTo('threads')).toMatchObject({
      hashtags: ['rye'],
      omittedHashtags: ['bakery', 'darkrye'],
    });
  });

  it("shortens a title to the user's own statement", () => {
    expect(adaptTo('pinterest').hook).toBe('Dark rye is back on the shelf');
  });

  it('replaces only the share prompt on Facebook', () => {
    const post = adaptTo('facebook');
    expect(post.cta).toMatch(/^Save/);
    expect(post.caption).toContain('Order by noon.');
  });
});
