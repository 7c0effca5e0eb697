import { uses24HourClock } from 'react-native-localize';

export function createLocale() {
  return { uses24HourClock };
}
