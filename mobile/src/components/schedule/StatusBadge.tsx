import { useTranslation } from 'react-i18next';
import type { PostStatus } from '../../domain/posts/post';
import type { Tone } from '../../theme/colors';
import { Badge } from '../ui/Badge';

const STATUS_TONES: Record<PostStatus, Tone> = {
  draft: 'neutral',
  scheduled: 'accent',
  published: 'success',
  missed: 'danger',
};

export function StatusBadge({ status }: { status: PostStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} tone={STATUS_TONES[status]} />;
}
