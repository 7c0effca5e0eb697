import { useState } from 'react';
import { View } from 'react-native';
import { countCharacters } from '../domain/text';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { CharacterCounter } from './CharacterCounter';

const NEAR_LIMIT_RATIO = 0.8;

function getBorderClassName(hasError, isFocused) {
  if (hasError) {
    return 'border-error';
  }
  return isFocused ? 'border-primary' : 'border-outline-strong';
}

/**
 * A labelled input with a counter. `limit` is an entry of FIELD_LIMITS; longer text is flagged and
 * never cut. `isCompact` hides the label, and hides the counter until the limit is near.
 */
export function TextField({
  label,
  value,
  limit,
  errorMessage,
  isCompact,
  multiline,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(value);
  const hasError = Boolean(errorMessage) || characterCount > limit.max;
  const showsCounter = !isCompact || hasError || characterCount > limit.max * NEAR_LIMIT_RATIO;

  return (
    <View className="gap-1.5">
      {!isCompact && (
        <AppText
          variant="secondary"
          weight="semibold"
          color="foreground-secondary"
          className="px-1"
          aria-hidden
        >
          {label}
        </AppText>
      )}
      <AppTextInput
        label={label}
        value={value}
        multiline={multiline}
        className={`rounded-card border bg-surface px-4 py-2.5 ${
          multiline ? 'max-h-60 min-h-28' : 'min-h-12'
        } ${getBorderClassName(hasError, isFocused)}`}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {showsCounter && (
        <CharacterCounter
          characterCount={characterCount}
          limit={limit}
          errorMessage={errorMessage}
        />
      )}
    </View>
  );
}
