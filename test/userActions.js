import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, DeviceEventEmitter } from 'react-native';

const DEFAULT_LAYOUT = { x: 0, y: 0, width: 358, height: 560 };

const measuredElements = new WeakSet();

/** Resolves pending promises, then sends each new view the layout event that Jest omits. */
export async function flushLayout() {
  await advanceTime(0);
  const unmeasuredElements = screen.UNSAFE_root.findAll(
    element => element.type === 'View' && element.props.onLayout && !measuredElements.has(element),
  );
  await act(async () => {
    for (const element of unmeasuredElements) {
      measuredElements.add(element);
      element.props.onLayout({ nativeEvent: { layout: DEFAULT_LAYOUT } });
    }
  });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
  await flushLayout();
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export function selectOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export async function fillField(label, text) {
  await act(async () => {
    fireEvent.changeText(screen.getByLabelText(label), text);
  });
}

/** `appState` is 'active', 'inactive' or 'background'. */
export async function setAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeListeners = calls
    .filter(
      ([eventName], index) =>
        eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  await act(async () => activeListeners.forEach(listener => listener(appState)));
  await flushLayout();
}

/** Android sends Back to the open modal if there is one, and otherwise to BackHandler. */
export async function pressAndroidBack() {
  const [modal] = screen.UNSAFE_root.findAllByType('Modal');
  await act(async () => {
    if (modal) {
      modal.props.onRequestClose();
    } else {
      DeviceEventEmitter.emit('hardwareBackPress');
    }
  });
  await flushLayout();
}

export function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([message]) => message);
}
