import { act, fireEvent, screen } from '@testing-library/react-native';
import { getSampleInstant, getSamplePhotoPath } from '../../dev/sampleData';
import {
  generateFromIdea,
  getFieldText,
  launchCreate,
  launchEditor,
  listHashtagChips,
} from '../support/editorSteps';
import { fillField, launchApp, relaunchApp, tapControl } from '../support/launchApp';
import { openPostFromPlan } from '../support/planSteps';

describe('drafts', () => {
  test('an edit and the quota survive termination in the background', async () => {
    const services = await launchCreate();
    await generateFromIdea();
    await fillField('Hook', 'Rye is back');

    await relaunchApp(services);
    expect(screen.getByText('2/3 free posts left today')).toBeOnTheScreen();
    await openPostFromPlan(/^Rye is back/);
    expect(getFieldText('Hook')).toBe('Rye is back');
  });

  test('pasted line breaks reach the clipboard normalized after a restart', async () => {
    const services = await launchCreate();
    await tapControl('Write it myself');
    await fillField('Hook', 'Rye is back');
    await fillField('Caption', 'Baked at six.\r\nGone by ten.');
    await fillField('Call to action', 'Save this for Friday.');
    await fillField('Add hashtags', 'rye ');
    await fillField('Add hashtags', 'bakery');

    await relaunchApp(services);
    await openPostFromPlan(/^Rye is back/);
    await tapControl('Copy and open Instagram');
    expect(services.system.clipboardText).toBe(
      'Rye is back\n\nBaked at six.\nGone by ten.\n\nSave this for Friday.\n\n#rye #bakery',
    );
  });

  test('Copy and open saves the post before the app is left', async () => {
    const services = await launchEditor();
    await fillField('Hook', 'Rye is back');
    await tapControl('Copy and open Instagram');
    screen.unmount();

    await launchApp(services);
    await tapControl('Not yet');
    await openPostFromPlan(/^Rye is back/);
    expect(getFieldText('Hook')).toBe('Rye is back');
  });

  test('Save draft stays in the editor when the disk is full', async () => {
    const { fileStore } = await launchEditor();
    jest.spyOn(fileStore, 'writeText').mockRejectedValue(new Error('ENOSPC'));
    await fillField('Hook', 'Rye is back');
    await tapControl('Save draft');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(getFieldText('Hook')).toBe('Rye is back');
  });

  test('a published post is read-only', async () => {
    await launchEditor({
      status: 'published',
      publishedAt: getSampleInstant(0, 0),
      hook: 'Rye is back',
    });
    expect(screen.getByText(/^Rye is back/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Hook')).toBeNull();
    expect(screen.queryByLabelText('Write it again')).toBeNull();
  });
});

describe('editing', () => {
  test('undo reverts Fix all in one step', async () => {
    await launchEditor({ cta: 'Come by.', hashtags: ['love', 'like4like'] });
    await tapControl('Fix all');
    expect(screen.getByLabelText('Reach 100')).toBeOnTheScreen();

    await tapControl('Undo');
    expect(getFieldText('Call to action')).toBe('Come by.');
    expect(listHashtagChips()).toEqual(['#love', '#like4like']);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('on Facebook the fix asks for a save, not a share', async () => {
    await launchEditor({ network: 'facebook', cta: '' });
    await tapControl(/^Fix: Your call to action/);
    expect(getFieldText('Call to action')).toMatch(/sav(e|ing)/i);
    expect(getFieldText('Call to action')).not.toMatch(/shar(e|ing)/i);
  });

  test('hashtag input without a letter gets an error until it is changed', async () => {
    await launchEditor({ hashtags: [] });
    await fillField('Add hashtags', '#2027');
    await act(async () => fireEvent(screen.getByLabelText('Add hashtags'), 'submitEditing'));
    expect(screen.getByText('A hashtag needs at least one letter.')).toBeOnTheScreen();

    await fillField('Add hashtags', '#2027goals');
    expect(screen.queryByText('A hashtag needs at least one letter.')).toBeNull();
  });

  test('text over the limit is highlighted and has no automatic fix', async () => {
    const caption = `${'a'.repeat(262)} too much`;
    await launchEditor({ network: 'x', hook: 'Rye', caption, cta: 'Save this.', hashtags: [] });

    expect(screen.getByText('288/280')).toBeOnTheScreen();
    expect(screen.getByTestId('excess-text', { hidden: true })).toHaveTextContent('too much');
    expect(screen.queryByRole('button', { name: /^Fix/ })).toBeNull();
  });

  test('an alternative hook swaps with the current one', async () => {
    await launchEditor({ hook: 'Rye is back', alternativeHooks: ['Guess what’s back'] });
    await tapControl('Use hook: Guess what’s back');
    expect(getFieldText('Hook')).toBe('Guess what’s back');
    expect(screen.getByLabelText('Use hook: Rye is back')).toBeOnTheScreen();
  });

  test('the preview hides the text after "more" until it is tapped', async () => {
    await launchEditor({ caption: `${'word '.repeat(30)}ending` });
    await tapControl('Preview', 'radio');
    expect(screen.queryByText(/ending/)).toBeNull();

    await tapControl(/… more/);
    expect(screen.getByText(/ending/)).toBeOnTheScreen();
  });
});

describe('regeneration', () => {
  test('a double tap counts once and can be undone', async () => {
    await launchEditor({ hook: 'Rye is back' });
    const button = screen.getByRole('button', { name: 'Write it again' });
    await act(async () => fireEvent.press(button));
    await act(async () => fireEvent.press(button));
    expect(getFieldText('Hook')).not.toBe('Rye is back');

    await tapControl('Undo');
    expect(getFieldText('Hook')).toBe('Rye is back');
    await tapControl('Back');
    expect(screen.getByText('2/3 free posts left today')).toBeOnTheScreen();
  });

  test('opens the paywall when the quota is used up', async () => {
    await launchEditor({}, { usage: { postsGenerated: 3 } });
    await tapControl('Write it again');
    expect(screen.getByText('Hookline Premium')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('a hashtag that is still being typed is copied too', async () => {
    const { system } = await launchEditor({ hashtags: ['rye'] });
    await fillField('Add hashtags', 'crumb');
    await tapControl('Copy and open Instagram');
    expect(system.clipboardText).toMatch(/#rye #crumb$/);
  });

  test('no app opens when the clipboard fails', async () => {
    const { system } = await launchEditor();
    jest.spyOn(system, 'copyText').mockRejectedValue(new Error('Clipboard unavailable'));
    await tapControl('Copy and open Instagram');
    expect(screen.getByText('Couldn’t copy. Try again.')).toBeOnTheScreen();
    expect(system.calls).toEqual([]);
  });

  test('the title has its own copy button on YouTube', async () => {
    const { system } = await launchEditor({ network: 'youtube', hook: 'Rye is back' });
    await tapControl('Copy title');
    expect(system.clipboardText).toBe('Rye is back');
  });

  test('Share with photo copies the text and shares the file', async () => {
    const photoPath = getSamplePhotoPath('bread');
    const { system } = await launchEditor({ photoPath, hook: 'Rye is back' });
    await tapControl('Share with photo');
    expect(system.clipboardText).toMatch(/^Rye is back\n\n/);
    expect(system.sharedFiles).toMatchObject([{ path: photoPath, mimeType: 'image/jpeg' }]);
  });

  test('Also post on… makes a free draft for the other network and keeps the original', async () => {
    await launchEditor({}, { usage: { postsGenerated: 3 } });
    await tapControl('Also post on…');
    await tapControl('Pinterest');
    expect(screen.getByText('Ready for Pinterest')).toBeOnTheScreen();

    await tapControl('Back');
    expect(screen.getByText('Ready for Instagram')).toBeOnTheScreen();
  });

  test('Also post on… opens the paywall for a locked network', async () => {
    await launchEditor();
    await tapControl('Also post on…');
    await tapControl(/LinkedIn/);
    expect(screen.getByText('Hookline Premium')).toBeOnTheScreen();
  });
});
