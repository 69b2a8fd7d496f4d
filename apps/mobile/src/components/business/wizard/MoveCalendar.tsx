import { lazy, Suspense, type ReactElement } from 'react';

import { LoadingCards } from '@/components/ui';

import type { DayChoice } from './MonthGrid';

// Code that two routes import is put in the app's first download, unless it is imported like this.
const MonthGrid = lazy(async () => ({ default: (await import('./MonthGrid')).MonthGrid }));

export function MoveCalendar(choice: DayChoice): ReactElement {
  return (
    <Suspense fallback={<LoadingCards />}>
      <MonthGrid {...choice} />
    </Suspense>
  );
}
