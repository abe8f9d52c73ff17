import { waitFor } from '@testing-library/react-native';

/**
 * Awaits `task` the way `findBy` queries wait. The app keeps receiving real responses meanwhile,
 * and React reports an update during a plain `await` as a missing act().
 */
export async function waitForResult<Result>(task: () => Promise<Result>): Promise<Result> {
  // waitFor would repeat a task that rejects.
  const [outcome] = await waitFor(() => Promise.allSettled([task()]), { timeout: 180_000 });
  if (outcome.status === 'rejected') throw outcome.reason;
  return outcome.value;
}
