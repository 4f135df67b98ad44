// Counts whole seconds down to zero by the clock, so that time in the background counts too.
import { useEffect, useState } from 'react';
import { useServices } from './useServices';

export function useCountdown(initialSeconds = 0) {
  const { now } = useServices();
  const [endsAt, setEndsAt] = useState(() => now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((endsAt - now()) / 1000))),
      250,
    );
    return () => clearInterval(timer);
  }, [isRunning, endsAt, now]);

  function startCountdown(seconds: number) {
    setEndsAt(now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }
  return { remainingSeconds, startCountdown };
}
