import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnForeground } from '../hooks/useOnForeground';
import { useOpenPost } from '../hooks/useOpenPost';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { useServices } from '../services/ServicesContext';
import { selectNow } from '../store/clockSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectReminderFingerprint } from '../store/planSelectors';
import { dequeuePublishPrompt, saveMissedPosts } from '../store/planThunks';
import { selectPreferences } from '../store/preferencesSlice';
import { createReminderReconciler } from '../store/reminderThunks';

function useReminderReconciliation(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const fingerprint = useAppSelector(selectReminderFingerprint);
  const { areRemindersEnabled, reminderLeadMinutes } = useAppSelector(selectPreferences);
  const retryCount = useAppSelector(state => state.plan.reminderRetryCount);
  const [reconcileReminders] = useState(createReminderReconciler);

  const startReconciliation = useCallback(() => {
    void dispatch(
      reconcileReminders(post =>
        t('plan.reminders.text', { hook: post.hook || t('plan.untitled') }),
      ),
    );
  }, [dispatch, reconcileReminders, t]);

  useEffect(startReconciliation, [
    startReconciliation,
    fingerprint,
    areRemindersEnabled,
    reminderLeadMinutes,
    retryCount,
  ]);
  useOnForeground(startReconciliation);
}

export function usePlanEffects(): void {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const openPost = useOpenPost();
  const { reminders } = useServices();
  const now = useAppSelector(selectNow);

  useReminderReconciliation();
  useEffect(() => reminders.subscribeToTaps(openPost), [reminders, openPost]);
  useEffect(() => dispatch(saveMissedPosts(now)), [dispatch, now]);
  useOnForeground(() => {
    const postId = dispatch(dequeuePublishPrompt());
    if (postId) navigation.navigate('PublishPrompt', { postId });
  });
}
