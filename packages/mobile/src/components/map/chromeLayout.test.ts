import { getBannerPlacements, getControlsLayout } from './chromeLayout';

const buildSizes = (heights: number[]) =>
  heights.map(height => ({ height, fullWidthHeight: height }));

describe('getBannerPlacements', () => {
  test('banners above SOS have the full width', () => {
    expect(getBannerPlacements(buildSizes([52, 52]), 180)).toEqual([
      'fullWidth',
      'fullWidth',
    ]);
  });

  test('a banner that reaches SOS is placed beside it', () => {
    expect(getBannerPlacements(buildSizes([52, 52]), 179)).toEqual([
      'fullWidth',
      'besideSos',
    ]);
  });

  test('a banner that the sheet would cut off is hidden', () => {
    expect(getBannerPlacements(buildSizes([52, 52]), 103)).toEqual([
      'besideSos',
      'hidden',
    ]);
  });

  test('a banner that grew beside SOS widens once its full width fits', () => {
    const sizes = [{ height: 175, fullWidthHeight: 70 }];

    expect(getBannerPlacements(sizes, 240)).toEqual(['fullWidth']);
  });

  test('the first banner with content is never hidden', () => {
    expect(getBannerPlacements(buildSizes([0, 120]), 77)[1]).toBe('besideSos');
  });
});

test.each([
  [228, 'column'],
  [227, 'row'],
  [76, 'row'],
  [75, 'hidden'],
])('with %d points of map, the buttons’ layout is %s', (height, expected) => {
  expect(getControlsLayout(height)).toBe(expected);
});
