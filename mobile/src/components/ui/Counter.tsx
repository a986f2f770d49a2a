import { StyleSheet } from 'react-native';
import { Text } from './Text';

export function Counter({ count, limit }: { count: number; limit: number }) {
  const isOverLimit = count > limit;
  return (
    <Text
      variant="footnote"
      color={isOverLimit ? 'warning' : 'textSecondary'}
      style={[styles.counter, isOverLimit && styles.overLimit]}
    >
      {`${count}/${limit}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { fontVariant: ['tabular-nums'] },
  overLimit: { fontWeight: '600' },
});
