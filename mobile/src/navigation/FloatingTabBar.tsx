import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import House from 'lucide-react-native/icons/house';
import Radar from 'lucide-react-native/icons/radar';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useBottomInset } from '../hooks/useBottomInset';
import { useServices } from '../services/ServicesContext';
import { colors } from '../theme/colors';
import { radii, sizes, spacing, TRANSITION_DURATION_MS } from '../theme/metrics';

const TABS = [
  { name: 'Today', icon: House },
  { name: 'Create', icon: SquarePen },
  { name: 'Radar', icon: Radar },
  { name: 'Reels', icon: Clapperboard },
  { name: 'Plan', icon: CalendarDays },
] as const;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isSelected: boolean;
}

function TabButton({ tab: { name, icon }, isSelected, navigation }: TabButtonProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const label = t(`common.tabs.${name}`);

  function selectTab() {
    system.playHaptic('selection');
    // A tab keeps its parameters, such as Plan's date, until it is pressed while selected.
    navigation.navigate(name, undefined, { merge: !isSelected });
  }

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={selectTab}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      {isSelected && (
        <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)} style={styles.capsule} />
      )}
      <Icon icon={icon} size={22} color={isSelected ? 'inverseText' : 'textSecondary'} />
      {isSelected && (
        <Text variant="label" color="inverseText" maxFontSizeMultiplier={1}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const bottomInset = useBottomInset();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { bottom: bottomInset }]}>
      {TABS.map(tab => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={tab.name === selectedName}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: spacing.xs,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surfaceSunken,
    boxShadow: `0 24px 24px 12px ${colors.background}`,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
  },
  selectedTab: { paddingHorizontal: 10 },
  capsule: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.capsule,
    backgroundColor: colors.inverseSurface,
  },
});
