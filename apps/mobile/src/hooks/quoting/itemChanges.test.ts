import { itemChanges } from './itemChanges';

test('a new size is told beside what was added and removed, and the rest is left out', () => {
  const sofa = { catalogId: 'sofa', qty: 1 } as const;
  expect(
    itemChanges(
      [{ catalogId: 'bed', qty: 1, size: 'single' }, { catalogId: 'desk', qty: 1 }, sofa],
      [{ catalogId: 'bed', qty: 1, size: 'king' }, { catalogId: 'box', qty: 5 }, sofa],
    ),
  ).toEqual([
    { catalogId: 'bed', was: 1, now: 1, newSizes: ['king'] },
    { catalogId: 'box', was: 0, now: 5, newSizes: [] },
    { catalogId: 'desk', was: 1, now: 0, newSizes: [] },
  ]);
});
