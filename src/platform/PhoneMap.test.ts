import type { RenderResult } from '@testing-library/react-native';

import { Phone } from '../../test/native/phone';
import type { MapOverlay, MapSurfaceProps } from '../services/mapSurface';

function overlay(id: string): MapOverlay {
  return {
    id,
    data: {
      type: 'LineString',
      coordinates: [
        [13.4, 52.5],
        [13.41, 52.51],
      ],
    },
    layers: [{ id: `${id}-line`, source: id, type: 'line', paint: { 'line-width': 4 } }],
  };
}

const [ROUTE, TRAIL, TAIL] = [overlay('route'), overlay('trail'), overlay('tail')];

function showMap() {
  const phone = new Phone(() => jest.requireActual('./PhoneMap').PhoneMap);
  const PhoneMap = phone.open();
  const { createElement } = jest.requireActual('react');
  const { render, fireEvent } = jest.requireActual('@testing-library/react-native/pure');
  const props: MapSurfaceProps = {
    mapStyle: { version: 8, sources: {}, layers: [] },
    overlays: [ROUTE, TAIL],
    pins: [{ id: 'rider', at: [13.41, 52.51], view: createElement('View', { testID: 'rider' }) }],
    camera: { bounds: [13.4, 52.5, 13.41, 52.51], padding: 24 },
    onPan: jest.fn(),
  };
  const view: RenderResult = render(createElement(PhoneMap, props));
  fireEvent(view.root, 'layout');
  phone.app?.onDeath(view.unmount);
  return {
    phone,
    props,
    view,
    update: (change: Partial<MapSurfaceProps>) => view.rerender(createElement(PhoneMap, { ...props, ...change })),
    native: (name: string) => view.root.findAll(({ type }) => typeof type === 'string' && type.endsWith(name)),
  };
}

it('hands the native map its style, lines, pins and camera, with no controls of its own', () => {
  const { native, props, view } = showMap();
  expect(native('MapView')[0]?.props).toMatchObject({
    mapStyle: JSON.stringify(props.mapStyle),
    attribution: false,
    logo: false,
    compass: false,
    touchRotate: false,
    touchPitch: false,
  });
  expect(native('GeoJSONSource').map((source) => JSON.parse(source.props.data))).toEqual([ROUTE.data, TAIL.data]);
  expect(native('Layer').map((layer) => layer.props)).toMatchObject([
    { id: 'route-line', source: 'route', layerType: 'line' },
    { id: 'tail-line', source: 'tail', layerType: 'line' },
  ]);
  expect(native('Camera')[0]?.props.initialViewState).toEqual({
    bounds: [13.4, 52.5, 13.41, 52.51],
    padding: { top: 24, right: 24, bottom: 24, left: 24 },
  });
  expect(view.getByTestId('rider')).toBeTruthy();
});

it('glides whenever the camera is a new object, even an equal one', () => {
  const { phone, update } = showMap();
  update({ pins: [] });
  expect(phone.mapLibre.setStop).not.toHaveBeenCalled();
  update({ camera: { center: [13.4, 52.5], zoom: 16 } });
  update({ camera: { center: [13.4, 52.5], zoom: 16 } });
  const glide = [expect.anything(), expect.objectContaining({ center: [13.4, 52.5], zoom: 16, easing: 'ease' })];
  expect(phone.mapLibre.setStop.mock.calls).toEqual([glide, glide]);
});

it('adds afresh only the overlays above a new one', () => {
  const { native, update } = showMap();
  const before = native('GeoJSONSource');
  update({ overlays: [ROUTE, TRAIL, TAIL] });
  expect(native('GeoJSONSource').map((source) => before.includes(source))).toEqual([true, false, false]);
});

it('reports the moves of the rider, and not its own', () => {
  const { native, props } = showMap();
  for (const userInteraction of [false, true])
    native('MapView')[0]?.props.onRegionWillChange({ nativeEvent: { userInteraction } });
  expect(props.onPan).toHaveBeenCalledTimes(1);
});

it('keeps quiet about missing tiles, but not about other errors', () => {
  const { phone } = showMap();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  for (const message of ['Failed to load tile 14/8801/5373=>14 for source openmaptiles', 'Layer already exists']) {
    phone.mapLibre.log?.({ level: 'error', tag: 'Mbgl', message });
  }
  expect(logged.mock.calls).toEqual([[expect.stringContaining('Layer already exists')]]);
  logged.mockRestore();
});
