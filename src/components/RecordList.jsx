import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { GUTTER } from '../constants/theme';
import { useScreenBottomPadding } from './Screen';

const ListRefContext = createContext(null);

// FlashList 2.3 throws when a cell's layout event arrives after its row has been removed.
function Cell({ index, onLayout, ...viewProps }) {
  const listRef = useContext(ListRefContext);
  function handleLayout(event) {
    if (listRef.current?.getLayout(index)) {
      onLayout(event);
    }
  }
  return <View {...viewProps} onLayout={handleLayout} />;
}

function RowGap() {
  return <View className="h-3" />;
}

/**
 * A virtualised list for a Screen with the 'fixed' layout. It takes FlashList's props, and returns
 * to the top when `scrollResetKey` changes.
 */
export function RecordList({ scrollResetKey, ...listProps }) {
  const paddingBottom = useScreenBottomPadding();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [scrollResetKey]);

  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        CellRendererComponent={Cell}
        keyExtractor={item => item.id}
        ItemSeparatorComponent={RowGap}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // The default would keep a newly saved first row out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={1}
        {...listProps}
      />
    </ListRefContext>
  );
}
