import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { ProgressRing } from '../ui/ProgressRing';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

interface TaskProgressProps {
  title: string;
  message: string;
  percent: number;
  onCancel: () => void;
}

/** A whole screen that shows a running import or export. */
export function TaskProgress({ title, message, percent, onCancel }: TaskProgressProps) {
  const { t } = useTranslation();
  const percentText = t('reels.progress', { percent });
  useAnnouncement(title);
  return (
    <Screen
      hasGlow
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <View style={styles.content}>
        <View style={styles.ring}>
          <ProgressRing
            size={148}
            progress={percent / 100}
            text=""
            accessibilityLabel={percentText}
          />
          <Text aria-hidden variant="largeTitle" style={styles.percent}>
            {percentText}
          </Text>
        </View>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  ring: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.xl },
  percent: { position: 'absolute', fontVariant: ['tabular-nums'] },
});
