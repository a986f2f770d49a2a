import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/LocaleProvider';
import { composerChanged, selectComposer } from '../../store/composerSlice';
import { changeComposerMedia } from '../../store/composerThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { RemovableChip } from '../ui/Chip';

/** What Radar, Reels and Plan handed in for the next post. */
export function AttachmentChips() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const dispatch = useAppDispatch();
  const { hashtags, videoPath, scheduledAt } = useAppSelector(selectComposer);

  return (
    <>
      {videoPath && (
        <RemovableChip
          icon={Clapperboard}
          label={t('create.attachedReel')}
          onRemove={() => dispatch(changeComposerMedia({ videoPath: null }))}
        />
      )}
      {scheduledAt && (
        <RemovableChip
          icon={CalendarClock}
          color="accentText"
          label={t('create.plannedTime', {
            date: formatDate(new Date(scheduledAt), 'shortWeekdayDate'),
            time: formatTime(new Date(scheduledAt)),
          })}
          onRemove={() => dispatch(composerChanged({ scheduledAt: null }))}
        />
      )}
      {hashtags.map(tag => (
        <RemovableChip
          key={tag}
          color="hashtag"
          label={`#${tag}`}
          onRemove={() =>
            dispatch(composerChanged({ hashtags: hashtags.filter(other => other !== tag) }))
          }
        />
      ))}
    </>
  );
}
