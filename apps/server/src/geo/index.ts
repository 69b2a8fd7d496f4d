export { measureDistance } from './distance';
export { findRegion, regions } from './districts';
export { outlinesAround } from './outlines';
export { districtOfAddress } from './places';
export { searchRegions } from './region-search';
export { isDistrictCenter } from './shapes';
