import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ContentImage } from '../../../components/ContentImage';
import { GUTTER, RADII } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';

const PICTURE_ASPECT_RATIO = 4 / 3;
const MAX_PICTURE_WIDTH = 600;
const LARGE_TEXT_PICTURE_HEIGHT_RATIO = 0.38;
// At the default text size.
const MIN_REGULAR_PAGE_HEIGHT = 460;

// minTextHeight fits a title and four lines, so that the picture is level from page to page.
const LAYOUTS = {
  regular: {
    titleVariant: 'display',
    messageVariant: 'body',
    minTextHeight: 146,
    pictureHeightRatio: 0.58,
  },
  compact: {
    titleVariant: 'heading',
    messageVariant: 'secondary',
    minTextHeight: 116,
    pictureHeightRatio: 0.5,
  },
};

export function OnboardingPage({ imageKey, title, message, size }) {
  const { fontScale, hasLargeText } = useLayout();
  const layout = LAYOUTS[size.height < MIN_REGULAR_PAGE_HEIGHT * fontScale ? 'compact' : 'regular'];
  const pictureHeightRatio = hasLargeText
    ? LARGE_TEXT_PICTURE_HEIGHT_RATIO
    : layout.pictureHeightRatio;
  const pictureWidth = Math.min(
    size.width - 2 * GUTTER,
    size.height * pictureHeightRatio * PICTURE_ASPECT_RATIO,
    MAX_PICTURE_WIDTH,
  );

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
      <View className="grow items-center justify-center gap-6">
        <ContentImage
          imageKey={imageKey}
          style={{ width: pictureWidth, borderRadius: RADII.sheet }}
        />
        <View className="w-full max-w-xl gap-2 px-5" style={{ minHeight: layout.minTextHeight }}>
          <AppText
            role="heading"
            aria-level={2}
            variant={layout.titleVariant}
            maxFontSizeMultiplier={1.6}
            className="text-center"
          >
            {title}
          </AppText>
          <AppText
            variant={layout.messageVariant}
            color="foreground-secondary"
            className="text-center"
          >
            {message}
          </AppText>
        </View>
      </View>
    </ScrollView>
  );
}
