import type { StreetMap as NativeStreetMap } from './StreetMap';

/** A browser has no street map, and nobody could place a pin on a district's outline. */
export const StreetMap: typeof NativeStreetMap = () => null;
