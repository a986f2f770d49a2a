import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { useHasLargeText } from './breakpoints';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MIN_ACTIONS_WIDTH = sizes.touchTarget + spacing.md;

interface StackHeaderProps {
  title?: string;
  dismissal?: 'back' | 'close';
  /** Defaults to going back. */
  onDismiss?: () => void;
  /** Controls on the right. */
  children?: ReactNode;
}

export function StackHeader({ title, dismissal = 'back', onDismiss, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [actionsWidth, setActionsWidth] = useState(MIN_ACTIONS_WIDTH);
  const isStacked = useHasLargeText();
  const heading = title ? (
    <Text role="heading" variant="headline" align={isStacked ? undefined : 'center'}>
      {title}
    </Text>
  ) : null;
  return (
    <>
      <View style={styles.header}>
        <View style={[styles.dismissal, { maxWidth: actionsWidth }]}>
          <IconButton
            icon={dismissal === 'back' ? ArrowLeft : X}
            iconSize={24}
            label={t(`common.${dismissal}`)}
            onPress={onDismiss ?? navigation.goBack}
          />
        </View>
        <View style={styles.title}>{!isStacked && heading}</View>
        <View
          onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}
          style={[styles.actions, isStacked && styles.shrinkableActions]}
        >
          {children}
        </View>
      </View>
      {isStacked && <View style={styles.stackedTitle}>{heading}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  // Takes the free space first, up to the width of the actions, which centres the title.
  dismissal: { flexGrow: 1000, flexBasis: sizes.touchTarget + spacing.xs, paddingLeft: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  stackedTitle: { paddingHorizontal: spacing.lg },
  shrinkableActions: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: MIN_ACTIONS_WIDTH,
    paddingRight: spacing.md,
  },
});
