import { getPhotoTopics, suggestPhotoTopics } from './photoTopics';

describe('getPhotoTopics', () => {
  it('keeps the confident, specific labels', () => {
    const confidences = { food: 0.99, cake: 0.9, coffee: 0.5, birthday_cake: 0.8, dog: 0.1 };
    const labels = Object.entries(confidences).map(([identifier, confidence]) => ({
      identifier,
      confidence,
    }));
    expect(getPhotoTopics(labels, 'en')).toEqual(['birthday cake', 'coffee']);
  });
});

describe('suggestPhotoTopics', () => {
  it("returns a listed niche's topics", () => {
    expect(suggestPhotoTopics('bakery', 'en')).toContain('sourdough');
  });

  it('returns an unlisted niche itself', () => {
    expect(suggestPhotoTopics('beekeeping', 'en')).toEqual(['beekeeping']);
  });
});
