import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';

export function FileName({ name }) {
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Icon icon={faFileLines} size={13} color="foreground-muted" />
      <AppText variant="caption" color="foreground-muted" className="shrink">
        {name}
      </AppText>
    </View>
  );
}
