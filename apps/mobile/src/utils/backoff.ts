const FIRST_WAIT = 1000;
const LONGEST_WAIT = 30_000;

/** How long to wait after this many failed tries. */
export function backoff(failures: number): number {
  return Math.min(FIRST_WAIT * 2 ** failures, LONGEST_WAIT);
}

/** Calls `attempt` now and again, ever more slowly, until the returned function is called. */
export function keepTrying(attempt: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const run = (failures: number): void => {
    timer = setTimeout(() => run(failures + 1), backoff(failures));
    attempt();
  };
  run(0);
  return () => clearTimeout(timer);
}
