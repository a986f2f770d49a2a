import { findDropZone, getAutoScrollVelocity } from './dragGeometry';

const rows = [
  { sectionId: 'monday', index: -1 },
  { sectionId: 'monday', index: 0 },
  { sectionId: 'monday', index: 1 },
  { sectionId: 'tuesday', index: -1, isEmptySection: true },
  { sectionId: 'drafts', index: -1 },
  { sectionId: 'drafts', index: 0 },
].map((row, index) => ({ ...row, top: index * 100, height: 100 }));

const layout = {
  width: 400,
  height: 600,
  stripHeight: 100,
  rows,
  days: [{ sectionId: 'monday' }, { sectionId: 'tuesday' }],
};

test.each([
  ['above the strip', -10, 0, undefined],
  ['on the strip', 50, 0, { sectionId: 'tuesday' }],
  ['on the dragged card', 290, 0, { sectionId: 'monday', index: 0 }],
  ['on the upper half of the next card', 310, 0, { sectionId: 'monday', index: 0 }],
  ['on the lower half of the next card', 390, 0, { sectionId: 'monday', index: 1 }],
  ['on an empty day after scrolling', 250, 200, { sectionId: 'tuesday' }],
  ['below the last row', 590, 200, { sectionId: 'drafts', index: 1 }],
])('finds the drop target %s', (_position, y, scrollOffset, expectedTarget) => {
  expect(findDropZone(layout, rows[1], { x: 300, y }, scrollOffset)?.target).toEqual(
    expectedTarget,
  );
});

test('auto-scrolls only near the edges of the list', () => {
  expect([50, 110, 350, 590].map(y => Math.sign(getAutoScrollVelocity(layout, y)))).toEqual([
    0, -1, 0, 1,
  ]);
});
