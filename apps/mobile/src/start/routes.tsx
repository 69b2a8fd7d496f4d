import { lazy, Suspense, type ReactElement } from 'react';
import routeFiles from 'route-files';

import { Column, Spinner } from '@/components/ui';

type Routes = ReturnType<typeof require.context>;

/** What a first page needs: the layouts, sign-in, and the first screen of customers and partners. */
const first = require.context(
  '../../app',
  true,
  /(_layout|^\.\/index|sign-in|code|(customer|partner)\/\(tabs\)\/index)\.tsx$/,
);

let all: Routes | undefined;

/** Every other screen is in one script, so that nothing they share ends up in the first page's. */
export async function fetchLaterRoutes(): Promise<Routes> {
  all ??= (await import('./allRoutes')).allRoutes;
  return all;
}

/** Stands in for a route whose script has not come yet. The router itself would show a blank page. */
function pendingRoute(file: string): { default: () => ReactElement } {
  const Route = lazy(async () => (await fetchLaterRoutes())(file));
  const waiting = (
    <Column grow justify="center">
      <Spinner />
    </Column>
  );
  return {
    default: () => (
      <Suspense fallback={waiting}>
        <Route />
      </Suspense>
    ),
  };
}

/** A route that is at hand is given as it is, since React holds a lazy one back for 300 ms. */
function load(file: string): unknown {
  if (first.keys().includes(file)) return first(file);
  return all ? all(file) : pendingRoute(file);
}

/** The web's routes, in place of the router's own list, which makes a script of each. */
export const routes = Object.assign(load, first, { keys: () => routeFiles }) as Routes;
