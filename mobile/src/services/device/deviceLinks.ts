import { Linking } from 'react-native';
import { PostShortcut } from '../../../modules/post-shortcut';
import { formatLink } from '../../domain/links/appLink';

/** Reports the launch link, later links, and each run of the iOS shortcut as a Create link. */
export function subscribeToLinks(listener: (url: string) => void): () => void {
  async function reportLaunchLink() {
    const url = await Linking.getInitialURL();
    if (url) listener(url);
  }

  async function reportPendingIdea() {
    const idea = await PostShortcut?.takePendingIdea();
    if (typeof idea === 'string') listener(formatLink({ screen: 'create', idea }));
  }

  const linkSubscription = Linking.addEventListener('url', ({ url }) => listener(url));
  const shortcutSubscription = PostShortcut?.addListener('onPendingIdea', reportPendingIdea);
  void reportLaunchLink();
  void reportPendingIdea();

  return () => {
    linkSubscription.remove();
    shortcutSubscription?.remove();
  };
}
