import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_TALL_WINDOW_HEIGHT = 700;

/** In a window that is not tall, a screen reduces its decoration in favour of text and controls. */
export function useIsWindowTall(): boolean {
  return useSafeAreaFrame().height >= MIN_TALL_WINDOW_HEIGHT;
}
