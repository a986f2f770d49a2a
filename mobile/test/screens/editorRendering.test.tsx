import { Text } from '../../src/components/ui/Text';
import { TextInput } from '../../src/components/ui/TextInput';
import { launchEditor } from '../support/editorSteps';
import { fillField } from '../support/launchApp';

// Every component with visible content renders one of these two, so their calls reveal re-renders.
jest.mock('../../src/components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('../../src/components/ui/Text').Text),
}));
jest.mock('../../src/components/ui/TextInput', () => ({
  TextInput: jest.fn(jest.requireActual('../../src/components/ui/TextInput').TextInput),
}));

test('a keystroke re-renders only its field and the text that it changes', async () => {
  await launchEditor({
    hook: 'Rye',
    cta: 'Save this.',
    hashtags: ['rye'],
    alternativeHooks: ['Guess what’s back'],
  });
  // The first keystroke also enables Undo.
  await fillField('Caption', 'B');
  Text.mockClear();
  TextInput.mockClear();

  await fillField('Caption', 'Ba');

  expect(TextInput.mock.calls.map(([props]) => props.label)).toEqual(['Caption']);
  expect(Text.mock.calls.map(([props]) => props.children)).toEqual(['25/2200']);
});
