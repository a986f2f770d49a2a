import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TrendList } from '../components/radar/TrendList';
import { Chip } from '../components/ui/Chip';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { TabHeader } from '../components/ui/TabHeader';
import { TREND_KINDS, type TrendKind } from '../domain/trends/trend';
import { useFormatters } from '../i18n/LocaleProvider';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { useAppSelector } from '../store/hooks';
import { selectProfile } from '../store/profileSlice';
import { spacing } from '../theme/metrics';

export function RadarScreen() {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const navigation = useRootNavigation();
  const country = useAppSelector(state => selectProfile(state).country);
  const [kind, setKind] = useState<TrendKind>('search');

  const header = (
    <TabHeader title={t('common.tabs.Radar')}>
      <Chip
        icon={MapPin}
        label={formatCountry(country)}
        accessibilityLabel={t('radar.changeCountry', { country: formatCountry(country) })}
        onPress={() => navigation.navigate('ProfileSettings', { fieldName: 'country' })}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <View style={styles.segments}>
        <SegmentedControl
          label={t('radar.kindLabel')}
          options={TREND_KINDS.map(value => ({ value, label: t(`radar.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <TrendList key={country} kind={kind} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
