import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canUseFeature, type Feature } from '../../domain/quota/access';
import { useRequestAccess } from '../../hooks/useRequestAccess';
import { selectAccess } from '../../store/accessSelectors';
import { useAppSelector } from '../../store/hooks';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

const FEATURE: Feature = { kind: 'premiumTool' };

/** Locks a tool that is still open when Premium expires. */
export function PremiumToolGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const requestAccess = useRequestAccess();
  const isUnlocked = useAppSelector(state => canUseFeature(selectAccess(state), FEATURE));
  if (isUnlocked) return children;
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon={Lock}
        title={t('tools.locked.title')}
        message={t('tools.locked.message')}
        action={{ label: t('tools.locked.action'), onPress: () => requestAccess(FEATURE) }}
      />
    </Screen>
  );
}
