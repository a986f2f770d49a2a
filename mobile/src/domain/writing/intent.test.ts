import { selectCategories } from './intent';

const classify = probabilities => selectCategories(intent => probabilities[intent] ?? 0);

describe('selectCategories', () => {
  it('lists a probable intent before its groups', () => {
    expect(classify({ offer: 0.8, tip: 0.2 })).toEqual({
      categories: ['offer', 'goods', 'promotion', 'everyday', 'any'],
      tone: 'bright',
    });
  });

  it('starts with the narrowest probable group when no intent is probable', () => {
    expect(classify({ offer: 0.4, event: 0.4, tip: 0.2 }).categories[0]).toBe('promotion');
  });

  it('uses no cheerful category when bad news is plausible', () => {
    expect(classify({ funny: 0.7, mourning: 0.3 })).toEqual({
      categories: ['any'],
      tone: 'serious',
    });
  });

  it('makes no joke when bad news is possible', () => {
    expect(classify({ funny: 0.8, setback: 0.2 }).categories).toEqual(['everyday', 'any']);
  });

  it('uses no sad category when good news is plausible', () => {
    expect(classify({ funny: 0.4, mourning: 0.6 }).categories).toEqual(['any']);
  });
});
