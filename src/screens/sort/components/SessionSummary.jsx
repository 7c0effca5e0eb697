import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ACCENTS } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { listSessionGroups } from '../sortText';

/** A bar divided in proportion to a session's zones, with a legend and an optional `note`. */
export function SessionSummary({ session, note }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const zoneColors = {
    left: colors.primary,
    right: ACCENTS.amber.dark,
    unsorted: colors['outline-strong'],
  };
  const groups = listSessionGroups(session);

  return (
    <View className="gap-2">
      <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        {groups
          .filter(({ habitIds }) => habitIds.length > 0)
          .map(({ zone, habitIds }) => (
            <View key={zone} style={{ flex: habitIds.length, backgroundColor: zoneColors[zone] }} />
          ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        {groups.map(({ zone, label, habitIds }) => (
          <View key={zone} className="shrink flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full" style={{ backgroundColor: zoneColors[zone] }} />
            <AppText
              variant="caption"
              weight="medium"
              color="foreground-secondary"
              className="shrink"
            >
              {t('sort.zoneCount', { label, count: habitIds.length })}
            </AppText>
          </View>
        ))}
        {note && (
          <AppText variant="caption" color="foreground-muted" className="grow text-right">
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}
