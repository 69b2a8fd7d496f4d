import * as Location from 'expo-location';

import { findMe } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function answerAfter(call: unknown, seconds: number, answer: object) {
  (call as jest.Mock).mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, seconds * 1000, answer)),
  );
}

async function findWith({ prompt = 0, position = 0, accuracy = 10 }) {
  answerAfter(Location.requestForegroundPermissionsAsync, prompt, { status: 'granted' });
  answerAfter(Location.getCurrentPositionAsync, position, {
    coords: { latitude: 37.5, longitude: 127, accuracy },
  });
  const found = findMe();
  await jest.runAllTimersAsync();
  return found;
}

beforeEach(() => jest.useFakeTimers());

it('waits while the customer reads the prompt for 12 seconds', async () => {
  expect(await findWith({ prompt: 12, position: 9 })).toEqual({
    lat: 37.5,
    lon: 127,
    isPrecise: true,
  });
});

it('gives up on a device that finds nothing in 10 seconds', async () => {
  expect(await findWith({ position: 11 })).toBe('unknown');
});

it('marks an approximate position', async () => {
  expect(await findWith({ accuracy: 3000 })).toMatchObject({ isPrecise: false });
});
