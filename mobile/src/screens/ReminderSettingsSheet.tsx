import { useTranslation } from 'react-i18next';
import { ReminderBanner } from '../components/plan/ReminderBanner';
import { ChipGroup, ChoiceChip } from '../components/ui/Chip';
import { SwitchRow } from '../components/ui/ListRow';
import { Section } from '../components/ui/Section';
import { Sheet } from '../components/ui/Sheet';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { preferencesChanged, selectPreferences } from '../store/preferencesSlice';

const LEAD_MINUTE_OPTIONS = [0, 5, 15, 30, 60];

export function ReminderSettingsSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { areRemindersEnabled, reminderLeadMinutes } = useAppSelector(selectPreferences);
  return (
    <Sheet title={t('settings.reminders.title')}>
      <ReminderBanner />
      <SwitchRow
        label={t('settings.reminders.enable')}
        value={areRemindersEnabled}
        onChange={value => dispatch(preferencesChanged({ areRemindersEnabled: value }))}
      />
      {areRemindersEnabled && (
        <Section title={t('settings.reminders.leadTime')}>
          <ChipGroup>
            {LEAD_MINUTE_OPTIONS.map(minutes => (
              <ChoiceChip
                key={minutes}
                role="radio"
                label={
                  minutes === 0
                    ? t('settings.reminders.onTime')
                    : t('settings.reminders.minutesBefore', { minutes })
                }
                isSelected={minutes === reminderLeadMinutes}
                onPress={() => dispatch(preferencesChanged({ reminderLeadMinutes: minutes }))}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
    </Sheet>
  );
}
