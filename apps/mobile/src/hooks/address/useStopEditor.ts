import type { Outline, Place, Point } from '@moving-quotes/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useRef, useState } from 'react';

import type { Stop } from '@/hooks/wizard/moveDraft';
import type { MoveDraftStore } from '@/hooks/wizard/useMoveDraft';
import { findMe } from '@/services/location';
import { useLazyReverseGeocodeQuery, useListOutlinesQuery } from '@/store';
import { toApiError } from '@/utils/apiError';

import { withFix, withPlace, withTap, type Outcome, type PinNews } from './stopChanges';
import { usePlaceSearch, type PlaceSearch } from './usePlaceSearch';

export type StopEditor = {
  end: 'origin' | 'destination';
  stop: Stop;
  change: (changes: Partial<Stop>) => void;
  search: PlaceSearch;
  outlines?: Outline[];
  news?: PinNews;
  isLocating: boolean;
  choose: (place: Place) => void;
  movePin: (point: Point) => void;
  locate: () => void;
};

/** One end of the move, with the three ways to place it: search, the street map and the device. */
export function useStopEditor(end: StopEditor['end'], { draft, edit }: MoveDraftStore): StopEditor {
  const stop = draft[end];
  const { place } = stop;
  const [reverseGeocode] = useLazyReverseGeocodeQuery();
  const outlines = useListOutlinesQuery(place ? { query: { region: place.region } } : skipToken);
  const [news, setNews] = useState<PinNews>();
  const [isLocating, setLocating] = useState(false);
  // A slow answer must not undo what the customer has done since.
  const attempts = useRef(0);

  /** Works from the stop as it is now, which may have been typed into during a lookup. */
  function apply(step: (current: Stop) => Outcome): void {
    edit((current) => {
      const outcome = step(current[end]);
      setNews(outcome.news);
      return { [end]: outcome.stop };
    });
  }

  async function lookUp({ lat, lon }: Point, attempt: number): Promise<Place | undefined> {
    const { data, error } = await reverseGeocode({ query: { lat: `${lat}`, lon: `${lon}` } });
    if (attempt !== attempts.current) return undefined;
    if (!error) return data;
    setNews({ kind: 'failed', code: toApiError(error).code });
    return undefined;
  }

  async function movePin(point: Point): Promise<void> {
    const here = await lookUp(point, ++attempts.current);
    if (here) apply((current) => withTap(current, point, here));
  }

  async function locate(): Promise<void> {
    const attempt = ++attempts.current;
    const fix = await findMe();
    if (attempt !== attempts.current) return;
    if (typeof fix === 'string') return setNews({ kind: fix });
    const here = await lookUp(fix, attempt);
    if (here) apply((current) => withFix(current, fix, here));
  }

  return {
    end,
    stop,
    change: (changes) => edit((current) => ({ [end]: { ...current[end], ...changes } })),
    search: usePlaceSearch(stop.search),
    outlines: outlines.currentData?.items,
    news,
    isLocating,
    choose(chosen): void {
      attempts.current += 1;
      apply((current) => ({ stop: withPlace(current, chosen) }));
    },
    movePin: (point) => void movePin(point),
    locate(): void {
      setLocating(true);
      void locate().finally(() => setLocating(false));
    },
  };
}
