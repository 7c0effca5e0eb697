import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ACCENTS } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';

export function StatusLabel({ label, icon, color = 'foreground-muted', iconColor = color }) {
  return (
    <View className="flex-row items-center gap-1.5 py-0.5">
      <Icon icon={icon} size={13} color={iconColor} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.5} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

/** Says what a draft needs to become a note. `problem` comes from validateNote. */
export function DraftLabel({ problem }) {
  const { t } = useTranslation();
  const color = ACCENTS.amber[useTheme().colorScheme];
  return <StatusLabel label={t(`notes.draft.${problem}`)} icon={faPen} color={color} />;
}
