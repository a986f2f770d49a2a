import { diffReminders } from '../domain/planning/reminders';
import type { Post } from '../domain/posts/post';
import type { AppThunk } from './createStore';
import { remindersReconciled, type ReminderProblem } from './planSlice';
import { selectPosts } from './postsSlice';
import { selectPreferences } from './preferencesSlice';

type TextFormatter = (post: Post) => string;

function reconcileReminders(formatText: TextFormatter): AppThunk<Promise<ReminderProblem | null>> {
  return async (_dispatch, getState, { services: { reminders } }) => {
    const [permission, pendingReminders, canScheduleExactly] = await Promise.all([
      reminders.permission(),
      reminders.listPending(),
      reminders.canScheduleExactly(),
    ]);
    const { areRemindersEnabled, reminderLeadMinutes } = selectPreferences(getState());
    const { staleIds, missingReminders } = diffReminders(pendingReminders, {
      posts: areRemindersEnabled && permission === 'granted' ? selectPosts(getState()) : [],
      leadMinutes: reminderLeadMinutes,
      now: new Date(),
      formatText,
    });
    for (const id of staleIds) await reminders.cancel(id);
    const results = await Promise.allSettled(
      missingReminders.map(({ postId, at, text }) => reminders.schedule(postId, at, text)),
    );

    if (permission !== 'granted') return permission;
    if (results.some(result => result.status === 'rejected')) return 'failed';
    return canScheduleExactly ? null : 'inexact';
  };
}

/** Returns a thunk creator whose runs never overlap. A waiting run yields to a newer one. */
export function createReminderReconciler(): (formatText: TextFormatter) => AppThunk<Promise<void>> {
  let latestRun = Promise.resolve();
  return formatText =>
    (dispatch, _getState, { tasks }) => {
      const previousRun = latestRun;
      const run: Promise<void> = tasks.runTask(async signal => {
        await previousRun;
        if (signal.aborted || run !== latestRun) return;
        const problem = await dispatch(reconcileReminders(formatText)).catch(
          () => 'failed' as const,
        );
        dispatch(remindersReconciled(problem));
      });
      latestRun = run;
      return run;
    };
}
