import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Touchable } from './Touchable';

interface SelectableProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every choice: its checked state and the selection haptic. */
export function Selectable({ label, isSelected, onPress, ...touchableProps }: SelectableProps) {
  const { system } = useServices();

  function handlePress() {
    system.playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      {...touchableProps}
    />
  );
}
