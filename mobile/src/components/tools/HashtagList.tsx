import { useTranslation } from 'react-i18next';
import type { SizedHashtag } from '../../domain/tools/hashtagInsights';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

interface HashtagListProps {
  title: string;
  hashtags: SizedHashtag[];
  onOpenTag: (tag: string) => void;
}

export function HashtagList({ title, hashtags, onOpenTag }: HashtagListProps) {
  const { t } = useTranslation();
  if (hashtags.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {hashtags.map(({ tag, size }) => (
          <ListRow
            key={tag}
            label={`#${tag}`}
            value={size ? t(`tools.insights.size.${size}.label`) : undefined}
            onPress={() => onOpenTag(tag)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
