export { measureDistance } from './distance';
export { findRegion, regions } from './districts';
export { outlinesAround } from './outlines';
export { districtAt, placeAt, searchPlaces } from './places';
