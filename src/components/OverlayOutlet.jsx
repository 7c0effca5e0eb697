import { View } from 'react-native';
import { useOverlayState } from '../context/OverlayContext';
import { Dialog } from './Dialog';
import { Toast } from './Toast';

/**
 * Draws the current dialog and toast above `children`. A native modal covers the app's root view,
 * so an open BottomSheet has its own outlet, which takes over.
 */
export function OverlayOutlet({ isInSheet = false, children }) {
  const { dialog, toast, isSheetOpen } = useOverlayState();
  const isActive = isInSheet === isSheetOpen;
  const showsDialog = isActive && dialog !== null;
  return (
    <View className="flex-1">
      <View className="flex-1" collapsable={false} aria-hidden={showsDialog}>
        {children}
      </View>
      {isActive && toast && <Toast key={toast.message} {...toast} />}
      {showsDialog && <Dialog {...dialog} />}
    </View>
  );
}
