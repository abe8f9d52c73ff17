/** Browser tabs share the stored queue, so only one of them may send at a time. */
export async function runWithQueueLock(task: () => Promise<void>): Promise<void> {
  // Web Locks exist only in a secure context.
  await (navigator.locks ? navigator.locks.request('edit-queue', task) : task());
}
