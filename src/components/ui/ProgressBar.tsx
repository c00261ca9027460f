import type { ReactElement } from 'react';
import { Easing, Platform, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';

/** Glides for most of the time until the next poll. */
const GLIDE = { duration: 1500, easing: Easing.linear };

interface Props {
  label: string;
  /** Null when not known. */
  percent: number | null;
  /** Keeps a bar with no percentage moving, to show that work is going on. */
  working: boolean;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({
  label,
  percent,
  working,
  tone = 'good',
  height = 4,
}: Props): ReactElement {
  const palette = usePalette();
  const animated = !useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent ?? undefined}
    >
      <Bar
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={palette[tone]}
        unfilledColor={palette.border}
        progress={(percent ?? 0) / 100}
        indeterminate={animated && working && percent === null}
        animated={animated}
        animationType="timing"
        animationConfig={GLIDE}
        useNativeDriver={Platform.OS !== 'web'}
      />
    </View>
  );
}
