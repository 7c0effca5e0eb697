import { buildExcerpt } from '../domain/excerpt';
import { AppText } from './AppText';

/** Shows the part of `text` that matches `searchTerms`, with the matching words highlighted. */
export function Excerpt({ text, searchTerms = [], variant, ...textProps }) {
  return (
    <AppText variant={variant} numberOfLines={2} {...textProps}>
      {buildExcerpt(text, searchTerms).map((segment, index) =>
        segment.isMatch ? (
          <AppText
            key={index}
            variant={variant}
            weight="bold"
            color="primary"
            className="bg-primary-container"
          >
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
