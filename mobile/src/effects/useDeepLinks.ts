import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/ui/ToastProvider';
import { parseLink, type InvalidLink } from '../domain/links/appLink';
import { MAX_IDEA_LENGTH } from '../domain/posts/post';
import { useOpenCreate } from '../hooks/useOpenCreate';
import { useOpenPost } from '../hooks/useOpenPost';
import { openTab, useRootNavigation } from '../navigation/useRootNavigation';
import { useServices } from '../services/ServicesContext';

const TAB_NAMES = { today: 'Today', radar: 'Radar', plan: 'Plan' } as const;

/** Opens `hookline://` links. A link only navigates and offers an idea; it starts no action. */
export function useDeepLinks(): void {
  const { system } = useServices();
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openCreate = useOpenCreate();
  const openPost = useOpenPost();
  const showToast = useShowToast();

  function showLinkError(error: InvalidLink['error'] | 'post_not_found') {
    const message = t(`widget.linkError.${error}`, { maxLength: MAX_IDEA_LENGTH });
    showToast({ message, isError: true });
  }

  const openLink = useEffectEvent(async (url: string) => {
    const link = parseLink(url);
    if ('error' in link) showLinkError(link.error);
    else if (link.screen === 'create') openCreate({ idea: link.idea });
    else if (link.screen !== 'post') openTab(navigation, TAB_NAMES[link.screen]);
    else if (!(await openPost(link.postId))) showLinkError('post_not_found');
  });

  useEffect(() => system.subscribeToLinks(url => void openLink(url)), [system]);
}
