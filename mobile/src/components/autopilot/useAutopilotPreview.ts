import { startTransition, useEffect, useRef, useState } from 'react';
import type { NetworkId } from '../../domain/networks/network';
import {
  planAutopilot,
  replaceAutopilotItem,
  type AutopilotRequest,
} from '../../domain/planning/autopilot';
import type { AutopilotItem } from '../../domain/planning/autopilotAngles';
import { loadAutopilotRequest } from '../../store/autopilotThunks';
import { useAppDispatch } from '../../store/hooks';

type Preview =
  | { status: 'loading' | 'failed' }
  | { status: 'ready'; request: AutopilotRequest; items: AutopilotItem[]; hasFreeDays: boolean };

/** Plans unsaved posts, again whenever `postCount` or `networks` changes. */
export function useAutopilotPreview(postCount: number, networks: readonly NetworkId[]) {
  const dispatch = useAppDispatch();
  const [preview, setPreview] = useState<Preview>({ status: 'loading' });
  const [seed, setSeed] = useState(Date.now);
  const rejectedAngleIdsRef = useRef<string[]>([]);

  useEffect(() => {
    let isCurrent = true;
    const rejectedAngleIds = rejectedAngleIdsRef.current;
    void dispatch(loadAutopilotRequest({ postCount, networks, seed, rejectedAngleIds }))
      .then((request): Preview => {
        const items = planAutopilot(request);
        return { status: 'ready', request, items, hasFreeDays: items.length > 0 };
      })
      .catch((): Preview => ({ status: 'failed' }))
      .then(nextPreview => isCurrent && startTransition(() => setPreview(nextPreview)));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, postCount, networks, seed]);

  function setItems(items: AutopilotItem[]) {
    // A newer preview whose transition has not committed yet takes precedence.
    setPreview(current =>
      current === preview && current.status === 'ready' ? { ...current, items } : current,
    );
  }

  function replaceItem(item: AutopilotItem) {
    if (preview.status !== 'ready') return;
    rejectedAngleIdsRef.current.push(item.angleId);
    setItems(replaceAutopilotItem(item, preview.items, preview.request));
  }

  function removeItem(item: AutopilotItem) {
    if (preview.status !== 'ready') return;
    rejectedAngleIdsRef.current.push(item.angleId);
    setItems(preview.items.filter(other => other !== item));
  }

  return { preview, replaceItem, removeItem, planAgain: () => setSeed(seed + 1) };
}
