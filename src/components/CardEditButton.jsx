import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { View } from 'react-native';
import { IconButton } from './IconButton';

/** Render it as a sibling of its card: screen readers cannot reach a button inside a button. */
export function CardEditButton({ label, className = '', onPress }) {
  return (
    <View className={`absolute right-1 ${className}`}>
      <IconButton label={label} icon={faPen} size={16} color="primary" onPress={onPress} />
    </View>
  );
}
