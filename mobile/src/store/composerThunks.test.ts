import { createUserRuntime } from '../../test/support/createUserRuntime';
import { composerChanged, composerCleared } from './composerSlice';
import { applyComposerPrefill } from './composerThunks';

const SCHEDULED_AT = '2027-02-14T09:00:00.000Z';

const prefillIdea = idea => applyComposerPrefill({ idea });
const typeIdea = idea => composerChanged({ idea });

async function getComposerAfter(...actions) {
  const { store } = await createUserRuntime();
  for (const action of actions) store.dispatch(action);
  return store.getState().composer;
}

describe('a second prefill replaces', () => {
  test.each(['rye', 'pancake'])('an untouched idea with %j', async idea => {
    expect(await getComposerAfter(prefillIdea('pancake day'), prefillIdea(idea))).toMatchObject({
      idea,
      suggestedIdea: null,
    });
  });

  test('an untouched idea after a prefill without one', async () => {
    const composer = await getComposerAfter(
      prefillIdea('pancake day'),
      applyComposerPrefill({ hashtag: 'crust' }),
      prefillIdea('rye'),
    );

    expect(composer).toMatchObject({ idea: 'rye', hashtags: ['crust'] });
  });

  test('a key date together with its day', async () => {
    const composer = await getComposerAfter(
      applyComposerPrefill({ idea: 'Valentine’s Day', scheduledAt: SCHEDULED_AT }),
      prefillIdea('rye'),
    );

    expect(composer).toMatchObject({ idea: 'rye', scheduledAt: null });
  });

  test('an unanswered suggestion', async () => {
    expect(
      await getComposerAfter(typeIdea('buns'), prefillIdea('pancake day'), prefillIdea('rye')),
    ).toMatchObject({ idea: 'buns', suggestedIdea: 'rye' });
  });
});

describe('a second prefill keeps', () => {
  test.each([
    ['an edited prefill', [prefillIdea('pancake'), typeIdea('pancake day')]],
    ['typed text that equals the first', [typeIdea('pancake day'), prefillIdea('pancake day')]],
    [
      'text that was typed after the first became a post',
      [prefillIdea('pancake day'), composerCleared(), typeIdea('pancake day')],
    ],
  ])('%s', async (_name, actions) => {
    expect(await getComposerAfter(...actions, prefillIdea('rye'))).toMatchObject({
      idea: 'pancake day',
      suggestedIdea: 'rye',
    });
  });

  test.each([
    ['pancake day', { idea: 'rye', suggestedIdea: 'buns' }],
    ['pancake day, 9am', { idea: 'pancake day, 9am', suggestedIdea: 'rye\nbuns' }],
  ])('typed text that was swapped for %j', async (idea, expectedComposer) => {
    const composer = await getComposerAfter(
      typeIdea('buns'),
      prefillIdea('pancake day'),
      composerChanged({ idea, suggestedIdea: 'buns' }),
      prefillIdea('rye'),
    );

    expect(composer).toMatchObject(expectedComposer);
  });

  test('a day that the user chose in Plan', async () => {
    const composer = await getComposerAfter(
      applyComposerPrefill({ scheduledAt: SCHEDULED_AT }),
      prefillIdea('pancake day'),
      prefillIdea('rye'),
    );

    expect(composer.scheduledAt).toBe(SCHEDULED_AT);
  });
});
