import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Without the ring, for use inside a field or a card. */
  bare?: boolean;
  busy?: boolean;
  testID?: string;
}

export function RoundButton({
  icon,
  label,
  onPress,
  bare,
  busy,
  testID,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        !bare && styles.ring,
        { borderColor: palette.border },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={palette.quiet} />
      ) : (
        <Icon name={icon} tone={bare ? 'quiet' : 'text'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  ring: { borderWidth: 1 },
});
