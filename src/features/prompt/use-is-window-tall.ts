import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_TALL_WINDOW_HEIGHT = 700;

/** In a window that is not tall, the header and the controls give some space to the text. */
export function useIsWindowTall(): boolean {
  return useSafeAreaFrame().height >= MIN_TALL_WINDOW_HEIGHT;
}
