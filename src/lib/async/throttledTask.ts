export interface ThrottledTask {
  request(): void;
  cancel(): void;
}

/**
 * Runs `task` at once on the first request. Requests during a run, or within `intervalMs` of its
 * end, are coalesced into one later run.
 */
export function createThrottledTask(
  task: () => Promise<unknown>,
  intervalMs: number,
): ThrottledTask {
  let isBusy = false;
  let isRequested = false;
  let isCanceled = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runIfRequested() {
    isBusy = isRequested && !isCanceled;
    isRequested = false;
    if (!isBusy) return;
    void task().finally(() => {
      if (!isCanceled) timer = setTimeout(runIfRequested, intervalMs);
    });
  }

  return {
    request: () => {
      isRequested = true;
      if (!isBusy) runIfRequested();
    },
    cancel: () => {
      isCanceled = true;
      clearTimeout(timer);
    },
  };
}
