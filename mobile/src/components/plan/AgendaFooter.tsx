import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme/metrics';
import { useHasLargeText } from '../ui/breakpoints';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { ReminderBanner } from './ReminderBanner';

export function AgendaFooter() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.footer, { paddingBottom: useBottomInset() }]}>
      {/* Above the list, the enlarged banner would leave no room for posts. */}
      {hasLargeText && <ReminderBanner />}
      <Text variant="footnote" color="textSecondary" align="center">
        {t('plan.agenda.dragHint')}
      </Text>
      <ListGroup>
        <ListRow
          icon={Clock}
          label={t('plan.hours.title')}
          onPress={() => navigation.navigate('PostingHours')}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
