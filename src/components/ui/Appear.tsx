import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

const ENTER = FadeIn.duration(200);
const EXIT = FadeOut.duration(120);

/** Fades in and out, unless the system asks for reduced motion. */
export function Appear(props: ViewProps): ReactElement {
  return <Animated.View entering={ENTER} exiting={EXIT} {...props} />;
}
