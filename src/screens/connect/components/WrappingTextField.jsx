import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/TextField';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';

const MAX_ROW_COUNT = 6;
const VERTICAL_PADDING = 12;

/** A TextField for one paragraph, as tall as its text. The return key closes the keyboard. */
export function WrappingTextField({ onChangeText, ...fieldProps }) {
  const { value, placeholder, variant } = fieldProps;
  const [size, handleLayout] = useMeasuredSize();
  const height = size?.height ?? 0;
  return (
    <View>
      {/* A self-sizing input jumps while typing, so an invisible copy of the text sets the height. */}
      <View
        aria-hidden
        className="pointer-events-none absolute w-full border px-4 opacity-0"
        style={{ paddingVertical: VERTICAL_PADDING }}
        onLayout={handleLayout}
      >
        <AppText variant={variant} numberOfLines={MAX_ROW_COUNT}>
          {value || placeholder}
        </AppText>
      </View>
      <TextField
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        style={{ height, minHeight: 48, paddingTop: VERTICAL_PADDING, paddingBottom: 0 }}
        onChangeText={text => onChangeText(text.replace(/[\r\n]+/g, ' '))}
        {...fieldProps}
      />
    </View>
  );
}
