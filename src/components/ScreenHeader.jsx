import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ACTION_WIDTH = 44;
const MIN_CENTRED_TITLE_WIDTH = 160;

/** Each of `actions` holds IconButton props. */
export function ScreenHeader({ title, actions = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contentWidth, fontScale } = useLayout();

  // Equal side widths centre the title, but only while they leave it enough room.
  const actionsWidth = Math.max(actions.length, 1) * ACTION_WIDTH;
  const isCentred = contentWidth - 2 * actionsWidth >= MIN_CENTRED_TITLE_WIDTH * fontScale;
  const sideStyle = isCentred ? { width: actionsWidth } : undefined;

  function handleBack() {
    // A second tap during the transition would pop the previous screen too.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <View className="min-h-14 flex-row items-center px-2">
      <View style={sideStyle}>
        <IconButton label={t('common.back')} icon={faArrowLeft} onPress={handleBack} />
      </View>
      <AppText
        role="heading"
        variant="header"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className={`flex-1 px-1 ${isCentred ? 'text-center' : 'text-left'}`}
      >
        {title}
      </AppText>
      <View className="flex-row justify-end" style={sideStyle}>
        {actions.map(action => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}
