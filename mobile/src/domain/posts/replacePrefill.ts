import { prefillComposer, type Composer, type ComposerPrefill } from './composer';

export interface PrefillState {
  composer: Composer;
  /** The prefill that supplied the composer's idea or suggestion. Any other text is the user's. */
  lastPrefill: ComposerPrefill | null;
}

/** Removes the idea of `lastPrefill` unless the user edited it, and the day that came with it. */
function removeUntouchedIdea({ composer, lastPrefill }: PrefillState): Composer {
  if (composer.suggestedIdea === lastPrefill?.idea) return { ...composer, suggestedIdea: null };
  if (composer.idea !== lastPrefill?.idea) return composer;
  const hasPrefilledDay = composer.scheduledAt === lastPrefill.scheduledAt;
  return { ...composer, idea: '', scheduledAt: hasPrefilledDay ? null : composer.scheduledAt };
}

/** Applies `prefill` instead of an untouched earlier one, and keeps all of the user's text. */
export function replacePrefill(state: PrefillState, prefill: ComposerPrefill): PrefillState {
  if (!prefill.idea) return { ...state, composer: prefillComposer(state.composer, prefill) };

  const userInput = removeUntouchedIdea(state);
  const composer = prefillComposer(userInput, prefill);
  // Swapping the idea for a suggestion moves the user's text to `suggestedIdea`.
  const suggestions = new Set([composer.suggestedIdea, userInput.suggestedIdea].filter(Boolean));
  return {
    composer: { ...composer, suggestedIdea: [...suggestions].join('\n') || null },
    lastPrefill: userInput.idea.includes(prefill.idea) ? null : prefill,
  };
}
