import '@rnmapbox/maps/setup-jest';
import {
  Camera,
  LineLayer,
  MapView,
  setAccessToken,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';
import type { MapOverlay, MapViewProps } from '../../services/device/map';
import { FIRST_LABEL_LAYER_ID } from '../../theme/mapStyle';
import { createMapView } from './createMapView';

// Both native modules define this event; the library's Jest setup omits it.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'camerachanged';

const PIN = {
  type: 'Feature',
  properties: { id: 'hazard-1' },
  geometry: { type: 'Point', coordinates: [7.42, 43.73] },
};

const OVERLAY: MapOverlay = {
  id: 'hazards',
  level: 'pins',
  data: { type: 'FeatureCollection', features: [] },
  cluster: { radius: 50, maxZoom: 14 },
  layers: [
    {
      id: 'count',
      type: 'symbol',
      layout: { 'text-font': ['Inter-Bold'] },
      paint: { 'text-halo-width': 1 },
    },
  ],
};

function createMapState(isGestureActive = false) {
  return {
    properties: {
      center: [7.42, 43.73],
      bounds: { ne: [7.44, 43.75], sw: [7.4, 43.71] },
      zoom: 14,
      heading: 0,
      pitch: 0,
    },
    gestures: { isGestureActive },
  };
}

async function renderMap(
  overrides: Partial<MapViewProps> = {},
  accessToken: string | null = 'pk.test'
) {
  const props = {
    ref: null,
    colorScheme: 'light' as const,
    initialCamera: { center: { lat: 43.73, lng: 7.42 }, zoom: 14 },
    overlays: [],
    markers: [],
    contentInset: { top: 47, bottom: 300 },
    showsTraffic: false,
    onReady: jest.fn(),
    onViewportChange: jest.fn(),
    onGesture: jest.fn(),
    onLongPress: jest.fn(),
    onTrafficAvailabilityChange: jest.fn(),
    ...overrides,
  };
  jest.mocked(setAccessToken).mockResolvedValue(accessToken);
  const NativeMapView = createMapView(accessToken);
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  render(
    <SafeAreaFrameContext value={frame}>
      <NativeMapView {...props} />
    </SafeAreaFrameContext>
  );
  await act(async () => undefined);
  // Mapbox mounts its children after the first layout.
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: frame },
  });
  return props;
}

async function emitMapEvent(name: string, payload: object) {
  await act(async () => screen.UNSAFE_getByType(MapView).props[name](payload));
}

afterEach(() => jest.restoreAllMocks());

test('without a token, a placeholder replaces Mapbox', async () => {
  await renderMap({}, null);

  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

test("the style names only fonts on Mapbox's server", async () => {
  await renderMap();

  const { styleJSON } = screen.UNSAFE_getByType(MapView).props;
  expect(styleJSON).toContain(
    '"text-font":["DIN Pro Medium","Arial Unicode MS Regular"]'
  );
  expect(styleJSON).not.toContain('Inter');
});

test("a layer's layout and paint become one Mapbox style", async () => {
  await renderMap({ overlays: [OVERLAY] });

  expect(screen.UNSAFE_getByType(SymbolLayer).props.style).toEqual({
    textFont: ['DIN Pro Bold', 'Arial Unicode MS Regular'],
    textHaloWidth: 1,
  });
});

test('a ground overlay is drawn below the labels', async () => {
  await renderMap({
    overlays: [
      { ...OVERLAY, level: 'ground', layers: [{ id: 'route', type: 'line' }] },
    ],
  });

  expect(screen.UNSAFE_getByType(LineLayer).props.belowLayerID).toBe(
    FIRST_LABEL_LAYER_ID
  );
});

test('repeated idle events report readiness and an unchanged viewport once', async () => {
  const props = await renderMap();

  await emitMapEvent('onMapIdle', createMapState());
  await emitMapEvent('onMapIdle', createMapState());

  expect(props.onReady).toHaveBeenCalledTimes(1);
  expect(jest.mocked(props.onViewportChange).mock.calls).toEqual([
    [
      {
        center: { lat: 43.73, lng: 7.42 },
        zoom: 14,
        bounds: { west: 7.4, south: 43.71, east: 7.44, north: 43.75 },
      },
    ],
  ]);
});

test('a pan is one gesture, and an animation is none', async () => {
  const props = await renderMap();

  for (const isGestureActive of [false, true, true, false]) {
    await emitMapEvent('onCameraChanged', createMapState(isGestureActive));
  }

  expect(props.onGesture).toHaveBeenCalledTimes(1);
});

test('pressing a pin reports its feature', async () => {
  const onPress = jest.fn();
  await renderMap({ overlays: [{ ...OVERLAY, onPress }] });

  fireEvent(screen.UNSAFE_getByType(ShapeSource), 'press', { features: [PIN] });

  expect(onPress).toHaveBeenCalledWith(PIN);
});

test('pressing a cluster zooms in until it splits', async () => {
  jest
    .spyOn(ShapeSource.prototype, 'getClusterExpansionZoom')
    .mockResolvedValue(15);
  await renderMap({ overlays: [OVERLAY] });
  const setCamera = jest
    .spyOn(screen.UNSAFE_getByType(Camera.type).props.ref.current, 'setCamera')
    .mockImplementation();
  const cluster = { ...PIN, properties: { cluster: true, point_count: 3 } };

  await act(async () =>
    screen.UNSAFE_getByType(ShapeSource).props.onPress({ features: [cluster] })
  );

  expect(setCamera).toHaveBeenCalledWith(
    expect.objectContaining({ centerCoordinate: [7.42, 43.73], zoomLevel: 15 })
  );
});

test.each([
  ['has features', async () => ({ features: [PIN] }), true],
  ['is empty', async () => ({ features: [] }), false],
  [
    'is not loaded',
    () => Promise.reject(new Error('Source is not in style')),
    false,
  ],
])(
  'reports availability when the traffic source %s',
  async (_, querySource, expected) => {
    jest
      .spyOn(MapView.prototype, 'querySourceFeatures')
      .mockImplementation(querySource as never);
    const props = await renderMap({ showsTraffic: true });

    await emitMapEvent('onMapIdle', createMapState());

    expect(props.onTrafficAvailabilityChange).toHaveBeenCalledWith(expected);
  }
);
