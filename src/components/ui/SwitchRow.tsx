import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { FIELD_HEIGHT, GAP, RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { layout } from './surfaces';

interface Props {
  label: string;
  note: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  note,
  value,
  disabled,
  onChange,
}: Props): ReactElement {
  const { card } = usePalette();
  return (
    <View style={[layout.row, styles.row, { backgroundColor: card }]}>
      <View style={layout.fill}>
        <AppText variant="bodyStrong" tone={disabled ? 'quiet' : 'text'}>
          {label}
        </AppText>
        <AppText variant="caption" tone="quiet">
          {note}
        </AppText>
      </View>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        hitSlop={GAP}
        style={disabled && styles.disabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
  row: {
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: GAP,
    paddingVertical: 8,
    borderRadius: RADIUS.row,
  },
});
