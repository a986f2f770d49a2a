import { act, fireEvent, screen } from '@testing-library/react-native';
import { tapControls } from '../support/launchApp';

/** Taps each button of `names`, and the last one twice before React renders again. */
export async function doubleTapLastControl(...names: (string | RegExp)[]) {
  await tapControls(...names.slice(0, -1));
  const controls = await screen.findAllByRole('button', { name: names.at(-1), disabled: false });
  const control = controls[controls.length - 1];
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}
