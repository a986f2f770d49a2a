import { useTranslation } from 'react-i18next';
import { NETWORK_RULES } from '../../data/networkRules';
import { getPostLimits } from '../../domain/networks/limits';
import type { Post } from '../../domain/posts/post';
import { countPostLength } from '../../domain/reach/checkReach';
import { Counter } from '../ui/Counter';
import { Text } from '../ui/Text';

export function PostLength({ post }: { post: Post }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="footnote" color="textSecondary">
        {t(`editor.length.${NETWORK_RULES[post.network].lengthUnit}`)}
      </Text>
      <Counter
        count={countPostLength(post, post.network)}
        limit={getPostLimits(post.network, post.format).captionMax}
      />
    </>
  );
}
