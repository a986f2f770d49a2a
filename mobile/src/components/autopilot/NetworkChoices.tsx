import { ScrollView, StyleSheet } from 'react-native';
import { NETWORK_NAMES, type NetworkId } from '../../domain/networks/network';
import { spacing } from '../../theme/metrics';
import { ChoiceChip } from '../ui/Chip';

interface NetworkChoicesProps {
  options: readonly NetworkId[];
  value: readonly NetworkId[];
  /** Never receives an empty list. */
  onChange: (networks: NetworkId[]) => void;
}

export function NetworkChoices({ options, value, onChange }: NetworkChoicesProps) {
  function toggleNetwork(network: NetworkId) {
    const networks = value.includes(network)
      ? value.filter(other => other !== network)
      : [...value, network];
    if (networks.length > 0) onChange(networks);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map(network => (
        <ChoiceChip
          key={network}
          label={NETWORK_NAMES[network]}
          isSelected={value.includes(network)}
          onPress={() => toggleNetwork(network)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
