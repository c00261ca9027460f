import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GAP } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  /** `loading` shows a spinner. */
  icon: IconName | 'loading';
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons, under the text. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'quiet',
  title,
  message,
  children,
}: Props): ReactElement {
  const { good } = usePalette();
  return (
    <View style={styles.box}>
      <View style={styles.mark}>
        {icon === 'loading' ? (
          <ActivityIndicator aria-hidden size="large" color={good} />
        ) : (
          <Icon name={icon} tone={tone} size={40} />
        )}
      </View>
      <AppText variant="title" role="heading" aria-level={2} centred>
        {title}
      </AppText>
      {!!message && (
        <AppText tone="quiet" centred>
          {message}
        </AppText>
      )}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2 * GAP,
    paddingVertical: 3 * GAP,
    gap: 4,
  },
  mark: { alignItems: 'center', marginBottom: GAP },
  buttons: { marginTop: GAP, gap: GAP },
});
