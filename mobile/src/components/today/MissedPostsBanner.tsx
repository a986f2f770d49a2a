import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectMissedPosts } from '../../store/progressSelectors';
import { Banner } from '../ui/Banner';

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
