import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds` to 0. It follows the clock, so time in the background counts. */
export function useCountdown(durationSeconds: number) {
  const [startTime, setStartTime] = useState(Date.now);
  const [now, setNow] = useState(startTime);
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor((now - startTime) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restartCountdown() {
    const time = Date.now();
    setStartTime(time);
    setNow(time);
  }

  return { remainingSeconds, restartCountdown };
}
