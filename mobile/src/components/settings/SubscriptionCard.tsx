import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { selectIsPremium } from '../../store/accessSelectors';
import { useAppSelector } from '../../store/hooks';
import { AppIcon } from '../ui/AppIcon';
import { Card } from '../ui/Card';
import { Glow } from '../ui/Glow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function SubscriptionCard({ onManage }: { onManage: () => void }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const openPaywall = () => navigation.navigate('Paywall', { restriction: null });
  return (
    <Card onPress={isPremium ? onManage : openPaywall} style={styles.card}>
      <Glow origin="left" />
      <AppIcon size={44} />
      <View style={styles.text}>
        <Text variant="headline">{t('paywall.title')}</Text>
        <Text variant="footnote" color="textMuted">
          {t(isPremium ? 'settings.subscription.active' : 'settings.subscription.upgrade')}
        </Text>
      </View>
      <Icon icon={isPremium ? ExternalLink : ChevronRight} size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
