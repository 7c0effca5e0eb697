/** For screens with horizontal drags. On iOS 26 the back swipe starts anywhere on the screen. */
export const NO_BACK_SWIPE = { gestureEnabled: false, fullScreenGestureEnabled: false };
