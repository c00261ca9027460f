import type { ReactElement } from 'react';
import { Platform, type ViewProps } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

const ENTER = FadeIn.duration(200);
// In a browser the exit would be played by a copy, which screen readers take for a second one.
const EXIT = Platform.OS === 'web' ? undefined : FadeOut.duration(120);

/** Fades in and out, unless the system asks for reduced motion. */
export function Appear(props: ViewProps): ReactElement {
  return <Animated.View entering={ENTER} exiting={EXIT} {...props} />;
}
