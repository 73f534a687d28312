// Sends the events that React Native receives from the operating system.
import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createWindowMetrics, runExternalEvent } from './app';

export const PORTRAIT_WINDOW = { width: 390, height: 844 };
/** Wide enough for two panes. */
export const LANDSCAPE_WINDOW = { width: 844, height: 390 };

export function pressHardwareBack() {
  return runExternalEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function resizeWindow(
  windowSize: typeof PORTRAIT_WINDOW,
  insets = createWindowMetrics().insets,
) {
  const nativeEvent = { ...createWindowMetrics(windowSize), insets };
  const providers = screen.UNSAFE_root.findAll(({ props }) => 'onInsetsChange' in props);
  return runExternalEvent(() => fireEvent(providers.at(-1)!, 'insetsChange', { nativeEvent }));
}

/** `screenY` is the keyboard's top edge. */
export function showKeyboard(screenY: number) {
  return runExternalEvent(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY } }),
  );
}

export function hideKeyboard() {
  return runExternalEvent(() => DeviceEventEmitter.emit('keyboardDidHide'));
}
