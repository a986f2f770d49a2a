import Lock from 'lucide-react-native/icons/lock';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { NETWORK_NAMES, type NetworkId } from '../../domain/networks/network';
import { useRequestAccess } from '../../hooks/useRequestAccess';
import { composerChanged, selectComposerTarget } from '../../store/composerSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectNetworkOptions } from '../../store/networkSelectors';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { NetworkLogo } from '../ui/NetworkLogo';
import { Section } from '../ui/Section';
import { Selectable } from '../ui/Selectable';

const LOGO_SIZE = 42;
const OPTION_SIZE = 50;
const MIN_OPTION_GAP = 2;

/** Returns the gap at which the window's edge halves a logo, which shows that the row scrolls. */
function getOptionGap(windowWidth: number): number {
  const availableWidth = windowWidth - spacing.lg - OPTION_SIZE / 2;
  const wholeOptionCount = Math.floor(availableWidth / (OPTION_SIZE + MIN_OPTION_GAP));
  return availableWidth / wholeOptionCount - OPTION_SIZE;
}

interface NetworkOptionProps {
  network: NetworkId;
  isLocked: boolean;
  isSelected: boolean;
  onSelect: (network: NetworkId) => void;
}

function NetworkOption({ network, isLocked, isSelected, onSelect }: NetworkOptionProps) {
  const { t } = useTranslation();
  const name = NETWORK_NAMES[network];
  return (
    <Selectable
      role="radio"
      label={isLocked ? t('create.lockedNetwork', { network: name }) : name}
      isSelected={isSelected}
      onPress={() => onSelect(network)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={isLocked && styles.lockedLogo}>
        <NetworkLogo network={network} size={LOGO_SIZE} />
      </View>
      {isLocked && (
        <View style={styles.lock}>
          <Icon icon={Lock} size={11} />
        </View>
      )}
    </Selectable>
  );
}

export function NetworkPicker() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestAccess = useRequestAccess();
  const options = useAppSelector(selectNetworkOptions);
  const selectedNetwork = useAppSelector(selectComposerTarget).network;
  const scrollViewRef = useRef<ScrollView>(null);
  const gap = getOptionGap(useWindowDimensions().width);

  function revealSelectedNetwork() {
    const index = options.findIndex(({ network }) => network === selectedNetwork);
    if (index > options.length / 2) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  function chooseNetwork(network: NetworkId) {
    requestAccess({ kind: 'network', network }, () => dispatch(composerChanged({ network })));
  }

  return (
    <Section title={t('create.network')}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        onContentSizeChange={revealSelectedNetwork}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
      >
        <View role="radiogroup" aria-label={t('create.network')} style={[styles.row, { gap }]}>
          {options.map(({ network, isLocked }) => (
            <NetworkOption
              key={network}
              network={network}
              isLocked={isLocked}
              isSelected={network === selectedNetwork}
              onSelect={chooseNetwork}
            />
          ))}
        </View>
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  row: { flexDirection: 'row', paddingHorizontal: spacing.lg },
  option: {
    width: OPTION_SIZE,
    height: OPTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.capsule,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.text },
  lockedLogo: { opacity: 0.45 },
  lock: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.border,
  },
});
