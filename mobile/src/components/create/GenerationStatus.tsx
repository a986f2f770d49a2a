import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Generation } from '../../hooks/useGeneration';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';

interface GenerationStatusProps {
  generation: Generation;
  /** The actions to show while no generation is running. */
  children: ReactNode;
}

export function GenerationStatus({ generation, children }: GenerationStatusProps) {
  const { t } = useTranslation();
  const { status, startGeneration, cancelGeneration } = generation;
  useAnnouncement(status === 'running' ? t('create.writing') : undefined);

  if (status !== 'running') {
    return (
      <>
        <FieldError message={status === 'failed' ? t('create.failed') : undefined} />
        {children}
      </>
    );
  }

  // Cancel is not where Generate was, so that the second tap of a double tap cannot hit it.
  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        label={t('common.cancel')}
        onPress={cancelGeneration}
      />
      <Button isLoading label={t('create.writing')} onPress={startGeneration} />
    </>
  );
}
