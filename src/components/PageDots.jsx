import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

export function PageDots({ pageCount, selectedIndex }) {
  const { colors } = useTheme();
  const selectedStyle = { width: 20, backgroundColor: colors.primary };
  const unselectedStyle = { width: 6, backgroundColor: colors['outline-strong'] };
  return (
    <View aria-hidden className="flex-row items-center gap-1.5">
      {Array.from({ length: pageCount }, (_page, index) => (
        <View
          key={index}
          className="h-1.5 rounded-full"
          style={index === selectedIndex ? selectedStyle : unselectedStyle}
        />
      ))}
    </View>
  );
}
