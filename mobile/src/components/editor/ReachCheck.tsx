import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NETWORK_NAMES } from '../../domain/networks/network';
import type { Post } from '../../domain/posts/post';
import { MAX_REACH_SCORE, type ReachIssueCode } from '../../domain/reach/checkReach';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../services/ServicesContext';
import { fixPost } from '../../store/editorThunks';
import { useAppDispatch } from '../../store/hooks';
import { sizes, spacing } from '../../theme/metrics';
import { useHasLargeText } from '../ui/breakpoints';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';
import { describeIssue } from './describeIssue';
import { useReachReport } from './useReachReport';

interface IssueRowProps {
  code: ReachIssueCode;
  description: string;
  isFixable: boolean;
  onFix: (code: ReachIssueCode) => void;
}

function IssueRow({ code, description, isFixable, onFix }: IssueRowProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isTooLong = code === 'text_too_long';
  return (
    <View testID={code} style={styles.issue}>
      <Icon icon={TriangleAlert} size={17} color={isTooLong ? 'dangerText' : 'warning'} />
      <View style={[styles.description, hasLargeText && styles.wideDescription]}>
        <Text variant="label" style={styles.descriptionText}>
          {description}
        </Text>
        {!isFixable && !isTooLong && (
          <Text variant="footnote" color="textSecondary">
            {t('editor.reach.needsRoom')}
          </Text>
        )}
      </View>
      {isFixable && (
        <Button
          variant="text"
          label={t('editor.reach.fix')}
          accessibilityLabel={t('editor.reach.fixIssue', { issue: description })}
          onPress={() => onFix(code)}
        />
      )}
    </View>
  );
}

export function ReachCheck({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const hasLargeText = useHasLargeText();
  const { score, tone, issues } = useReachReport(post);
  const summary =
    issues.length === 0
      ? t('editor.reach.ready', { network: NETWORK_NAMES[post.network] })
      : t('editor.reach.issueCount', { count: issues.length });
  useAnnouncement(summary);

  function applyFix(code?: ReachIssueCode) {
    dispatch(fixPost(post.id, code));
    system.playHaptic('success');
  }

  return (
    <Card testID="reach-check" style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.summary, hasLargeText && styles.wrappingSummary]}>
          <ProgressRing
            size={50}
            color={tone}
            progress={score / MAX_REACH_SCORE}
            text={String(score)}
            accessibilityLabel={t('editor.reach.score', { score })}
          />
          <View style={styles.title}>
            <Text role="heading" variant="headline">
              {t('editor.reach.title')}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {summary}
            </Text>
          </View>
          {issues.length === 0 && <Icon icon={CircleCheck} size={22} color="success" />}
        </View>
        {issues.some(issue => issue.isFixable) && (
          <Button
            variant="inverse"
            size="compact"
            icon={WandSparkles}
            label={t('editor.reach.fixAll')}
            onPress={applyFix}
            style={styles.fixAll}
          />
        )}
      </View>
      {issues.map(issue => (
        <IssueRow
          key={issue.code}
          code={issue.code}
          description={describeIssue(issue, post.network, t)}
          isFixable={issue.isFixable}
          onFix={applyFix}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  // The button fills a line of its own, but leaves a shared line's free space to the summary.
  fixAll: { flexGrow: 1 },
  summary: {
    flexGrow: 1000,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
  },
  wrappingSummary: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1 },
  issue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  description: { flexGrow: 1, flexBasis: '45%', paddingVertical: spacing.xs },
  wideDescription: { flexBasis: '85%' },
  descriptionText: { fontWeight: '400' },
});
