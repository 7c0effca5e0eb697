import { Card } from '../../../components/Card';
import { useTheme } from '../../../context/ThemeContext';

/** A Card on a zone's tint. In the dark theme the tints are as light as the regular surface. */
export function ZoneCard({ style, ...cardProps }) {
  const { colors, colorScheme } = useTheme();
  const backgroundColor = colorScheme === 'dark' ? colors.outline : colors.surface;
  return <Card style={{ backgroundColor, ...style }} {...cardProps} />;
}
