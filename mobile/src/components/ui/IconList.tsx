import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { useFontScale } from './breakpoints';
import { Icon } from './Icon';
import { Text } from './Text';

export function IconList({ items }: { items: { icon: LucideIcon; text: string }[] }) {
  const fontScale = useFontScale();
  return (
    <View style={styles.list}>
      {items.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          <View style={[styles.icon, { height: typography.body.lineHeight * fontScale }]}>
            <Icon icon={icon} color="accentText" />
          </View>
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14, padding: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.md },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
