import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PostingHoursRow } from '../components/plan/PostingHoursRow';
import { ListGroup } from '../components/ui/ListGroup';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { Text } from '../components/ui/Text';
import { getUnlockedNetworks } from '../domain/quota/access';
import { selectAccess } from '../store/accessSelectors';
import { useAppSelector } from '../store/hooks';

export function PostingHoursScreen() {
  const { t } = useTranslation();
  const networks = getUnlockedNetworks(useAppSelector(selectAccess));
  const [expandedNetwork, setExpandedNetwork] = useState(networks[0]);
  return (
    <Screen header={<StackHeader title={t('plan.hours.title')} />}>
      <Text color="textSecondary">{t('plan.hours.intro')}</Text>
      <ListGroup>
        {networks.map(network => (
          <PostingHoursRow
            key={network}
            network={network}
            isExpanded={network === expandedNetwork}
            onToggle={() => setExpandedNetwork(network === expandedNetwork ? undefined : network)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
