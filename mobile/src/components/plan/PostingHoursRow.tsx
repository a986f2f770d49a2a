import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NETWORK_NAMES, type NetworkId } from '../../domain/networks/network';
import { getPostingHours } from '../../domain/planning/bestTime';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged, selectPreferences } from '../../store/preferencesSlice';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useFontScale } from '../ui/breakpoints';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { NetworkLogo } from '../ui/NetworkLogo';
import { Selectable } from '../ui/Selectable';
import { Text } from '../ui/Text';
import { useShowToast } from '../ui/ToastProvider';

const HOUR_WIDTH_PERCENT = 22;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface PostingHoursRowProps {
  network: NetworkId;
  isExpanded: boolean;
  onToggle: () => void;
}

export function PostingHoursRow({ network, isExpanded, onToggle }: PostingHoursRowProps) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { formatTime } = useFormatters();
  const { postingHours } = useAppSelector(selectPreferences);
  const selectedHours = getPostingHours(network, postingHours);
  // Any day without a daylight saving change has all 24 hours.
  const formatHour = (hour: number) => formatTime(new Date(2027, 0, 4, hour));

  function toggleHour(hour: number) {
    const hours = HOURS.filter(other => selectedHours.includes(other) !== (other === hour));
    if (hours.length === 0) showToast({ message: t('plan.hours.keepOne'), isError: true });
    else dispatch(preferencesChanged({ postingHours: { ...postingHours, [network]: hours } }));
  }

  function resetHours() {
    const otherEntries = Object.entries(postingHours).filter(([key]) => key !== network);
    dispatch(preferencesChanged({ postingHours: Object.fromEntries(otherEntries) }));
  }

  return (
    <View>
      <ListRow
        leading={<NetworkLogo network={network} size={32} />}
        label={NETWORK_NAMES[network]}
        description={selectedHours.map(formatHour).join(' · ')}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        onPress={onToggle}
      />
      {isExpanded && (
        <View style={styles.grid}>
          {HOURS.map(hour => {
            const isSelected = selectedHours.includes(hour);
            return (
              <Selectable
                key={hour}
                role="checkbox"
                label={formatHour(hour)}
                isSelected={isSelected}
                onPress={() => toggleHour(hour)}
                style={[
                  styles.hour,
                  { flexBasis: `${HOUR_WIDTH_PERCENT * fontScale}%` },
                  isSelected && styles.selected,
                ]}
              >
                <Text
                  variant={isSelected ? 'label' : 'footnote'}
                  color={isSelected ? 'text' : 'textMuted'}
                  align="center"
                >
                  {formatHour(hour)}
                </Text>
              </Selectable>
            );
          })}
          {postingHours[network] && (
            <Button
              variant="text"
              label={t('plan.hours.reset')}
              onPress={resetHours}
              style={styles.reset}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  hour: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.primary },
  reset: { width: '100%' },
});
