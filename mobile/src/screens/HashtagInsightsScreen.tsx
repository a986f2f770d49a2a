import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useTrends } from '../api/trends';
import { HashtagDetails } from '../components/tools/HashtagDetails';
import { HashtagSuggestions, UnknownHashtag } from '../components/tools/HashtagSuggestions';
import { useToolContext } from '../components/tools/useToolContext';
import { Button } from '../components/ui/Button';
import { FieldError } from '../components/ui/FieldError';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { StackHeader } from '../components/ui/StackHeader';
import {
  getHashtagInsights,
  MAX_QUERY_LENGTH,
  parseHashtagQuery,
} from '../domain/tools/hashtagInsights';
import { useBottomInset } from '../hooks/useBottomInset';
import { useOpenCreate } from '../hooks/useOpenCreate';
import { spacing } from '../theme/metrics';

export function HashtagInsightsScreen() {
  const { t } = useTranslation();
  const openCreate = useOpenCreate();
  const bottomInset = useBottomInset();
  const [query, setQuery] = useState('');
  const { data: hashtagTrends = [] } = useTrends('hashtag');
  const context = { ...useToolContext(), hashtagTrends };
  const { tag, error } = parseHashtagQuery(query);
  const insights = tag ? getHashtagInsights(tag, context) : null;

  function openTag(nextTag: string) {
    Keyboard.dismiss();
    setQuery(`#${nextTag}`);
  }

  const header = (
    <>
      <StackHeader title={t('tools.insights.title')} />
      <View style={styles.search}>
        <SearchField label={t('tools.insights.search')} value={query} onChangeText={setQuery} />
        <FieldError
          message={
            error ? t(`tools.insights.error.${error}`, { max: MAX_QUERY_LENGTH }) : undefined
          }
        />
      </View>
    </>
  );
  const footer = insights && !insights.tagListEntry && (
    <Button
      icon={Sparkles}
      label={t('tools.insights.create')}
      onPress={() => openCreate({ hashtag: insights.tag })}
    />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <ScrollView
        // Each tag starts scrolled to the top.
        key={tag}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      >
        {insights && <HashtagDetails insights={insights} onOpenTag={openTag} />}
        {tag !== null && !insights && (
          <UnknownHashtag tag={tag} context={context} onOpenTag={openTag} />
        )}
        {tag === null && <HashtagSuggestions context={context} onOpenTag={openTag} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
