import { useEffect, useEffectEvent, useState } from 'react';
import { getCountdownStatus, getRemainingMs } from '../../domain/countdown';
import { useAppStateChange } from '../../hooks/useAppStateChange';

const SECOND_MS = 1000;

/**
 * Returns `{ status, remainingMs }`, and renders its component again each second while `countdown`
 * runs. Calls `onFinish` when a countdown that it saw running reaches zero.
 */
export function useCountdown(countdown, onFinish) {
  const [now, setNow] = useState(() => Date.now());
  const status = getCountdownStatus(countdown, now);

  function readClock() {
    const currentTime = Date.now();
    setNow(currentTime);
    if (status === 'running' && getRemainingMs(countdown, currentTime) === 0) {
      onFinish();
    }
  }
  const handleTick = useEffectEvent(readClock);

  useAppStateChange({ onForeground: readClock });

  useEffect(() => {
    if (status !== 'running') {
      return;
    }
    let timer;
    // Each tick waits for the next whole second of the countdown, so late timers do not add up.
    function scheduleTick() {
      const delayMs = getRemainingMs(countdown, Date.now()) % SECOND_MS || SECOND_MS;
      timer = setTimeout(() => {
        scheduleTick();
        handleTick();
      }, delayMs);
    }
    scheduleTick();
    return () => clearTimeout(timer);
  }, [countdown, status]);

  return { status, remainingMs: getRemainingMs(countdown, now) };
}
