import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Generation } from '../../hooks/useGeneration';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';

interface GenerationStatusProps {
  generation: Generation;
  /** The actions to show while no generation is running. */
  children: ReactNode;
}

export function GenerationStatus({ generation, children }: GenerationStatusProps) {
  const { t } = useTranslation();
  const { status, cancelGeneration } = generation;
  useAnnouncement(status === 'running' ? t('create.writing') : undefined);

  if (status !== 'running') {
    return (
      <>
        <FieldError message={status === 'failed' ? t('create.failed') : undefined} />
        {children}
      </>
    );
  }

  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.accentText} />
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.label}>
        {t('create.writing')}
      </Text>
      <Button variant="text" label={t('common.cancel')} onPress={cancelGeneration} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.accentSurface,
  },
  label: { flex: 1 },
});
