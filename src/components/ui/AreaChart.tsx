import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/usePalette';

const HEIGHT = 110;
const WIDTH = 300;
const TOP_MARGIN = 6;

/** Needs at least two values. The scale starts at zero. */
export function AreaChart({
  values,
  label,
}: {
  values: readonly number[];
  label: string;
}): ReactElement {
  const { good } = usePalette();
  const peak = Math.max(...values) || 1;
  const points = values.map((value, index) => {
    const x = (index / (values.length - 1)) * WIDTH;
    const y = HEIGHT - 1 - (value / peak) * (HEIGHT - TOP_MARGIN);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  const line = `M${points.join('L')}`;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={`${line}V${HEIGHT}H0Z`} fill={good} fillOpacity={0.15} />
        <Path
          d={line}
          fill="none"
          stroke={good}
          strokeWidth={2}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}
