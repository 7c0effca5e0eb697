import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { formatWeekdayAndDate } from '../../../localization/formatDate';

export function HomeHeader({ today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-4 pb-2 pt-3">
      <View className="flex-1">
        <AppText variant="caption" color="foreground-muted" maxFontSizeMultiplier={1.3}>
          {formatWeekdayAndDate(today)}
        </AppText>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.15}>
          {t('common.appName')}
        </AppText>
      </View>
      <IconButton
        variant="raised"
        label={t('home.progress')}
        icon={faChartSimple}
        onPress={() => navigation.navigate('Progress')}
      />
      <IconButton
        variant="raised"
        label={t('home.settings')}
        icon={faGear}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
