import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

const TOAST_BASE_DURATION_MS = 2200;
const TOAST_DURATION_PER_CHARACTER_MS = 45;

const OverlayActionsContext = createContext(null);
const OverlayStateContext = createContext(null);

/** Returns `{ showToast, showDialog }`. */
export function useOverlay() {
  return useContext(OverlayActionsContext);
}

export function useOverlayState() {
  return useContext(OverlayStateContext);
}

export function OverlayProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [dialog, setDialog] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    if (toast) {
      const durationMs =
        TOAST_BASE_DURATION_MS + toast.message.length * TOAST_DURATION_PER_CHARACTER_MS;
      const timer = setTimeout(() => setToast(null), durationMs);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  const actions = useMemo(
    () => ({
      /** `variant` is 'success', 'info' or 'error'. */
      showToast(message, variant = 'success') {
        AccessibilityInfo.announceForAccessibility(message);
        setToast({ message, variant });
      },

      /**
       * Takes `{ title, message, actions, cancelLabel }`, where each action holds Button props and
       * an `id`. Resolves to the chosen action's id, or to null on cancel.
       */
      showDialog(options) {
        Keyboard.dismiss();
        return new Promise(resolve => {
          function handleClose(actionId) {
            setDialog(null);
            resolve(actionId);
          }
          setDialog({ ...options, onClose: handleClose });
        });
      },
    }),
    [],
  );

  const state = useMemo(
    () => ({ toast, dialog, isSheetOpen, setIsSheetOpen }),
    [toast, dialog, isSheetOpen],
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={state}>{children}</OverlayStateContext>
    </OverlayActionsContext>
  );
}
