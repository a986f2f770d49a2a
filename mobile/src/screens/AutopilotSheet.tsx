import Lock from 'lucide-react-native/icons/lock';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AutopilotPreview } from '../components/autopilot/AutopilotPreview';
import { NetworkChoices } from '../components/autopilot/NetworkChoices';
import { useAutopilotConfirmation } from '../components/autopilot/useAutopilotConfirmation';
import { useAutopilotPreview } from '../components/autopilot/useAutopilotPreview';
import { Button } from '../components/ui/Button';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { Sheet } from '../components/ui/Sheet';
import { AUTOPILOT_POST_LIMITS, getUnlockedNetworks } from '../domain/quota/access';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useRequestAccess } from '../hooks/useRequestAccess';
import { selectAccess } from '../store/accessSelectors';
import { useAppSelector } from '../store/hooks';
import { selectAutopilotAllowance } from '../store/planSelectors';

export function AutopilotSheet() {
  const { t } = useTranslation();
  const requestAccess = useRequestAccess();
  const access = useAppSelector(selectAccess);
  const allowance = useFocusedSelector(selectAutopilotAllowance);
  const [requestedCount, setRequestedCount] = useState<number>(AUTOPILOT_POST_LIMITS.premium);
  const [networks, setNetworks] = useState(access.mainNetworks);
  const postCount = Math.min(requestedCount, allowance);
  const shortRunCount = Math.min(AUTOPILOT_POST_LIMITS.free, allowance);
  const autopilot = useAutopilotPreview(postCount, networks);
  const { isSaving, confirmPosts } = useAutopilotConfirmation();
  const posts =
    autopilot.preview.status === 'ready' ? autopilot.preview.items.map(item => item.post) : [];

  function handleCountChange(count: number) {
    if (count <= allowance) setRequestedCount(count);
    else requestAccess({ kind: 'autopilotWeek' }, () => setRequestedCount(count));
  }

  return (
    <Sheet
      title={t('plan.autopilot.title')}
      subtitle={t('plan.autopilot.subtitle')}
      footer={
        posts.length > 0 && (
          <Button
            icon={Zap}
            label={t('plan.autopilot.confirm', { count: posts.length })}
            isLoading={isSaving}
            onPress={() => confirmPosts(posts)}
          />
        )
      }
    >
      <SegmentedControl
        isSunken
        label={t('plan.autopilot.length')}
        value={postCount}
        onChange={handleCountChange}
        options={[
          { value: shortRunCount, label: t('plan.autopilot.posts', { count: shortRunCount }) },
          {
            value: AUTOPILOT_POST_LIMITS.premium,
            label: t('plan.autopilot.days', { count: AUTOPILOT_POST_LIMITS.premium }),
            icon: allowance < AUTOPILOT_POST_LIMITS.premium ? Lock : undefined,
          },
        ]}
      />
      <NetworkChoices
        options={getUnlockedNetworks(access)}
        value={networks}
        onChange={setNetworks}
      />
      <AutopilotPreview {...autopilot} />
    </Sheet>
  );
}
