import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { chooseHook } from '../../store/editorThunks';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { usePostSelector } from './usePostSelector';

export function AlternativeHooks({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const hooks = usePostSelector(postId, post => post.alternativeHooks);
  if (!hooks?.length) return null;

  function handlePress(hook: string) {
    system.playHaptic('selection');
    dispatch(chooseHook(postId, hook));
  }

  return (
    <Section title={t('editor.alternativeHooks')}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.row}
      >
        {hooks.map(hook => (
          <Card
            key={hook}
            aria-label={t('editor.useHook', { hook })}
            onPress={() => handlePress(hook)}
            style={styles.card}
          >
            <Text>{hook}</Text>
          </Card>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { width: 232, paddingVertical: spacing.md },
});
