import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

export function IconList({ items }: { items: { icon: LucideIcon; text: string }[] }) {
  return (
    <View style={styles.list}>
      {items.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          <Icon icon={icon} color="accentText" />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14, padding: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
