import { buildReminderSchedule } from './reminderSchedule';

const PREFERENCES = {
  enabled: true,
  frequency: 'daily',
  timeOfDay: '08:00',
  habitIds: ['leverage', 'accumulations', 'delays'],
};

// 8 January 2027 is a Friday.
function getFridayAt(time) {
  return new Date(`2027-01-08T${time}`);
}

function buildFirstSchedule(time, changes) {
  return buildReminderSchedule({
    preferences: { ...PREFERENCES, ...changes },
    previousRotation: null,
    pendingTriggers: [],
    now: getFridayAt(time),
  });
}

/** Follows a schedule whose first reminder is for leverage, on Friday at 08:00. */
function buildSecondSchedule({ now, deliveredCount, changes }) {
  const { rotation, reminders } = buildFirstSchedule('07:00');
  return buildReminderSchedule({
    preferences: { ...PREFERENCES, ...changes },
    previousRotation: rotation,
    pendingTriggers: reminders.slice(deliveredCount),
    now,
  });
}

test('starts today when the time is still ahead', () => {
  expect(buildFirstSchedule('07:59').reminders[0]).toEqual({
    id: 'reminder-2027-01-08',
    timestamp: getFridayAt('08:00').getTime(),
    habitId: 'leverage',
  });
});

test('starts tomorrow when the time is less than 5 seconds away', () => {
  expect(buildFirstSchedule('07:59:56').reminders[0].id).toBe('reminder-2027-01-09');
});

test('skips the weekend on weekdays', () => {
  expect(buildFirstSchedule('12:00', { frequency: 'weekdays' }).reminders[0].id).toBe(
    'reminder-2027-01-11',
  );
});

test.each([{ enabled: false }, { habitIds: [] }])('cancels every trigger for %j', changes => {
  const schedule = buildSecondSchedule({ now: getFridayAt('08:10'), deliveredCount: 0, changes });

  expect(schedule.reminders).toEqual([]);
  expect(schedule.staleIds).toHaveLength(50);
});

describe('a refill', () => {
  test.each(['07:59:58', '08:40'])('at %s retains the undelivered trigger of 08:00', time => {
    expect(buildSecondSchedule({ now: getFridayAt(time), deliveredCount: 0 }).staleIds).toEqual([]);
  });

  test('counts a retained trigger towards the limit of 50', () => {
    expect(
      buildSecondSchedule({ now: getFridayAt('08:40'), deliveredCount: 0 }).reminders,
    ).toHaveLength(49);
  });

  test('cancels triggers that were missed on earlier dates', () => {
    const { staleIds } = buildSecondSchedule({
      now: new Date('2027-01-10T09:00'),
      deliveredCount: 0,
    });

    expect(staleIds).toEqual(['reminder-2027-01-08', 'reminder-2027-01-09']);
  });
});

describe('a change of habits', () => {
  function getNextHabitId(habitIds) {
    const schedule = buildSecondSchedule({
      now: getFridayAt('12:00'),
      deliveredCount: 1,
      changes: { habitIds },
    });
    return schedule.reminders[0].habitId;
  }

  test('keeps the next habit if it is still chosen', () => {
    expect(getNextHabitId(['structure', 'leverage', 'accumulations'])).toBe('accumulations');
  });

  test('continues with the successor of a removed habit', () => {
    expect(getNextHabitId(['leverage', 'delays'])).toBe('delays');
  });

  test('starts with the first habit when all of them are new', () => {
    expect(getNextHabitId(['structure', 'iteration'])).toBe('structure');
  });
});

test('a change of time does not skip the habit of a late trigger', () => {
  const { reminders } = buildSecondSchedule({
    now: getFridayAt('08:10'),
    deliveredCount: 0,
    changes: { timeOfDay: '09:00' },
  });

  expect(reminders[0]).toMatchObject({ id: 'reminder-2027-01-08', habitId: 'leverage' });
});
