import { View } from 'react-native';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** A screen named `screenTitle` that holds only a centred EmptyState. */
export function EmptyScreen({ screenTitle, ...emptyStateProps }) {
  return (
    <Screen title={screenTitle}>
      <View className="grow justify-center pb-14">
        <EmptyState {...emptyStateProps} />
      </View>
    </Screen>
  );
}
