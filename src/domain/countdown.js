export const MINUTE_MS = 60_000;
export const COUNTDOWN_MINUTES = { min: 1, max: 60, initial: 5 };

/**
 * A running countdown has `endsAt`, in epoch milliseconds, so it stays correct while the app is
 * suspended or closed. Its `remainingMs` is the time that was left when it last started or paused.
 */
export function createCountdown(minuteCount) {
  return { minuteCount, remainingMs: minuteCount * MINUTE_MS, endsAt: null };
}

export function getRemainingMs({ remainingMs, endsAt }, now) {
  // The upper bound applies if `now` predates the start, as after the device's clock is set back.
  return endsAt === null ? remainingMs : Math.min(Math.max(endsAt - now, 0), remainingMs);
}

/** Returns 'ready', 'running', 'paused' or 'finished'. */
export function getCountdownStatus(countdown, now) {
  const remainingMs = getRemainingMs(countdown, now);
  if (remainingMs === 0) {
    return 'finished';
  }
  if (countdown.endsAt !== null) {
    return 'running';
  }
  return remainingMs === countdown.minuteCount * MINUTE_MS ? 'ready' : 'paused';
}

export function startCountdown(countdown, now) {
  return { ...countdown, endsAt: now + countdown.remainingMs };
}

export function pauseCountdown(countdown, now) {
  return { ...countdown, remainingMs: getRemainingMs(countdown, now), endsAt: null };
}

/** Returns "4:05". It rounds up, so "0:00" appears only when no time is left. */
export function formatRemainingTime(remainingMs) {
  const secondCount = Math.ceil(remainingMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
