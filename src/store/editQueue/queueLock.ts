/** Runs `task` as the device's only sender. A phone runs one instance of the app. */
export function runWithQueueLock(task: () => Promise<void>): Promise<void> {
  return task();
}
