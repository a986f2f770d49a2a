import { createSelector } from '@reduxjs/toolkit';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { listRecentlyMissedPosts } from '../../domain/planning/missedPosts';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { selectNow } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { selectPosts } from '../../store/postsSlice';
import { Banner } from '../ui/Banner';

const selectMissedPosts = createSelector([selectPosts, selectNow], listRecentlyMissedPosts);

export function MissedPostsBanner() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const count = useAppSelector(state => selectMissedPosts(state).length);
  const latestPostId = useAppSelector(state => selectMissedPosts(state)[0]?.id);
  if (!latestPostId) return null;

  return (
    <Banner
      icon={CalendarX}
      message={t('today.missed.count', { count })}
      action={{
        label: t('today.missed.review'),
        onPress: () => navigation.navigate('PostActions', { postId: latestPostId }),
      }}
    />
  );
}
