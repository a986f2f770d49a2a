import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { Post } from '../domain/posts/post';
import type { RootState } from './rootReducer';

export const postsAdapter = createEntityAdapter<Post>();

/** Holds the active posts and the part of the archive that has been loaded. */
export const postsSlice = createSlice({
  name: 'posts',
  initialState: postsAdapter.getInitialState(),
  reducers: {
    postSaved: postsAdapter.setOne,
    postsSaved: postsAdapter.setMany,
    postDeleted: postsAdapter.removeOne,
    postsLoaded: postsAdapter.addMany,
  },
});

export const { postSaved, postsSaved, postDeleted, postsLoaded } = postsSlice.actions;

const selectors = postsAdapter.getSelectors((state: RootState) => state.posts);

export const selectPosts = selectors.selectAll;

export function selectPost(state: RootState, postId: string): Post | undefined {
  return state.posts.entities[postId];
}
