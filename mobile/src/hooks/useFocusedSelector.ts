import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/rootReducer';

/** Keeps its last value while the screen is covered, so typing in the editor renders no list. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
