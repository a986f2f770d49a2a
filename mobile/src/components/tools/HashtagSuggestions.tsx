import Hash from 'lucide-react-native/icons/hash';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  findCloseMatches,
  listProfileTags,
  type InsightsContext,
} from '../../domain/tools/hashtagInsights';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { HashtagList } from './HashtagList';

interface SuggestionProps {
  context: InsightsContext;
  onOpenTag: (tag: string) => void;
}

function ProfileTagList({ context, onOpenTag }: SuggestionProps) {
  const { t } = useTranslation();
  return (
    <HashtagList
      title={t('tools.insights.profileTags')}
      hashtags={listProfileTags(context)}
      onOpenTag={onOpenTag}
    />
  );
}

export function HashtagSuggestions(props: SuggestionProps) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon={Hash}
        title={t('tools.insights.empty.title')}
        message={t('tools.insights.empty.message')}
      />
      <ProfileTagList {...props} />
    </>
  );
}

/** The notice is compact, so that the matches stay above the keyboard while the user types. */
export function UnknownHashtag({ tag, context, onOpenTag }: SuggestionProps & { tag: string }) {
  const { t } = useTranslation();
  const closeMatches = findCloseMatches(tag, context);
  return (
    <>
      <Card style={styles.notice}>
        <Icon icon={SearchX} size={24} color="accentText" />
        <View style={styles.noticeText}>
          <Text variant="bodyStrong">{t('tools.insights.unknown.title', { tag: `#${tag}` })}</Text>
          <Text variant="footnote" color="textSecondary">
            {t('tools.insights.unknown.message')}
          </Text>
        </View>
      </Card>
      {closeMatches.length > 0 ? (
        <HashtagList
          title={t('tools.insights.closeMatches')}
          hashtags={closeMatches}
          onOpenTag={onOpenTag}
        />
      ) : (
        <ProfileTagList context={context} onOpenTag={onOpenTag} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center' },
  noticeText: { flex: 1, gap: 2 },
});
