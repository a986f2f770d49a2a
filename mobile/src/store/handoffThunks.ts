import { Platform } from 'react-native';
import { buildNetworkLinks } from '../domain/networks/links';
import type { Post } from '../domain/posts/post';
import { buildClipboardText } from '../domain/text/clipboard';
import type { SystemService } from '../services/SystemService';
import type { AppThunk } from './createStore';
import { commitHashtagInput } from './editorThunks';
import { selectPost } from './postsSlice';
import { publishPromptQueued } from './publishPromptSlice';
import { saveChanges } from './storageThunks';

export type HandoffResult = 'opened' | 'openFailed' | 'copyFailed';

function handOffPost(
  postId: string,
  openDestination: (system: SystemService, post: Post) => Promise<void>,
): AppThunk<Promise<HandoffResult>> {
  return async (dispatch, getState, { services: { system } }) => {
    dispatch(commitHashtagInput(postId));
    const post = selectPost(getState(), postId);
    if (!post) return 'copyFailed';
    try {
      await system.copyText(buildClipboardText(post));
    } catch {
      return 'copyFailed';
    }

    dispatch(publishPromptQueued(postId));
    // The system may terminate the app while the user is in the other one.
    await dispatch(saveChanges());
    try {
      await openDestination(system, post);
      return 'opened';
    } catch {
      return 'openFailed';
    }
  };
}

export function copyAndOpenNetwork(postId: string): AppThunk<Promise<HandoffResult>> {
  return handOffPost(postId, (system, post) => {
    const { appUrl, webUrl } = buildNetworkLinks(
      post.network,
      buildClipboardText(post),
      Platform.OS,
    );
    return system.openUrl(appUrl).catch(() => system.openUrl(webUrl));
  });
}

export function copyAndShareFile(
  postId: string,
  path: string,
  mimeType: string,
): AppThunk<Promise<HandoffResult>> {
  return handOffPost(postId, system => system.shareFile(path, mimeType));
}
