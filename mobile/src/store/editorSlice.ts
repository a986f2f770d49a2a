import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Post, PostContent, PostTextField } from '../domain/posts/post';
import type { WrittenPost } from '../domain/writing/writingRequest';
import type { RootState } from './rootReducer';

const MAX_UNDO_STEPS = 100;

/** Keystrokes in one field form one undo step until the user pauses for this long. */
const TYPING_PAUSE_MS = 1500;

export type PostRevision = PostContent &
  Pick<Post, 'userHashtags' | 'alternativeHooks' | 'patternIds'>;

type Omissions = Pick<WrittenPost, 'omittedFacts' | 'omittedHashtags'>;

interface Keystroke {
  field: PostTextField;
  timeMs: number;
}

interface EditorSession {
  undoStack: PostRevision[];
  lastKeystroke?: Keystroke;
  /** What the writer left out of the user's text. */
  omissions?: Omissions;
  /** Typed text that is not a chip yet. */
  hashtagInput: string;
}

type SessionsByPostId = Partial<Record<string, EditorSession>>;
type SessionAction<Payload = unknown> = PayloadAction<{ postId: string } & Payload>;

function ensureSession(sessions: SessionsByPostId, postId: string): EditorSession {
  return (sessions[postId] ??= { undoStack: [], hashtagInput: '' });
}

function isContinuedTyping(previous?: Keystroke, current?: Keystroke): boolean {
  if (!previous || !current) return false;
  return previous.field === current.field && current.timeMs - previous.timeMs < TYPING_PAUSE_MS;
}

/** The transient state of each open editor. The text itself is in the posts slice. */
export const editorSlice = createSlice({
  name: 'editor',
  initialState: (): SessionsByPostId => ({}),
  reducers: {
    revisionPushed(
      sessions,
      { payload }: SessionAction<{ revision: PostRevision; keystroke?: Keystroke }>,
    ) {
      const session = ensureSession(sessions, payload.postId);
      if (!isContinuedTyping(session.lastKeystroke, payload.keystroke)) {
        session.undoStack = [...session.undoStack, payload.revision].slice(-MAX_UNDO_STEPS);
      }
      session.lastKeystroke = payload.keystroke;
    },
    revisionPopped(sessions, { payload }: SessionAction) {
      const session = ensureSession(sessions, payload.postId);
      session.undoStack.pop();
      session.lastKeystroke = undefined;
    },
    omissionsChanged(sessions, { payload }: SessionAction<{ omissions?: Omissions }>) {
      ensureSession(sessions, payload.postId).omissions = payload.omissions;
    },
    hashtagInputChanged(sessions, { payload }: SessionAction<{ text: string }>) {
      ensureSession(sessions, payload.postId).hashtagInput = payload.text;
    },
    sessionClosed(sessions, { payload }: SessionAction) {
      sessions[payload.postId] = undefined;
    },
  },
});

export const {
  revisionPushed,
  revisionPopped,
  omissionsChanged,
  hashtagInputChanged,
  sessionClosed,
} = editorSlice.actions;

export function selectEditorSession(state: RootState, postId: string): EditorSession | undefined {
  return state.editor[postId];
}
