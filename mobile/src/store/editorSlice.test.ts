import { editorSlice, revisionPushed } from './editorSlice';

function countUndoSteps(keystrokes) {
  const actions = keystrokes.map(keystroke =>
    revisionPushed({ postId: 'post', revision: {}, keystroke }),
  );
  return actions.reduce(editorSlice.reducer, {}).post.undoStack.length;
}

const typeHook = timeMs => ({ field: 'hook', timeMs });

test('continuous typing is one undo step', () => {
  expect(countUndoSteps([0, 1000, 2000].map(typeHook))).toBe(1);
});

test('a pause starts a new undo step', () => {
  expect(countUndoSteps([0, 2000].map(typeHook))).toBe(2);
});

test('another field starts a new undo step', () => {
  expect(countUndoSteps([typeHook(0), { field: 'cta', timeMs: 1 }])).toBe(2);
});
