import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { GAP } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout, useCardStyle } from './surfaces';

function ProblemToast({ message }: { message?: string }): ReactElement {
  const { warning } = usePalette();
  return (
    <View
      accessible
      role="alert"
      aria-live="assertive"
      style={[
        useCardStyle(),
        layout.row,
        styles.toast,
        { borderColor: warning },
      ]}
    >
      <Icon name="circle-exclamation" tone="warning" />
      <AppText variant="bodyStrong">{message}</AppText>
    </View>
  );
}

const CONFIG: ToastConfig = {
  problem: ({ text1 }) => <ProblemToast message={text1} />,
};

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      bottomOffset={bottom + 2 * GAP}
      visibilityTime={5000}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '94%', maxWidth: 480, padding: 16 },
});
