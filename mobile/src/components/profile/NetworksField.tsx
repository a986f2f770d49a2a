import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NETWORK_IDS, NETWORK_NAMES, type NetworkId } from '../../domain/networks/network';
import { MAX_MAIN_NETWORK_COUNT } from '../../domain/profile/profileInput';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useFontScale } from '../ui/breakpoints';
import { CheckMark } from '../ui/CheckMark';
import { FieldError } from '../ui/FieldError';
import { NetworkLogo } from '../ui/NetworkLogo';
import { Selectable } from '../ui/Selectable';
import { Text } from '../ui/Text';
import { useShowToast } from '../ui/ToastProvider';
import type { FieldProps } from './fieldProps';

const TILE_WIDTH_PERCENT = 30;

export function NetworksField({ heading, value, onChange, isInvalid }: FieldProps<NetworkId[]>) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const showToast = useShowToast();

  function toggleNetwork(network: NetworkId) {
    if (value.includes(network)) {
      onChange(value.filter(selectedNetwork => selectedNetwork !== network));
    } else if (value.length < MAX_MAIN_NETWORK_COUNT) {
      onChange([...value, network]);
    } else {
      showToast({
        message: t('onboarding.networks.limit', { max: MAX_MAIN_NETWORK_COUNT }),
        isError: true,
      });
    }
  }

  return (
    <>
      {heading}
      <FieldError message={isInvalid ? t('onboarding.networks.required') : undefined} />
      <View style={styles.grid}>
        {NETWORK_IDS.map(network => {
          const isSelected = value.includes(network);
          return (
            <Selectable
              key={network}
              role="checkbox"
              label={NETWORK_NAMES[network]}
              isSelected={isSelected}
              onPress={() => toggleNetwork(network)}
              style={[
                styles.tile,
                { flexBasis: `${TILE_WIDTH_PERCENT * fontScale}%` },
                isSelected && styles.selectedTile,
              ]}
            >
              <NetworkLogo network={network} size={46} />
              <Text variant="label">{NETWORK_NAMES[network]}</Text>
              {isSelected && <CheckMark />}
            </Selectable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent },
});
