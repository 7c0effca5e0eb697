import { View } from 'react-native';
import { AppText } from './AppText';
import { Overline } from './Overline';

export function ArticleTitle({ title, overline }) {
  return (
    <View className="px-1 pt-1">
      {overline && <Overline>{overline}</Overline>}
      <AppText role="heading" aria-level={2} variant="display" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
    </View>
  );
}
