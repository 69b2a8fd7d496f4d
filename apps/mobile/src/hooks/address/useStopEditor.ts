import type { Outline, Place, Point } from '@moving-quotes/core';
import { useRef, useState } from 'react';

import { findMe, type LocationFailure } from '@/services/location';
import { useLazyReverseGeocodeQuery, useListOutlinesQuery } from '@/store';
import { toApiError, type ErrorCode } from '@/utils/apiError';
import type { Stop } from '@/hooks/wizard/moveDraft';

import type { MoveDraftStore } from '../wizard/useMoveDraft';
import { usePlaceSearch, type PlaceSearch } from './usePlaceSearch';

/** What the customer should know about the last attempt to place the pin. */
export type PinNews =
  | { kind: LocationFailure | 'located' }
  | { kind: 'failed'; code: ErrorCode }
  | { kind: 'crossed'; from: Place };

export type StopEditor = {
  end: 'origin' | 'destination';
  stop: Stop;
  change: (changes: Partial<Stop>) => void;
  search: PlaceSearch;
  /** Undefined while they load, and empty if they could not be. */
  outlines?: Outline[];
  news?: PinNews;
  isLocating: boolean;
  choose: (place: Place) => void;
  movePin: (point: Point) => void;
  locate: () => void;
};

/** One end of the move, with the three ways to place it: search, the map and the device. */
export function useStopEditor(end: StopEditor['end'], { draft, edit }: MoveDraftStore): StopEditor {
  const stop = draft[end];
  const { place } = stop;
  const [reverseGeocode] = useLazyReverseGeocodeQuery();
  const outlines = useListOutlinesQuery(
    { query: { region: place?.region ?? '' } },
    { skip: !place },
  );
  const [news, setNews] = useState<PinNews>();
  const [isLocating, setLocating] = useState(false);
  // A slow answer must not undo what the customer has done since.
  const attempts = useRef(0);

  function change(changes: Partial<Stop>): void {
    edit((current) => ({ [end]: { ...current[end], ...changes } }));
  }

  function settle(settled: Place, withNews?: PinNews): void {
    attempts.current += 1;
    change({ place: settled, search: settled.label });
    setNews(withNews);
  }

  async function lookUp({ lat, lon }: Point, attempt: number): Promise<Place | undefined> {
    const { data, error } = await reverseGeocode({ query: { lat: `${lat}`, lon: `${lon}` } });
    if (attempt !== attempts.current) return undefined;
    if (!error) return data;
    setNews({ kind: 'failed', code: toApiError(error).code });
    return undefined;
  }

  async function movePin(point: Point): Promise<void> {
    const found = await lookUp(point, ++attempts.current);
    if (!found || !place) return;
    const crossed = news?.kind === 'crossed' ? news : undefined;
    const named = [place, crossed?.from].find((known) => known?.region === found.region);
    // The typed street holds only within its district.
    if (named) settle({ ...named, ...point }, named === place ? crossed : undefined);
    else settle(found, crossed ?? { kind: 'crossed', from: place });
  }

  async function locate(): Promise<void> {
    const attempt = ++attempts.current;
    const point = await findMe();
    if (attempt !== attempts.current) return;
    if (typeof point === 'string') return setNews({ kind: point });
    const found = await lookUp(point, attempt);
    if (found) settle(found, { kind: 'located' });
  }

  return {
    end,
    stop,
    change,
    search: usePlaceSearch(stop.search),
    outlines: outlines.currentData?.items ?? (outlines.isError ? [] : undefined),
    news,
    isLocating,
    // A search knows only the district's middle, so a pin already in that district is better.
    choose: (chosen) =>
      settle(place?.region === chosen.region ? { ...place, label: chosen.label } : chosen),
    movePin: (point) => void movePin(point),
    locate(): void {
      setLocating(true);
      void locate().finally(() => setLocating(false));
    },
  };
}
