import fc from 'fast-check';
import { setUpTimeZone } from '../../test/timeZone';
import { HABIT_IDS } from './habitIds';
import { buildReminderSchedule } from './reminderSchedule';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const PROPERTY_OPTIONS = { numRuns: 20 };

// Santiago changes at midnight, and Lord Howe Island by 30 minutes.
const TIME_ZONES = [
  { timeZone: 'Europe/London', changeDates: ['2027-03-28', '2027-10-31'] },
  { timeZone: 'America/New_York', changeDates: ['2027-03-14', '2027-11-07'] },
  { timeZone: 'America/Santiago', changeDates: ['2027-04-04', '2027-09-05'] },
  { timeZone: 'Australia/Lord_Howe', changeDates: ['2027-04-04', '2027-10-03'] },
  { timeZone: 'Pacific/Auckland', changeDates: ['2027-04-04', '2027-09-26'] },
];

/** Reschedules at each step's `timestamp`. Returns the delivered triggers, then the pending ones. */
function simulateDevice(steps) {
  const deliveredTriggers = [];
  let pendingTriggers = [];
  let previousRotation = null;
  for (const { timestamp, preferences } of steps) {
    deliveredTriggers.push(...pendingTriggers.filter(trigger => trigger.timestamp <= timestamp));
    pendingTriggers = pendingTriggers.filter(trigger => trigger.timestamp > timestamp);
    const { rotation, reminders, staleIds } = buildReminderSchedule({
      preferences,
      previousRotation,
      pendingTriggers,
      now: new Date(timestamp),
    });
    const replacedIds = [...staleIds, ...reminders.map(({ id }) => id)];
    pendingTriggers = [
      ...pendingTriggers.filter(({ id }) => !replacedIds.includes(id)),
      ...reminders,
    ];
    previousRotation = rotation;
  }
  return [...deliveredTriggers, ...pendingTriggers];
}

// Uses UTC arithmetic, so that the expected dates do not depend on the local time zone.
function listEligibleDates(firstDate, frequency, count) {
  return Array.from(
    { length: 2 * count },
    (_date, index) => new Date(Date.parse(firstDate) + index * DAY_MS),
  )
    .filter(date => frequency === 'daily' || ![0, 6].includes(date.getUTCDay()))
    .slice(0, count)
    .map(date => date.toISOString().slice(0, 10));
}

function repeatHabitIds(habitIds, count) {
  return Array.from({ length: count }, (_id, index) => habitIds[index % habitIds.length]);
}

function createTimeArbitrary(minHour) {
  return fc
    .integer({ min: minHour * 60, max: 24 * 60 - 1 })
    .map(minuteOfDay => new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16));
}

function createPreferencesArbitrary(overrides) {
  return fc.record({
    enabled: fc.constant(true),
    frequency: fc.constantFrom('daily', 'weekdays'),
    timeOfDay: createTimeArbitrary(0),
    habitIds: fc.shuffledSubarray(HABIT_IDS, { minLength: 1 }),
    ...overrides,
  });
}

/** Ascending timestamps that start before a daylight-saving change, so every run crosses one. */
function createTimestampsArbitrary(changeDates) {
  const offsetArbitrary = fc.noBias(fc.nat(40 * 24 * 60)).map(minutes => minutes * MINUTE_MS);
  return fc
    .tuple(
      fc.constantFrom(...changeDates),
      offsetArbitrary,
      fc.array(offsetArbitrary, { maxLength: 30, size: 'max' }),
    )
    .map(([changeDate, startOffsetMs, offsetsMs]) => {
      const startTimestamp = Date.parse(changeDate) - 2 * DAY_MS - startOffsetMs;
      return [0, ...offsetsMs]
        .sort((first, second) => first - second)
        .map(offsetMs => startTimestamp + offsetMs);
    });
}

describe.each(TIME_ZONES)('in $timeZone', ({ timeZone, changeDates }) => {
  // The Swedish locale formats as 2027-03-28 and 08:00.
  const dateFormat = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short' });
  const timeFormat = new Intl.DateTimeFormat('sv', { timeZone, timeStyle: 'short' });
  const timestampsArbitrary = createTimestampsArbitrary(changeDates);

  function assertForAnyRefills(preferencesArbitrary, checkTriggers) {
    fc.assert(
      fc.property(preferencesArbitrary, timestampsArbitrary, (preferences, timestamps) => {
        checkTriggers(
          simulateDevice(timestamps.map(timestamp => ({ timestamp, preferences }))),
          preferences,
        );
      }),
      PROPERTY_OPTIONS,
    );
  }

  setUpTimeZone(timeZone);

  test.each(changeDates)('the UTC offset changes on %s', changeDate => {
    const getOffset = dayCount =>
      new Date(Date.parse(changeDate) + dayCount * DAY_MS).getTimezoneOffset();

    expect(getOffset(1)).not.toBe(getOffset(-1));
  });

  test('each eligible date has one reminder', () => {
    assertForAnyRefills(createPreferencesArbitrary(), (triggers, { frequency }) => {
      const dates = triggers.map(({ timestamp }) => dateFormat.format(timestamp));

      expect(dates).toEqual(listEligibleDates(dates[0], frequency, Math.max(dates.length, 50)));
    });
  });

  // An earlier time does not exist on the date when the clocks go forward.
  test('a time from 03:00 is the local time of every reminder', () => {
    const preferencesArbitrary = createPreferencesArbitrary({ timeOfDay: createTimeArbitrary(3) });
    assertForAnyRefills(preferencesArbitrary, (triggers, { timeOfDay }) => {
      const times = triggers.map(({ timestamp }) => timeFormat.format(timestamp));

      expect(new Set(times)).toEqual(new Set([timeOfDay]));
    });
  });

  test('refills keep the rotation unbroken', () => {
    assertForAnyRefills(createPreferencesArbitrary(), (triggers, { habitIds }) => {
      expect(triggers.map(({ habitId }) => habitId)).toEqual(
        repeatHabitIds(habitIds, triggers.length),
      );
    });
  });

  test('changes of time, frequency and toggle keep the rotation unbroken', () => {
    const changesArbitrary = fc.array(createPreferencesArbitrary({ enabled: fc.boolean() }), {
      minLength: 2,
    });
    fc.assert(
      fc.property(changesArbitrary, timestampsArbitrary, (changes, timestamps) => {
        const { habitIds } = changes[0];
        const triggers = simulateDevice(
          timestamps.map((timestamp, index) => ({
            timestamp,
            preferences: { ...changes[index % changes.length], habitIds },
          })),
        );

        expect(triggers.map(({ habitId }) => habitId)).toEqual(
          repeatHabitIds(habitIds, triggers.length),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a daily reminder at 01:30 in London', () => {
  function listFirstInstants(isoTimestamp) {
    const preferences = {
      enabled: true,
      frequency: 'daily',
      timeOfDay: '01:30',
      habitIds: ['delays'],
    };
    return simulateDevice([{ timestamp: Date.parse(isoTimestamp), preferences }])
      .slice(0, 2)
      .map(({ timestamp }) => new Date(timestamp));
  }

  setUpTimeZone('Europe/London');

  test('comes an hour later on the date that skips 01:30', () => {
    expect(listFirstInstants('2027-03-27T12:00Z')).toEqual([
      new Date('2027-03-28T02:30+01:00'),
      new Date('2027-03-29T01:30+01:00'),
    ]);
  });

  test('comes once on the date that repeats 01:30', () => {
    expect(listFirstInstants('2027-10-30T12:00Z')).toEqual([
      new Date('2027-10-31T01:30+01:00'),
      new Date('2027-11-01T01:30+00:00'),
    ]);
  });
});
