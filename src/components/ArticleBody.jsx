import { View } from 'react-native';
import { parseArticleBlocks } from '../domain/articleBlocks';
import { AppText } from './AppText';

/** Renders the `body` of an idea or a support page, beneath a level 2 heading. */
export function ArticleBody({ body }) {
  return (
    <View className="gap-3 px-1">
      {parseArticleBlocks(body).map(({ text, isSubheading }, index) =>
        isSubheading ? (
          <AppText
            key={index}
            role="heading"
            aria-level={3}
            variant="header"
            weight="bold"
            className="-mb-1.5 mt-2"
          >
            {text}
          </AppText>
        ) : (
          <AppText key={index} selectable color="foreground-secondary">
            {text}
          </AppText>
        ),
      )}
    </View>
  );
}
