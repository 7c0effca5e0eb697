import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

export function DialogTimePicker({ value, onChange, onDismiss, is24Hour }) {
  const getOptions = useEffectEvent(() => ({ mode: 'time', value, is24Hour }));
  const handleChange = useEffectEvent(date => onChange(date));
  const handleDismiss = useEffectEvent(() => onDismiss());

  // A second call to open would reset the time that the user is selecting.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      onValueChange: (event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
