import { useMemo } from 'react';
import { useTagList } from '../../api/tagList';
import type { Post } from '../../domain/posts/post';
import { checkReach, MAX_REACH_SCORE } from '../../domain/reach/checkReach';
import { findFix } from '../../domain/reach/fixReach';
import { useLanguage } from '../../i18n/LocaleProvider';

const MIN_FAIR_SCORE = 60;

function getScoreTone(score: number) {
  if (score === MAX_REACH_SCORE) return 'success';
  return score >= MIN_FAIR_SCORE ? 'warning' : 'danger';
}

/** Checks `post` against the current tag list, which may be newer than its stored `reachScore`. */
export function useReachReport(post: Post) {
  const tagList = useTagList();
  const uiLanguage = useLanguage();

  return useMemo(() => {
    const context = { tagList, uiLanguage };
    const { score, issues } = checkReach(post, context);
    return {
      score,
      tone: getScoreTone(score),
      issues: issues.map(issue => ({
        ...issue,
        isFixable: findFix(post, issue, issues, context) !== undefined,
      })),
    } as const;
  }, [post, tagList, uiLanguage]);
}
