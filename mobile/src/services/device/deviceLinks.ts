import { Linking } from 'react-native';
import { PostShortcut } from '../../../modules/post-shortcut';
import { formatLink } from '../../domain/links/appLink';
import type { SystemService } from '../SystemService';

/**
 * Listens for the launch link, later links, and runs of the iOS shortcut. While nothing is
 * subscribed, as during onboarding, the latest link is held for the next subscriber.
 */
export function startLinkListener(): SystemService['subscribeToLinks'] {
  const listeners = new Set<(url: string) => void>();
  let pendingUrl: string | null = null;

  function reportLink(url: string | null) {
    if (!url) return;
    pendingUrl = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  }

  async function reportPendingIdea() {
    const idea = await PostShortcut?.takePendingIdea();
    if (typeof idea === 'string') reportLink(formatLink({ screen: 'create', idea }));
  }

  Linking.addEventListener('url', ({ url }) => reportLink(url));
  PostShortcut?.addListener('onPendingIdea', reportPendingIdea);
  void Linking.getInitialURL().then(reportLink);
  void reportPendingIdea();

  return listener => {
    listeners.add(listener);
    reportLink(pendingUrl);
    return () => void listeners.delete(listener);
  };
}

/** One listener serves the process, so the launch link is reported once. */
export const subscribeToLinks = startLinkListener();
