import { cacheByKey } from '../cacheByKey';
import type { Template } from './patterns';
import { capitalizeText, hasTerminator } from './prose';
import { createPatternId, orderByFreshness } from './rotation';
import type { Style } from './style';

/** Text with the id of the pattern that produced it; the user's own text has none. */
export interface Phrase {
  text: string;
  id?: string;
}

export type Slots = Readonly<Record<string, string | undefined>>;

const PERSON_VARIANT = /<([^<>[\]|]*)\|([^<>[\]|]*)>/g;
const ADDRESS_VARIANT = /\[([^<>[\]|]*)\|([^<>[\]|]*)(?:\|([^<>[\]|]*))?\]/g;
const SLOT = /\{(\w+)\}(\.?)/g;
const SENTENCE_START = /(?:^|[.!?] )[¿¡]?$/;

export function resolveVariants(
  template: Template,
  { person, address, addressesGroup }: Pick<Style, 'person' | 'address' | 'addressesGroup'>,
): string {
  if (!template.includes('|')) return template;
  const personGroup = person === 'singular' ? '$1' : '$2';
  const selectAddress = (_: string, informal: string, formal: string, group: string = informal) => {
    if (address === 'formal') return formal;
    return addressesGroup ? group : informal;
  };
  // The person is resolved twice, because either kind of variant may contain the other.
  return template
    .replace(PERSON_VARIANT, personGroup)
    .replace(ADDRESS_VARIANT, selectAddress)
    .replace(PERSON_VARIANT, personGroup);
}

/** Inserts all values in one pass, so that `{x}` and `$1` in a value stay literal. */
function fillSlots(template: string, slots: Slots): string {
  return template.replace(SLOT, (_, name: string, period: string, index: number) => {
    const value = slots[name] ?? '';
    const casedValue = SENTENCE_START.test(template.slice(0, index))
      ? capitalizeText(value)
      : value;
    return hasTerminator(value) ? casedValue : casedValue + period;
  });
}

const compileTemplates = cacheByKey((templates: readonly Template[]) =>
  templates.map(template => ({
    id: createPatternId(template),
    isCasual: template.startsWith('~'),
    source: template.replace(/^~/, ''),
    slotNames: [...template.matchAll(SLOT)].map(match => match[1] ?? ''),
  })),
);

/** Renders the `templates` that suit `style` and `slots`, in their own order. */
export function fillTemplates(
  templates: readonly Template[],
  slots: Slots,
  style: Style,
): Required<Phrase>[] {
  const allowsCasual = !style.isProfessional && style.voice.address !== 'formal';
  return compileTemplates(templates)
    .filter(
      ({ isCasual, slotNames }) =>
        (allowsCasual || !isCasual) && slotNames.every(name => slots[name]),
    )
    .map(({ id, source }) => ({ id, text: fillSlots(resolveVariants(source, style), slots) }));
}

/** `fillTemplates`, ordered by the seed, with the patterns of recent posts last. */
export function renderTemplates(
  templates: readonly Template[],
  slots: Slots,
  style: Style,
): Required<Phrase>[] {
  const { recentPatternIds = [] } = style.target;
  return orderByFreshness(fillTemplates(templates, slots, style), style.seed, recentPatternIds);
}
