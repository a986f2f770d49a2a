import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing, TRANSITION_DURATION_MS } from '../../theme/metrics';
import { Text } from '../ui/Text';

export function StepHeading({ title, subtitle }: { title: string; subtitle: string }) {
  useAnnouncement(title);
  return (
    <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)} style={styles.heading}>
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
