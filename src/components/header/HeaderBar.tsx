import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { layout } from '../ui/surfaces';

export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const { border } = usePalette();
  return (
    <View style={[layout.row, styles.bar, { borderColor: border }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    paddingHorizontal: GAP,
    paddingVertical: 8,
    borderBottomWidth: 1,
  },
});
