import { lazy, Suspense, type ReactElement } from 'react';

import { LoadingCards } from '@/components/ui';

import type { DayChoice } from './MonthGrid';

// The feed is in the web app's first download, which the calendar and its tables must not join.
const MonthGrid = lazy(async () => ({ default: (await import('./MonthGrid')).MonthGrid }));

export function MoveCalendar(choice: DayChoice): ReactElement {
  return (
    <Suspense fallback={<LoadingCards />}>
      <MonthGrid {...choice} />
    </Suspense>
  );
}
