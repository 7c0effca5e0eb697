import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useLayout } from '../../../hooks/useLayout';

export function FrequencyRow({ frequency, onChange }) {
  const { t } = useTranslation();
  const { fontScale, hasLargeText, isNarrow } = useLayout();
  const isStacked = hasLargeText || (isNarrow && fontScale > 1);
  const label = t('settings.frequency.label');
  const control = (
    <SegmentedControl
      label={label}
      options={[
        { value: 'daily', label: t('settings.frequency.daily') },
        { value: 'weekdays', label: t('settings.frequency.weekdays') },
      ]}
      value={frequency}
      onChange={onChange}
    />
  );

  if (isStacked) {
    return (
      <>
        <ListRow icon={faCalendarDays} label={label} />
        <View className="px-4 pb-3">{control}</View>
      </>
    );
  }
  return (
    <ListRow
      icon={faCalendarDays}
      label={label}
      trailing={<View className={isNarrow ? 'min-w-40' : 'min-w-48'}>{control}</View>}
    />
  );
}
