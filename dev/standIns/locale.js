export function createLocale() {
  let is24HourClock = false;

  return {
    uses24HourClock() {
      return is24HourClock;
    },

    set24HourClock(isEnabled) {
      is24HourClock = isEnabled;
    },
  };
}
