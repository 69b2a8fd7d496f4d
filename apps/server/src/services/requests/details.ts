import { addressPart, type NewAddress, type NewRequest } from '@moving-quotes/core';
import type { Move } from '../../db/schema';
import { refuse } from '../../errors';
import { districtOfAddress, measureDistance } from '../../geo';
import type { Context } from '../context';
import type { RequestRecord } from './state';

/** The columns that hold what the customer entered, and what follows from it. */
export type RequestDetails = Pick<
  RequestRecord,
  | 'moveType'
  | 'moveDate'
  | 'originRegion'
  | 'destinationRegion'
  | 'move'
  | 'streets'
  | 'distanceKm'
  | 'approx'
  | 'distanceRangeKm'
  | 'crossesSea'
>;

function locate(address: NewAddress, field: string): { region: string; listed: Move['origin'] } {
  const { code, name, nameEn } = districtOfAddress(address) ?? refuse('outside_korea', field);
  return {
    region: code,
    listed: { ...addressPart(address, 'public'), regionName: name, regionNameEn: nameEn },
  };
}

/** Call it before the transaction, so that a slow router holds no lock. */
export async function detailsOf(
  { settings }: Context,
  request: NewRequest,
): Promise<RequestDetails> {
  const { moveType, moveDate, origin, destination, ...rest } = request;
  const [from, to] = [locate(origin, 'origin'), locate(destination, 'destination')];
  return {
    ...(await measureDistance(origin, destination, settings.OSRM_URL)),
    moveType,
    moveDate,
    originRegion: from.region,
    destinationRegion: to.region,
    move: { ...rest, origin: from.listed, destination: to.listed },
    streets: {
      origin: addressPart(origin, 'private'),
      destination: addressPart(destination, 'private'),
    },
  };
}
