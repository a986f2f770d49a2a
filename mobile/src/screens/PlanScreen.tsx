import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import History from 'lucide-react-native/icons/history';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AgendaBoard } from '../components/plan/AgendaBoard';
import { ReminderBanner } from '../components/plan/ReminderBanner';
import { useAgenda } from '../components/plan/useAgenda';
import { WeekNavigator } from '../components/plan/WeekNavigator';
import { useHasLargeText } from '../components/ui/breakpoints';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { TabHeader } from '../components/ui/TabHeader';
import { getWeekStart, parseLocalDate } from '../domain/planning/calendar';
import { useOpenAutopilot } from '../hooks/useOpenAutopilot';
import type { TabParamList } from '../navigation/routes';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { selectToday } from '../store/clockSlice';
import { useAppSelector } from '../store/hooks';
import { spacing } from '../theme/metrics';

export function PlanScreen({ navigation, route }: BottomTabScreenProps<TabParamList, 'Plan'>) {
  const { t } = useTranslation();
  const rootNavigation = useRootNavigation();
  const openAutopilot = useOpenAutopilot();
  const hasLargeText = useHasLargeText();
  const today = useAppSelector(selectToday);
  const selectedDate = route.params?.localDate ?? today;
  const weekStart = getWeekStart(parseLocalDate(selectedDate));
  const agenda = useAgenda(weekStart);
  const selectDate = (localDate: string) =>
    navigation.setParams({ localDate: localDate === today ? undefined : localDate });

  // A selection lasts until midnight, so that Plan does not reopen on an old date.
  const previousTodayRef = useRef(today);
  useEffect(() => {
    if (previousTodayRef.current !== today) navigation.setParams({ localDate: undefined });
    previousTodayRef.current = today;
  }, [navigation, today]);

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t('common.tabs.Plan')}>
          <IconButton
            isFilled
            icon={History}
            iconSize={20}
            label={t('plan.history.title')}
            onPress={() => rootNavigation.navigate('History')}
          />
          <Button
            size="capsule"
            icon={Zap}
            label={t('plan.autopilot.name')}
            onPress={openAutopilot}
          />
        </TabHeader>
      }
    >
      {!hasLargeText && (
        <View style={styles.banner}>
          <ReminderBanner />
        </View>
      )}
      <WeekNavigator weekStart={weekStart} today={today} onSelect={selectDate} />
      <AgendaBoard
        weekStart={weekStart}
        agenda={agenda}
        selectedDate={selectedDate}
        onSelect={selectDate}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg },
});
