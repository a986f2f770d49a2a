import {
  createEntityAdapter,
  createSlice,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { ReelProject } from '../domain/reels/reelProject';
import type { RootState } from './rootReducer';

const MAX_UNDO_COUNT = 50;

/** Earlier versions of the project that was edited last. It is not persisted. */
interface UndoHistory {
  projectId: string;
  versions: ReelProject[];
  lastMergeKey?: string;
}

interface ReelsState extends EntityState<ReelProject, string> {
  undoHistory?: UndoHistory;
}

interface ReelEdit {
  project: ReelProject;
  /** Consecutive edits with the same key, such as the steps of a slider, are undone together. */
  mergeKey?: string;
}

export const reelsAdapter = createEntityAdapter<ReelProject>({
  sortComparer: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
});

const initialState: ReelsState = reelsAdapter.getInitialState();

export const reelsSlice = createSlice({
  name: 'reels',
  initialState,
  reducers: {
    reelSaved: reelsAdapter.setOne,
    reelUpdated: reelsAdapter.updateOne,
    reelDeleted: reelsAdapter.removeOne,

    reelEdited(state, { payload: { project, mergeKey } }: PayloadAction<ReelEdit>) {
      const previousVersion = state.entities[project.id];
      if (!previousVersion) return;
      const history: UndoHistory =
        state.undoHistory?.projectId === project.id
          ? state.undoHistory
          : { projectId: project.id, versions: [] };
      if (mergeKey === undefined || mergeKey !== history.lastMergeKey) {
        history.versions = [...history.versions, previousVersion].slice(-MAX_UNDO_COUNT);
      }
      history.lastMergeKey = mergeKey;
      state.undoHistory = history;
      state.entities[project.id] = { ...project, status: 'editing' };
    },

    reelEditUndone({ entities, undoHistory }) {
      const version = undoHistory?.versions.pop();
      const project = version && entities[version.id];
      if (!undoHistory || !project) return;
      undoHistory.lastMergeKey = undefined;
      entities[project.id] = { ...version, exportedPath: project.exportedPath, status: 'editing' };
    },
  },
});

export const { reelSaved, reelUpdated, reelDeleted, reelEdited, reelEditUndone } =
  reelsSlice.actions;

/** Newest first. */
export const selectReels = reelsAdapter.getSelectors((state: RootState) => state.reels).selectAll;

export function selectReel(state: RootState, projectId: string): ReelProject | undefined {
  return state.reels.entities[projectId];
}

export function selectCanUndoReelEdit({ reels }: RootState, projectId: string): boolean {
  return reels.undoHistory?.projectId === projectId && reels.undoHistory.versions.length > 0;
}
