import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-full border border-outline bg-surface pl-4">
      <Icon icon={faMagnifyingGlass} size={16} color="foreground-muted" />
      <AppTextInput
        label={label}
        placeholder={label}
        variant="label"
        weight="regular"
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 px-3 py-1"
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          label={t('common.clearSearch')}
          icon={faCircleXmark}
          size={18}
          color="foreground-muted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
