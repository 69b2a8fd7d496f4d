import type { Place } from '@moving-quotes/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '@/i18n';

import { StreetMap } from './StreetMap';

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

const place: Place = {
  label: '서울특별시 강남구 테헤란로 152',
  lat: 37.5,
  lon: 127.05,
  region: '11680',
  regionName: '서울 강남구',
  regionNameEn: 'Gangnam-gu, Seoul',
};

function showMap(system: 'ios' | 'android', hasKey: boolean, atDistrictCenter = false) {
  jest.replaceProperty(Platform, 'OS', system);
  mockHasKey = hasKey;
  const onPin = jest.fn();
  render(<StreetMap place={{ ...place, atDistrictCenter }} onPin={onPin} />);
  return onPin;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', false],
  ['android', true],
] as const)('shows the street map on %s (Google key: %s)', async (system, hasKey) => {
  const onPin = showMap(system, hasKey);

  fireEvent.press(await screen.findByTestId('street-map'), {
    nativeEvent: { coordinate: { latitude: 37.51, longitude: 127.02 } },
  });

  expect(screen.getByTestId('marker').props.coordinate).toEqual({
    latitude: 37.5,
    longitude: 127.05,
  });
  expect(onPin).toHaveBeenCalledWith({ lat: 37.51, lon: 127.02 });
});

it('shows no pin at the centre of a district, and asks for one', async () => {
  showMap('ios', false, true);
  expect(await screen.findByText(/^Tap your building/)).toBeTruthy();
  expect(screen.queryByTestId('marker')).toBeNull();
});

it('shows nothing on Android without a key, where the map would crash', () => {
  showMap('android', false);
  expect(screen.toJSON()).toBeNull();
});
