import type { Outline, Place } from '@moving-quotes/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '@/i18n';

import { PinMap } from './PinMap';

let mockHasKey = false;
jest.mock('@/config/settings', () => ({
  get hasGoogleMapsKey() {
    return mockHasKey;
  },
}));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="street-map" {...props} />,
    Marker: (props: object) => <View testID="marker" {...props} />,
  };
});

const pin: Place = {
  label: '서울특별시 강남구',
  lat: 37.5,
  lon: 127.05,
  region: '11680',
  regionName: '서울 강남구',
  regionNameEn: 'Gangnam-gu, Seoul',
};
const square: Outline = {
  code: pin.region,
  name: '강남구',
  nameEn: 'Gangnam-gu',
  center: pin,
  rings: [
    [
      [127, 37.45],
      [127.1, 37.45],
      [127.1, 37.55],
      [127, 37.55],
      [127, 37.45],
    ],
  ],
};

async function showMap(system: 'ios' | 'android', hasKey: boolean) {
  jest.replaceProperty(Platform, 'OS', system);
  mockHasKey = hasKey;
  const onMove = jest.fn();
  render(<PinMap pin={pin} outlines={[square]} onMove={onMove} />);
  return { map: await screen.findByLabelText(`Map with a pin at ${pin.label}`), onMove };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', false],
  ['android', true],
] as const)('shows the street map on %s (Google key: %s)', async (system, hasKey) => {
  const { onMove } = await showMap(system, hasKey);

  fireEvent.press(screen.getByTestId('street-map'), {
    nativeEvent: { coordinate: { latitude: 37.51, longitude: 127.02 } },
  });

  expect(screen.getByTestId('marker').props.coordinate).toEqual({
    latitude: 37.5,
    longitude: 127.05,
  });
  expect(onMove).toHaveBeenCalledWith({ lat: 37.51, lon: 127.02 });
});

it('draws outlines on Android without a key, where the street map would crash', async () => {
  const { map, onMove } = await showMap('android', false);

  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 300, height: 200 } } });
  // The square fills nine tenths of the height, so this is the middle of its northern edge.
  fireEvent(map, 'responderRelease', { nativeEvent: { locationX: 150, locationY: 10 } });

  expect(screen.queryByTestId('street-map')).toBeNull();
  expect(onMove).toHaveBeenCalledWith({
    lat: expect.closeTo(37.55, 6),
    lon: expect.closeTo(127.05, 6),
  });
});
