import type { Role } from '../vocabulary';

/** `system` acts when a deadline passes, or as a consequence of another change. */
export type Actor = Role | 'system';

export type Lifecycle<From, Event, To> = readonly (readonly [from: From, Event, Actor, to: To])[];

/** Where an event leads, or nothing if this actor cannot cause it in this state. */
export function nextState<From, Event, To>(
  lifecycle: Lifecycle<From, Event, To>,
  from: NoInfer<From>,
  event: NoInfer<Event>,
  actor: Actor,
): To | undefined {
  return lifecycle.find((row) => row[0] === from && row[1] === event && row[2] === actor)?.[3];
}

/** The states in which an event can happen. */
export function statesBefore<From, Event>(
  lifecycle: Lifecycle<From, Event, unknown>,
  event: NoInfer<Event>,
): NonNullable<From>[] {
  return lifecycle.flatMap(([from, rowEvent]) => (rowEvent === event && from ? [from] : []));
}
