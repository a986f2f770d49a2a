import { act, fireEvent, screen } from '@testing-library/react-native';
import { getSampleInstant, getSamplePhotoPath } from '../../dev/sampleData';
import { buildDraft } from '../fixtures/posts';
import {
  generateFromIdea,
  getFieldText,
  IDEA,
  launchCreate,
  listHashtagChips,
} from '../support/editorSteps';
import { fillField, relaunchApp, tapControl, tapControls } from '../support/launchApp';
import { openPostFromPlan } from '../support/planSteps';

const getRadio = name => screen.getByRole('radio', { name });

describe('generation', () => {
  test('a double tap generates once', async () => {
    const { writingEngine } = await launchCreate({ composer: { idea: IDEA } });
    const button = screen.getByRole('button', { name: 'Generate' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(writingEngine.requests).toHaveLength(1);
  });

  test('successive generations use consecutive seeds', async () => {
    const { writingEngine } = await launchCreate();
    await generateFromIdea();
    await tapControl('Write it again');
    expect(writingEngine.requests[1].seed).toBe(writingEngine.requests[0].seed + 1);
  });

  test('a failure shows its message and keeps the idea and the quota', async () => {
    const { writingEngine } = await launchCreate();
    writingEngine.behavior = 'fail';
    await generateFromIdea();

    expect(screen.getByText(/Couldn.t write — try a shorter idea/)).toBeOnTheScreen();
    expect(getFieldText('Your idea')).toBe(IDEA);
    expect(screen.getByText('3/3 left today')).toBeOnTheScreen();
  });

  test('a cancelled generation is free, even if the engine answers later', async () => {
    const { writingEngine } = await launchCreate();
    writingEngine.behavior = 'hang';
    await generateFromIdea();
    await tapControl('Cancel');
    await act(async () => writingEngine.resolvePendingRequests());

    expect(screen.queryByText(/Couldn.t write/)).toBeNull();
    expect(getFieldText('Your idea')).toBe(IDEA);
    expect(screen.getByText('3/3 left today')).toBeOnTheScreen();
  });

  test('the paywall opens when a regeneration has taken the last free post meanwhile', async () => {
    const { writingEngine } = await launchCreate({
      posts: [buildDraft('a')],
      usage: { postsGenerated: 2 },
    });
    writingEngine.behavior = 'hang';
    await generateFromIdea();
    await openPostFromPlan(/^Hook a/);
    writingEngine.behavior = 'succeed';
    await tapControls('Write it again', 'Back');
    await tapControl('Create', 'tab');

    await act(async () => writingEngine.resolvePendingRequests());

    expect(screen.getByText('Hookline Premium')).toBeOnTheScreen();
  });

  test('an idea of more than 500 graphemes is refused and kept whole', async () => {
    await launchCreate();
    await fillField('Your idea', '🧑‍🍳'.repeat(500));
    expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled();

    await fillField('Your idea', 'a'.repeat(501));
    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
    expect(screen.getByText('Your idea is 1 character too long.')).toBeOnTheScreen();
    expect(getFieldText('Your idea')).toHaveLength(501);
  });

  test('the idea is cleared afterwards and can be brought back', async () => {
    await launchCreate();
    await generateFromIdea();
    await tapControl('Back');
    expect(getFieldText('Your idea')).toBe('');

    await tapControl('Last idea');
    expect(getFieldText('Your idea')).toBe(IDEA);
  });

  test('the editor names a hashtag that the writer left out', async () => {
    await launchCreate();
    await generateFromIdea(`${IDEA} #like4like`);
    expect(screen.getByText(/^Left out #like4like/)).toBeOnTheScreen();
  });
});

describe('choices', () => {
  test('the last choices are preselected after a relaunch', async () => {
    const services = await launchCreate();
    const choices = ['Teaching', 'TikTok', 'Reel'];
    for (const choice of choices) await tapControl(choice, 'radio');
    await generateFromIdea();

    await relaunchApp(services);
    await tapControl('Create', 'tab');
    for (const choice of choices) expect(getRadio(choice)).toBeChecked();
  });

  test('a format that the network lacks is not offered', async () => {
    await launchCreate({ composer: { format: 'story' } });
    await tapControl('Pinterest', 'radio');
    expect(screen.queryByRole('radio', { name: 'Story' })).toBeNull();
    expect(getRadio('Feed')).toBeChecked();
  });

  test('a locked network opens the paywall', async () => {
    await launchCreate();
    await tapControl('LinkedIn, Premium', 'radio');
    expect(screen.getByText('Hookline Premium')).toBeOnTheScreen();
  });

  test('a network chosen before Premium expired gives way to a main network', async () => {
    const { writingEngine } = await launchCreate({ composer: { network: 'linkedin' } });
    await generateFromIdea();
    expect(writingEngine.requests[0].network).toBe('instagram');
  });
});

describe('photos', () => {
  test('a picked photo gets removable topics', async () => {
    await launchCreate();
    await tapControl('Add photo');
    await screen.findByLabelText('Photo 1');
    await tapControl('Next');
    expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled();

    await tapControl('Remove bread');
    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  });

  test('a suggested topic and a typed topic give a post', async () => {
    const { writingEngine } = await launchCreate({
      composer: { photoPath: getSamplePhotoPath('bread') },
    });
    await tapControl(/^Add topic /);
    await fillField('Add a topic', 'rye');
    await fillField('Add a topic', 'rye rolls ');
    await tapControl('Generate');

    expect(writingEngine.requests[0].photoTopics).toEqual([expect.any(String), 'rye rolls']);
    expect(screen.getByLabelText('Reach 100')).toBeOnTheScreen();
  });

  test('removing the photo deletes its copy', async () => {
    const photoPath = getSamplePhotoPath('bread');
    const { fileStore } = await launchCreate({ composer: { photoPath } });
    await tapControl('Remove photo');
    expect(await fileStore.hasFile(photoPath)).toBe(false);
  });

  test('a failed import is reported in the picker', async () => {
    const { mediaLibrary } = await launchCreate();
    jest.spyOn(mediaLibrary, 'importPhoto').mockRejectedValue(new Error('ENOSPC'));
    await tapControl('Add photo');
    await screen.findByLabelText('Photo 1');
    await tapControl('Next');
    expect(screen.getByText(/^Couldn’t add this photo/)).toBeOnTheScreen();
  });
});

describe('input from other tabs', () => {
  test('a hashtag from Radar is enough for a post and appears in it', async () => {
    await launchCreate({ composer: { hashtags: ['pancakeday'] } });
    await tapControl('Generate');
    expect(listHashtagChips()).toContain('#pancakeday');
  });

  test('a time from Plan schedules the post', async () => {
    await launchCreate({ composer: { scheduledAt: getSampleInstant(1, 18) } });
    await generateFromIdea();
    expect(screen.getByText('Scheduled')).toBeOnTheScreen();
  });

  test("using a suggested idea keeps the user's text on offer", async () => {
    await launchCreate({ composer: { idea: IDEA, suggestedIdea: 'pancake day' } });
    await tapControl('Use instead');
    await tapControl('Add to mine');
    expect(getFieldText('Your idea')).toBe(`pancake day\n${IDEA}`);
  });
});

describe('writing manually', () => {
  test('needs no quota and starts from the typed idea', async () => {
    await launchCreate({ composer: { idea: IDEA }, usage: { postsGenerated: 3 } });
    await tapControl('Write it myself');
    expect(getFieldText('Caption')).toBe(IDEA);
  });

  test('a blank post cannot be scheduled', async () => {
    await launchCreate();
    await tapControl('Write it myself');
    expect(screen.getByRole('button', { name: 'Schedule' })).toBeDisabled();
  });

  test('a post that is left blank is discarded, with its reminder', async () => {
    const { reminders } = await launchCreate({
      composer: { scheduledAt: getSampleInstant(1, 18) },
    });
    await tapControl('Write it myself');
    await tapControl('Back');
    await tapControl('Today', 'tab');

    expect(screen.getByText(/^No posts planned/)).toBeOnTheScreen();
    expect([...reminders.pendingReminders]).toEqual([]);
  });
});
