import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/usePalette';
import { layout } from './surfaces';

/** Lists scroll under the home bar and pad their own end. */
const EDGES = ['top', 'left', 'right'] as const;

/** Android is edge-to-edge, so there too the window does not shrink for the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { page } = usePalette();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: page }]}
    >
      <SafeAreaView edges={EDGES} style={layout.fill}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
