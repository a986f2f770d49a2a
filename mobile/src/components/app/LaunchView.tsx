import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../ui/AppIcon';

/** Continues the native launch screen while stored data loads. */
export function LaunchView() {
  return (
    <View testID="launch-view" style={styles.screen}>
      <AppIcon size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
