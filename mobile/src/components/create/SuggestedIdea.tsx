import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { composerChanged, selectComposer } from '../../store/composerSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** Offers an idea that arrived while the user's own text was in the field. */
export function SuggestedIdea() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { idea, suggestedIdea } = useAppSelector(selectComposer);
  if (suggestedIdea === null) return null;

  const ownIdea = idea.trim();
  const appendSuggestion = () =>
    dispatch(composerChanged({ idea: `${ownIdea}\n${suggestedIdea}`.trim(), suggestedIdea: null }));
  // The user's text becomes the suggestion, so that it is not lost.
  const swapIdeas = () =>
    dispatch(composerChanged({ idea: suggestedIdea, suggestedIdea: ownIdea || null }));

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <Text variant="footnote" color="accentText">
          {t('create.suggestion.title')}
        </Text>
        <Text variant="bodyStrong" numberOfLines={3}>
          {suggestedIdea}
        </Text>
        <View style={styles.actions}>
          <Button variant="text" label={t('create.suggestion.append')} onPress={appendSuggestion} />
          <Button variant="text" label={t('create.suggestion.replace')} onPress={swapIdeas} />
        </View>
      </View>
      <IconButton
        icon={X}
        iconSize={18}
        color="textMuted"
        label={t('create.suggestion.dismiss')}
        onPress={() => dispatch(composerChanged({ suggestedIdea: null }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, backgroundColor: colors.accentSurface },
  content: { flex: 1, paddingLeft: spacing.lg, paddingTop: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginLeft: -spacing.xs,
  },
});
