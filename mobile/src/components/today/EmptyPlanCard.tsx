import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenAutopilot } from '../../hooks/useOpenAutopilot';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Glow } from '../ui/Glow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function EmptyPlanCard() {
  const { t } = useTranslation();
  const openAutopilot = useOpenAutopilot();
  return (
    <Card>
      <Glow origin="left" />
      <View style={styles.icon}>
        <Icon icon={CalendarPlus} size={22} />
      </View>
      <View style={styles.text}>
        <Text variant="heading">{t('today.empty.title')}</Text>
        <Text color="textMuted">{t('today.empty.message')}</Text>
      </View>
      <Button
        variant="inverse"
        size="compact"
        icon={Zap}
        label={t('today.empty.autopilot')}
        onPress={openAutopilot}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: {
    alignSelf: 'flex-start',
    padding: 10,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
  text: { gap: spacing.xs },
});
