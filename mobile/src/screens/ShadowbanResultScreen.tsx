import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { CleanedTagsCard } from '../components/tools/CleanedTagsCard';
import { FlaggedTagRow } from '../components/tools/FlaggedTagRow';
import { ShadowbanSummary } from '../components/tools/ShadowbanSummary';
import { TagGroup } from '../components/tools/TagGroup';
import { TagListNote } from '../components/tools/TagListNote';
import { useShadowbanReport } from '../components/tools/useShadowbanReport';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { DeferredMount } from '../components/ui/DeferredMount';
import { ListGroup } from '../components/ui/ListGroup';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { Text } from '../components/ui/Text';
import { formatHashtags } from '../domain/text/clipboard';
import { TAG_FLAGS } from '../domain/trends/tagList';

export function ShadowbanResultScreen() {
  const { t } = useTranslation();
  const { report, network, selection, cleanedTags, selectReplacement, copyCleanedTags } =
    useShadowbanReport();

  return (
    <Screen
      header={<StackHeader title={t('tools.shadowban.title')} />}
      footer={
        <Button
          icon={Copy}
          label={t('tools.shadowban.copy')}
          isDisabled={cleanedTags.length === 0}
          onPress={copyCleanedTags}
        />
      }
    >
      <ShadowbanSummary report={report} />
      <DeferredMount>
        {TAG_FLAGS.map(flag => {
          const flaggedTags = report.flaggedTags.filter(flaggedTag => flaggedTag.flag === flag);
          return (
            <TagGroup key={flag} status={flag} tagCount={flaggedTags.length}>
              <ListGroup>
                {flaggedTags.map(flaggedTag => (
                  <FlaggedTagRow
                    key={flaggedTag.tag}
                    flaggedTag={flaggedTag}
                    selectedReplacement={selection.get(flaggedTag.tag)}
                    onSelect={replacement => selectReplacement(flaggedTag.tag, replacement)}
                  />
                ))}
              </ListGroup>
            </TagGroup>
          );
        })}
        {/* Without flagged tags, this group would repeat the cleaned set. */}
        {report.flaggedTags.length > 0 && (
          <TagGroup status="fine" tagCount={report.fineTags.length}>
            <Card>
              <Text variant="bodyStrong">{formatHashtags(report.fineTags)}</Text>
              <Text variant="footnote" color="textSecondary">
                {t('tools.shadowban.fineReason')}
              </Text>
            </Card>
          </TagGroup>
        )}
        <CleanedTagsCard tags={cleanedTags} network={network} />
        <TagListNote />
      </DeferredMount>
    </Screen>
  );
}
