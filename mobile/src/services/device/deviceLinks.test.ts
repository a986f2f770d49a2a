import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PostShortcut } from '../../../modules/post-shortcut';
import { startLinkListener } from './deviceLinks';

jest.mock('../../../modules/post-shortcut', () => ({
  PostShortcut: { takePendingIdea: jest.fn(), addListener: jest.fn() },
}));

const listener = jest.fn();

function waitForUrls(...expectedUrls) {
  return waitFor(() => expect(listener.mock.calls.flat()).toEqual(expectedUrls));
}

function emitUrl(url) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  handleUrl({ url });
}

beforeEach(() => {
  jest.clearAllMocks();
  Linking.getInitialURL.mockResolvedValue(null);
  PostShortcut.takePendingIdea.mockResolvedValue(null);
});

test('reports the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue('hookline://plan');
  startLinkListener()(listener);
  await waitForUrls('hookline://plan');
});

test('reports a link while the app runs', async () => {
  startLinkListener()(listener);
  emitUrl('hookline://radar');
  await waitForUrls('hookline://radar');
});

test('reports a shortcut that ran before JavaScript started', async () => {
  PostShortcut.takePendingIdea.mockResolvedValueOnce('Tea & cake');
  startLinkListener()(listener);
  await waitForUrls('hookline://create?idea=Tea%20%26%20cake');
});

test('reports a shortcut without an idea while the app runs', async () => {
  startLinkListener()(listener);
  PostShortcut.takePendingIdea.mockResolvedValueOnce('');
  const [, emitPendingIdea] = PostShortcut.addListener.mock.lastCall;
  emitPendingIdea();
  await waitForUrls('hookline://create');
});

test('holds the latest link until something subscribes', async () => {
  const subscribeToLinks = startLinkListener();
  emitUrl('hookline://radar');
  emitUrl('hookline://plan');
  subscribeToLinks(listener);
  await waitForUrls('hookline://plan');
});

test('does not repeat a link for a later subscriber', async () => {
  Linking.getInitialURL.mockResolvedValue('hookline://plan');
  const subscribeToLinks = startLinkListener();
  const unsubscribe = subscribeToLinks(listener);
  await waitForUrls('hookline://plan');
  unsubscribe();

  subscribeToLinks(listener);
  emitUrl('hookline://radar');
  await waitForUrls('hookline://plan', 'hookline://radar');
});
