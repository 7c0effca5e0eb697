import { View } from 'react-native';
import { useApp } from '../../../context/AppContext';
import { getBadgeNumber } from '../../../domain/mapLayout';
import { sanitizeText } from '../../../domain/text';
import { describePair } from '../mapText';
import { DrawingText } from './DrawingText';
import { LinkBadge } from './LinkBadge';

// Each density fits `maxLinkCount` labels of 60 characters under a title of 80.
const DENSITIES = [
  { maxLinkCount: 5, columnCount: 1, zoom: 2, rowPadding: 22 },
  { maxLinkCount: 8, columnCount: 1, zoom: 1.8, rowPadding: 10 },
  { maxLinkCount: 12, columnCount: 2, zoom: 1.45, rowPadding: 12 },
  { maxLinkCount: 15, columnCount: 2, zoom: 1.4, rowPadding: 5 },
];

function LegendEntry({ link, badgeNumber, scale }) {
  const { habitsById } = useApp().content;
  const pair = describePair(link, habitsById);
  const label = sanitizeText(link.label);
  return (
    <View className="flex-row items-center" style={{ gap: 10 * scale }}>
      <LinkBadge number={badgeNumber} scale={scale} />
      <View className="flex-1">
        <DrawingText fontSize={13} scale={scale} color="primary">
          {pair}
        </DrawingText>
        {label !== '' && (
          <DrawingText fontSize={16} lineHeight={19} scale={scale} weight="medium">
            {label}
          </DrawingText>
        )}
      </View>
    </View>
  );
}

/** Lists every link, labelled ones first. `scale` is points for each pixel of the slide. */
export function SlideLegend({ links, layout, scale }) {
  const { columnCount, zoom, rowPadding } = DENSITIES.find(
    density => links.length <= density.maxLinkCount,
  );
  const hasLabel = link => sanitizeText(link.label) !== '';
  const orderedLinks = [...links.filter(hasLabel), ...links.filter(link => !hasLabel(link))];
  const rowCount = Math.ceil(links.length / columnCount);
  const columns = Array.from({ length: columnCount }, (_column, columnIndex) =>
    orderedLinks.slice(columnIndex * rowCount, (columnIndex + 1) * rowCount),
  );

  return (
    <View
      className="flex-row border-outline bg-surface"
      style={{
        gap: 24 * scale,
        paddingHorizontal: 26 * scale,
        paddingVertical: 8 * scale,
        borderRadius: 32 * scale,
        borderWidth: 2 * scale,
      }}
    >
      {columns.map((columnLinks, columnIndex) => (
        <View key={columnIndex} className="flex-1">
          {columnLinks.map((link, rowIndex) => (
            <View
              key={link.id}
              className="border-outline"
              style={{
                paddingVertical: rowPadding * scale,
                borderTopWidth: rowIndex > 0 ? scale : 0,
              }}
            >
              <LegendEntry
                link={link}
                badgeNumber={getBadgeNumber(layout, link.id)}
                scale={zoom * scale}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
