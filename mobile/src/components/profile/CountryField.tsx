import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createCountrySearch } from '../../domain/profile/searchCountries';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFormatters, useLanguage } from '../../i18n/LocaleProvider';
import { spacing } from '../../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import { ChoiceRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { Separator } from '../ui/Separator';
import { Text } from '../ui/Text';
import type { FieldProps } from './fieldProps';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

function getFlagEmoji(countryCode: string): string {
  return String.fromCodePoint(
    ...[...countryCode].map(letter => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

/** Scrolls by itself, so its screen must not. */
export function CountryField({ heading, value, onChange }: FieldProps<string>) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const language = useLanguage();
  const bottomInset = useBottomInset();
  const [query, setQuery] = useState('');
  const [pinnedCode] = useState(value);
  const searchCountries = useMemo(() => createCountrySearch(language), [language]);

  const matchingCodes = searchCountries(query);
  const countryCodes = query === '' ? [...new Set([pinnedCode, ...matchingCodes])] : matchingCodes;

  return (
    <FlashList
      data={countryCodes}
      keyExtractor={code => code}
      renderItem={({ item: code }) => (
        <ChoiceRow
          label={formatCountry(code)}
          leading={<Text variant="title">{getFlagEmoji(code)}</Text>}
          isSelected={code === value}
          onPress={() => onChange(code)}
        />
      )}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View style={styles.header}>
          {heading}
          <SearchField
            label={t('onboarding.country.search')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('onboarding.country.noMatch', { query })}
          action={{ label: t('common.clearSearch'), onPress: () => setQuery('') }}
        />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.xs },
});
