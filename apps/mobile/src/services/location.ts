import type { Point } from '@moving-quotes/core';
import * as Location from 'expo-location';

const TIMEOUT_MS = 10_000;
/** A phone that shares only an approximate place, or a browser without GPS, is off by far more. */
const PRECISE_METRES = 100;
/** expo-location hands these to a browser, and otherwise asks it for a position of any age. */
const FRESH = { accuracy: Location.Accuracy.High, maximumAge: 0 };

export type Fix = Point & { isPrecise: boolean };
export type LocationFailure = 'refused' | 'unknown';

/** The device's own call has no timeout and can hang, so this gives up on it. */
function currentPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, TIMEOUT_MS);
    void Location.getCurrentPositionAsync(FRESH)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** The customer may read the permission prompt for as long as they like. */
export async function findMe(): Promise<Fix | LocationFailure> {
  try {
    // A browser that was allowed but found no position says so in `status`, not in `granted`.
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.GRANTED) return 'refused';
    const { latitude, longitude, accuracy } = (await currentPosition()).coords;
    return { lat: latitude, lon: longitude, isPrecise: (accuracy ?? 0) <= PRECISE_METRES };
  } catch {
    return 'unknown';
  }
}
