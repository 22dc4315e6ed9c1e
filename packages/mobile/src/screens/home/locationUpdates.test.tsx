import { act } from '@testing-library/react-native';
import {
  getOffsetPoint as at,
  ROUTE_START,
} from '../../../dev/fakes/server/placeRoutes';
import {
  openPreview,
  renderAtStart,
  startNavigation,
} from '../../../dev/testing/directions';
import { driveThrough } from '../../../dev/testing/driving';
import { setFontScale } from '../../../dev/testing/fontScale';
import * as sosButton from '../../components/controls/SosButton';
import * as sheetPanel from '../../components/map/SheetPanel';
import * as appText from '../../components/text/AppText';

const renderSheet = jest.spyOn(sheetPanel, 'SheetPanel');
const renderSos = jest.spyOn(sosButton, 'SosButton');
const renderText = jest.spyOn(appText, 'AppText');

/** Returns what one more fix renders, once a drive is under way. */
async function recordRendersOfFix({ device }) {
  await act(() => driveThrough(device, [ROUTE_START, at(0, 50)]));
  const mapRenderCount = device.map.renderCount;
  jest.clearAllMocks();

  await act(() => driveThrough(device, [at(0, 60), at(0, 61)]));

  return {
    hasMapRendered: device.map.renderCount > mapRenderCount,
    sheetRenderCount: renderSheet.mock.calls.length,
    sosRenderCount: renderSos.mock.calls.length,
    texts: renderText.mock.calls.map(([{ children }]) =>
      [children].flat().join('')
    ),
  };
}

const ONLY_MAP = {
  hasMapRendered: true,
  sheetRenderCount: 0,
  sosRenderCount: 0,
};

beforeEach(() => setFontScale(1));

test('under the menu, a fix re-renders only the map', async () => {
  const app = await renderAtStart();

  expect(await recordRendersOfFix(app)).toEqual({ ...ONLY_MAP, texts: [] });
});

test('under a route preview, a fix re-renders only the map', async () => {
  const app = await renderAtStart();
  await openPreview(app);

  expect(await recordRendersOfFix(app)).toEqual({ ...ONLY_MAP, texts: [] });
});

test('in navigation, a fix re-renders only the map and the readouts', async () => {
  const app = await startNavigation();
  const maneuverTexts = ['540 m', 'Avenue d’Ostende', 'Then', 'Larvotto Beach'];
  const summaryTexts = ['5 min', expect.stringMatching(/^940 m · /)];
  const mapLabel = 'Rue Grimaldi';

  expect(await recordRendersOfFix(app)).toEqual({
    ...ONLY_MAP,
    texts: [...maneuverTexts, ...summaryTexts, mapLabel],
  });
});
