import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useLayout } from '../../../hooks/useLayout';
import { formatNumber } from '../../../localization/formatNumber';

const MIN_TILE_WIDTH = 90;

/** `counts` is `{ added, updated, kept }`. Renders nothing when all are 0. */
export function OutcomeTotals({ counts }) {
  const { t } = useTranslation();
  const isStacked = useLayout().getColumnCount(MIN_TILE_WIDTH) < Object.keys(counts).length;
  if (Object.values(counts).every(count => count === 0)) {
    return null;
  }
  const tileClassName = isStacked ? 'flex-row flex-wrap gap-x-3 px-4 py-1.5' : 'flex-1 px-1 py-2.5';
  return (
    <View className={`gap-2 ${isStacked ? '' : 'flex-row'}`}>
      {Object.entries(counts).map(([outcome, count]) => {
        const isChange = outcome !== 'kept' && count > 0;
        return (
          <View
            key={outcome}
            accessible
            className={`items-center rounded-card ${tileClassName} ${
              isChange ? 'bg-primary-container' : 'bg-surface-subtle'
            }`}
          >
            <AppText variant="heading" color={isChange ? 'primary' : 'foreground-secondary'}>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" color="foreground-secondary" className="text-center">
              {t(`backup.restore.outcomes.${outcome}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
