import type { Point } from '@moving-quotes/core';
import * as Location from 'expo-location';

const TIMEOUT_MS = 10_000;

export type LocationFailure = 'refused' | 'unknown';

async function askDevice(): Promise<Point | 'refused'> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return 'refused';
  const { coords } = await Location.getCurrentPositionAsync();
  return { lat: coords.latitude, lon: coords.longitude };
}

/** The device's own call has no timeout and can hang, so this gives up on it. */
export function findMe(): Promise<Point | LocationFailure> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve('unknown'), TIMEOUT_MS);
    void askDevice()
      .then(resolve, () => resolve('unknown'))
      .finally(() => clearTimeout(timer));
  });
}
