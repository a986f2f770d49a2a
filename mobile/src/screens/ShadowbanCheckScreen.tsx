import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StepHeading } from '../components/onboarding/StepHeading';
import { TagListNote } from '../components/tools/TagListNote';
import { useShadowbanForm } from '../components/tools/useShadowbanForm';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { Text } from '../components/ui/Text';
import { TextField } from '../components/ui/TextField';
import { FREE_DAILY_LIMITS, getRemainingCount } from '../domain/quota/access';
import { MAX_PASTED_LENGTH, MAX_PASTED_TAG_COUNT } from '../domain/tools/pastedTags';
import { selectAccess } from '../store/accessSelectors';
import { useAppSelector } from '../store/hooks';

const LIMITS = { maxLength: MAX_PASTED_LENGTH, maxTagCount: MAX_PASTED_TAG_COUNT };

export function ShadowbanCheckScreen() {
  const { t } = useTranslation();
  const { text, tagCount, error, isChecked, changeText, clearText, submitTags } =
    useShadowbanForm();
  const remainingCount = useAppSelector(state =>
    getRemainingCount(selectAccess(state), 'shadowbanChecks'),
  );

  const header = (
    <StackHeader title={t('tools.shadowban.title')}>
      {text !== '' && (
        <Button variant="text" label={t('tools.shadowban.clear')} onPress={clearText} />
      )}
    </StackHeader>
  );
  const footer = (
    <Button
      icon={ShieldAlert}
      label={isChecked ? t('tools.shadowban.showResult') : t('tools.shadowban.check')}
      onPress={submitTags}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <StepHeading title={t('tools.shadowban.heading')} subtitle={t('tools.shadowban.subtitle')} />
      <TextField
        multiline
        label={t('tools.shadowban.field')}
        placeholder={t('tools.shadowban.placeholder')}
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        accessory={
          tagCount > 0 && (
            <Text variant="footnote" color="textSecondary">
              {t('tools.shadowban.tagCount', { count: tagCount })}
            </Text>
          )
        }
        error={error ? t(`tools.shadowban.error.${error}`, LIMITS) : undefined}
        style={styles.input}
      />
      <TagListNote />
      {Number.isFinite(remainingCount) && (
        <Text variant="footnote" color="textSecondary" align="center" style={styles.quota}>
          {remainingCount > 0
            ? t('tools.shadowban.quota', {
                remaining: remainingCount,
                limit: FREE_DAILY_LIMITS.shadowbanChecks,
              })
            : t('tools.shadowban.quotaUsed')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A long caption scrolls inside the field, which keeps its error in view.
  input: { minHeight: 168, maxHeight: 240 },
  quota: { marginTop: 'auto' },
});
