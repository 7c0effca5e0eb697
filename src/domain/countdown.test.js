import fc from 'fast-check';
import {
  createCountdown,
  formatRemainingTime,
  getCountdownStatus,
  getRemainingMs,
  pauseCountdown,
  startCountdown,
} from './countdown';

const RUNNING_COUNTDOWN = startCountdown(createCountdown(5), 0);

test('only running time counts, for any sequence of pauses', () => {
  const intervalArbitrary = fc.record({ runningMs: fc.nat(90_000), pausedMs: fc.nat() });
  fc.assert(
    fc.property(fc.array(intervalArbitrary), intervals => {
      let countdown = createCountdown(5);
      let now = 0;
      for (const { runningMs, pausedMs } of intervals) {
        countdown = pauseCountdown(startCountdown(countdown, now), now + runningMs);
        now += runningMs + pausedMs;
      }

      const totalRunningMs = intervals.reduce((sum, { runningMs }) => sum + runningMs, 0);
      expect(getRemainingMs(countdown, now)).toBe(Math.max(300_000 - totalRunningMs, 0));
    }),
  );
});

test('a clock that is set back does not exceed the duration', () => {
  expect(getRemainingMs(RUNNING_COUNTDOWN, -3_600_000)).toBe(300_000);
});

test.each([
  ['ready', createCountdown(5), 0],
  ['running', RUNNING_COUNTDOWN, 299_999],
  ['paused', pauseCountdown(RUNNING_COUNTDOWN, 1000), 900_000],
  ['finished', RUNNING_COUNTDOWN, 300_000],
])('reports the status %s', (expectedStatus, countdown, now) => {
  expect(getCountdownStatus(countdown, now)).toBe(expectedStatus);
});

test.each([
  [3_600_000, '60:00'],
  [59_001, '1:00'],
  [1, '0:01'],
  [0, '0:00'],
])('formats %i ms as %s', (remainingMs, expectedText) => {
  expect(formatRemainingTime(remainingMs)).toBe(expectedText);
});
