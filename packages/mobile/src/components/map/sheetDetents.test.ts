import { getSheetDetents, type SheetSize } from './sheetDetents';

const MEASUREMENTS = {
  layoutHeight: 800,
  topInset: 100,
  collapsedHeight: 84,
  contentHeight: 900,
};

function getOpeningHeight(size: SheetSize, contentHeight: number): number {
  const { heights, initialIndex } = getSheetDetents(size, {
    ...MEASUREMENTS,
    contentHeight,
  });
  return heights[initialIndex];
}

test.each<SheetSize>(['content', 'collapsible', 'half', 'full'])(
  'a %s sheet stays below a tall header',
  size => {
    const { heights } = getSheetDetents(size, {
      ...MEASUREMENTS,
      topInset: 500,
    });

    expect(Math.max(...heights)).toBeLessThan(300);
  }
);

test('a collapsible sheet opens to content that is a little over half the screen', () => {
  expect(getOpeningHeight('collapsible', 440)).toBe(440);
});

test('a collapsible sheet with taller content opens to half the screen', () => {
  expect(getOpeningHeight('collapsible', 600)).toBe(384);
});
