import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, and pressed and disabled feedback. */
export function Touchable({ style, disabled, onPress, ...pressableProps }: TouchableProps) {
  const navigation = useContext(NavigationContext);
  const isDimmed = disabled && !pressableProps['aria-busy'];

  function handlePress(event: GestureResponderEvent) {
    // After the first tap of a double tap has navigated, the second still reaches this screen.
    if (!navigation || navigation.isFocused()) onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
