import { faRotate } from '@fortawesome/free-solid-svg-icons/faRotate';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';

export function FlipHint({ label, color }) {
  return (
    <View className="mt-auto flex-row items-center justify-center gap-1.5 pt-2">
      <Icon icon={faRotate} size={14} color={color} />
      <AppText variant="caption" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
