import type { Place } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';

function adviceOn(places: Place[]): 'nothingFound' | 'whichDistrict' | 'unconfirmed' | undefined {
  const [first, second] = places;
  if (!first) return 'nothingFound';
  if (first.kind !== 'typed') return undefined;
  return second?.kind === 'typed' ? 'whichDistrict' : 'unconfirmed';
}

/** Says so when the search could not confirm an address. */
export function SearchAdvice({ places }: { places: Place[] }): ReactElement | null {
  const { t } = useTranslation();
  const advice = adviceOn(places);
  if (!advice) return null;
  return (
    <Notice
      tone={advice === 'whichDistrict' ? 'warning' : 'neutral'}
      title={t(`address.advice.${advice}.title`)}
      message={t(`address.advice.${advice}.detail`)}
    />
  );
}
