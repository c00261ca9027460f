import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const { border, card } = usePalette();
  return (
    <View style={[styles.box, { borderColor: border }]}>
      <View style={[styles.band, { backgroundColor: card }]}>
        <AppText variant="bodyStrong" role="heading" aria-level={2}>
          {title}
        </AppText>
      </View>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  band: { paddingHorizontal: GAP, paddingVertical: 10 },
  rows: { padding: 8, gap: 8 },
});
