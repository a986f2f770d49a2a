import { getCachedTagList } from '../api/tagList';
import { getCachedTrends } from '../api/trends';
import type { WritingContext } from '../domain/writing/writingRequest';
import type { AppThunk } from './createStore';
import { selectPosts } from './postsSlice';
import { selectPreferences } from './preferencesSlice';
import { selectProfile } from './profileSlice';

const RECENT_POST_COUNT = 20;

/** Collects what the writer knows about the user, with a new random seed. */
export function getWritingContext(): AppThunk<Required<WritingContext>> {
  return (_dispatch, getState, { queryClient }) => {
    const { language, niche, voiceSamples, country } = selectProfile(getState());
    const recentPosts = [...selectPosts(getState())]
      .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))
      .slice(0, RECENT_POST_COUNT);
    return {
      language,
      niche,
      voiceSamples,
      seed: Math.floor(Math.random() * 2 ** 31),
      businessDetails: selectPreferences(getState()).businessDetails,
      trends: getCachedTrends(queryClient, country),
      tagList: getCachedTagList(queryClient),
      recentPatternIds: recentPosts.flatMap(post => post.patternIds),
    };
  };
}
