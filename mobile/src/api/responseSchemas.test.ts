import { BUNDLED_TAG_LIST } from '../data/generated/tagList';
import { getBundledKeyDates } from '../data/keyDates';
import { keyDatesSchema, tagListSchema } from './responseSchemas';

describe.each([
  ['tag list', tagListSchema, BUNDLED_TAG_LIST],
  ['key dates', keyDatesSchema, getBundledKeyDates('DE')],
])('%s', (_, schema, bundledList) => {
  test('the bundled copy is a valid response', () => {
    expect(schema.parse(bundledList)).toEqual(bundledList);
  });

  test('an empty response is rejected', () => {
    expect(schema.safeParse([]).success).toBe(false);
  });
});
