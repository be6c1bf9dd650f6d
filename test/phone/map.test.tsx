import { fireEvent, render, screen } from '@testing-library/react-native';
import { Component } from 'react';
import { View } from 'react-native';
import type MapView from 'react-native-maps';
import type { MapPolylineProps, MapViewProps } from 'react-native-maps';

import type { MapCanvasProps } from '@/services/map';
import { createMapCanvas } from '@/services/phone/map/MapCanvas';
import { createMapLine } from '@/services/phone/map/MapOverlays';

const MUNICH = { lat: 48, lon: 11 };
const FIJI_TRACK = [
  { lat: -17, lon: 179 },
  { lat: -16, lon: -179 },
];
const REGION = {
  latitude: 0,
  longitude: 0,
  latitudeDelta: 2,
  longitudeDelta: 2,
};

const fitToCoordinates = jest.fn<
  void,
  Parameters<MapView['fitToCoordinates']>
>();
beforeEach(() => fitToCoordinates.mockClear());

class MapViewStandIn extends Component<MapViewProps> {
  fitToCoordinates = fitToCoordinates;
  render() {
    return <View {...this.props} />;
  }
}

const MapCanvas = createMapCanvas(MapViewStandIn as unknown as typeof MapView);

function createCanvas(props: Partial<MapCanvasProps> = {}) {
  return (
    <MapCanvas
      accessibilityLabel="Map"
      layer="standard"
      camera={{ key: 'first', points: [MUNICH] }}
      insets={{ top: 0, bottom: 100 }}
      {...props}
    />
  );
}

function fireMapEvent(name: string, ...args: unknown[]) {
  fireEvent(screen.getByLabelText('Map'), name, ...args);
}

function fireLayout() {
  fireMapEvent('layout', {
    nativeEvent: { layout: { width: 390, height: 800 } },
  });
}

function renderReadyCanvas(props?: Partial<MapCanvasProps>) {
  render(createCanvas(props));
  fireMapEvent('mapReady');
  fireLayout();
}

describe('the camera', () => {
  test('waits for layout', () => {
    render(createCanvas());
    fireMapEvent('mapReady');
    expect(fitToCoordinates).not.toHaveBeenCalled();

    fireLayout();
    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test('waits for the map to be ready', () => {
    render(createCanvas());
    fireLayout();

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  test('stays still with no points', () => {
    renderReadyCanvas({ camera: { key: 'empty', points: [] } });

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  test('fits a track across longitude 180 the short way', () => {
    renderReadyCanvas({ camera: { key: 'fiji', points: FIJI_TRACK } });

    expect(fitToCoordinates.mock.calls[0]?.[0]).toMatchObject([
      { longitude: 179 },
      { longitude: 180 },
      { longitude: -179 },
    ]);
  });

  test('moves for a new key, not for new points', () => {
    renderReadyCanvas();
    screen.rerender(
      createCanvas({ camera: { key: 'first', points: FIJI_TRACK } }),
    );
    expect(fitToCoordinates).toHaveBeenCalledTimes(1);

    screen.rerender(
      createCanvas({ camera: { key: 'second', points: FIJI_TRACK } }),
    );
    expect(fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  test('fits again when the insets change', () => {
    renderReadyCanvas();
    screen.rerender(createCanvas({ insets: { top: 0, bottom: 400 } }));

    expect(fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  test("keeps the owner's pan when the insets change", () => {
    renderReadyCanvas();
    fireMapEvent('regionChangeComplete', REGION, { isGesture: true });
    screen.rerender(createCanvas({ insets: { top: 0, bottom: 400 } }));

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['Android', -356],
  ['iOS', 4],
])("reports %s's region across longitude 180", (_platform, longitudeDelta) => {
  const onViewportChange = jest.fn();
  renderReadyCanvas({ onViewportChange });
  fireMapEvent(
    'regionChangeComplete',
    { ...REGION, longitude: 179, longitudeDelta },
    {},
  );

  expect(onViewportChange).toHaveBeenCalledWith({
    north: 1,
    south: -1,
    west: 177,
    east: -179,
  });
});

test('reports the position of a long press', () => {
  const onLongPress = jest.fn();
  renderReadyCanvas({ onLongPress });
  fireMapEvent('longPress', {
    nativeEvent: { coordinate: { latitude: 48, longitude: 11 } },
  });

  expect(onLongPress).toHaveBeenCalledWith(MUNICH);
});

test('does not report a press on a marker as a press on the map', () => {
  const onPress = jest.fn();
  renderReadyCanvas({ onPress });
  fireMapEvent('press', {
    nativeEvent: { action: 'marker-press', coordinate: REGION },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  { name: 'no points', points: [], expectedCount: 0 },
  {
    name: 'a track across longitude 180',
    points: FIJI_TRACK,
    expectedCount: 2,
  },
])('draws $expectedCount polylines for $name', ({ points, expectedCount }) => {
  const MapLine = createMapLine(({ testID }: MapPolylineProps) => (
    <View testID={testID} />
  ));
  render(
    <View>
      <MapLine
        points={points}
        color="blue"
        width={4}
        zIndex={1}
        testID="line"
      />
    </View>,
  );

  expect(screen.queryAllByTestId('line')).toHaveLength(expectedCount);
});
