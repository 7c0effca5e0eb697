import { createContext, useContext, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER, MAX_CONTENT_WIDTHS } from '../constants/theme';
import { ScreenBackground } from './ScreenBackground';
import { ScreenHeader } from './ScreenHeader';

// Room under the caret for a field's border and counter.
const CARET_CLEARANCE = 48;

const BottomPaddingContext = createContext(GUTTER);

/** Returns the padding that scrolling content needs to clear the footer or the home bar. */
export function useScreenBottomPadding() {
  return useContext(BottomPaddingContext);
}

function getColumnStyle(widthName) {
  return { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTHS[widthName] };
}

function Footer({ className = '', children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`gap-2 px-4 pt-2 ${className}`}
      style={{ ...getColumnStyle('text'), paddingBottom: insets.bottom + GAP }}
    >
      {children}
    </View>
  );
}

function ScrollingBody({
  columnStyle,
  footer,
  footerClassName = 'bg-background-end',
  scrollViewRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useScreenBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={(footer ? footerHeight - insets.bottom : 0) + CARET_CLEARANCE}
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
      >
        <View className="grow gap-3 px-4 pt-1" style={{ ...columnStyle, paddingBottom }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer className={footerClassName}>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}

function FixedBody({ columnStyle, footer, footerClassName, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <View className="flex-1" style={columnStyle}>
        {children}
      </View>
      {footer && <Footer className={footerClassName}>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const BODIES = { scroll: ScrollingBody, fixed: FixedBody };

/**
 * Owns the background, safe area, header, content width and keyboard. `footer` stays above the
 * keyboard. The 'scroll' layout scrolls its children inside the gutter. The 'fixed' layout gives
 * them the remaining height and no gutter, for a list or a board. `header` replaces the standard one.
 */
export function Screen({
  title,
  actions,
  header,
  layout = 'scroll',
  width = 'text',
  ...bodyProps
}) {
  const insets = useSafeAreaInsets();
  const Body = BODIES[layout];
  const columnStyle = getColumnStyle(width);
  return (
    <View
      role="main"
      className="flex-1 overflow-hidden"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <ScreenBackground />
      {header ? (
        <View style={columnStyle}>{header}</View>
      ) : (
        <ScreenHeader title={title} actions={actions} />
      )}
      <BottomPaddingContext value={GUTTER + (bodyProps.footer ? 0 : insets.bottom)}>
        <Body columnStyle={columnStyle} {...bodyProps} />
      </BottomPaddingContext>
    </View>
  );
}
