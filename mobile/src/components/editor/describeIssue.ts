import type { TFunction } from 'i18next';
import { NETWORK_RULES } from '../../data/networkRules';
import { NETWORK_NAMES, type NetworkId } from '../../domain/networks/network';
import type { ReachIssue } from '../../domain/reach/checkReach';
import { formatHashtags } from '../../domain/text/clipboard';

export function describeIssue(issue: ReachIssue, networkId: NetworkId, t: TFunction): string {
  const network = NETWORK_NAMES[networkId];
  switch (issue.code) {
    case 'text_too_long':
      return t('editor.reach.textTooLong', {
        network,
        limit: issue.limit,
        excess: issue.length - issue.limit,
      });
    case 'forbidden_character':
      return t('editor.reach.forbiddenCharacter', { network });
    case 'too_many_tags': {
      const key = NETWORK_RULES[networkId].isHashtagMaxEnforced
        ? 'tooManyTags'
        : 'tooManyTagsAdvice';
      return t(`editor.reach.${key}`, { network, limit: issue.limit, tagCount: issue.tags.length });
    }
    case 'risky_tag':
    case 'generic_tag': {
      const key = issue.code === 'risky_tag' ? 'riskyTag' : 'genericTag';
      return t(`editor.reach.${key}`, {
        count: issue.tags.length,
        tags: formatHashtags(issue.tags),
      });
    }
    case 'hook_too_long':
      return t('editor.reach.hookTooLong', { network, limit: issue.limit });
    case 'no_save_share_prompt':
      return t('editor.reach.noSaveSharePrompt');
  }
}
