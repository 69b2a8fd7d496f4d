import { parseAddress } from '../../src/geo/address';
import { placesAsTyped } from '../../src/geo/places';

/** What a search gives from the boundary data alone. */
export const searchPlaces = (query: string) => placesAsTyped(parseAddress(query));
