import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** True on a small phone or with large text, where decoration gives way to words. */
export function useCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
