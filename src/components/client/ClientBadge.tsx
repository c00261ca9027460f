import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import type { ClientReport } from '../../types/client';
import { Icon } from '../ui/Icon';

const PLATFORM_ICONS = {
  windows: 'windows',
  linux: 'linux',
  mac: 'apple',
} as const;

export function ClientBadge({
  report,
}: {
  report: ClientReport;
}): ReactElement {
  const { page, border, card, good, quiet } = usePalette();
  return (
    <View
      style={[styles.badge, { backgroundColor: page, borderColor: border }]}
    >
      <Icon
        name={report.platform ? PLATFORM_ICONS[report.platform] : 'desktop'}
        size={17}
      />
      <View
        style={[
          styles.dot,
          { backgroundColor: report.online ? good : quiet, borderColor: card },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  dot: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
