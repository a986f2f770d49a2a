import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';

export function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
});
