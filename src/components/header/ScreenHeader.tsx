import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';
import { HeaderBar } from './HeaderBar';

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Buttons or a chip, at the end. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: Props): ReactElement {
  return (
    <HeaderBar>
      {onBack && (
        <RoundButton icon="chevron-left" label="Go back" onPress={onBack} />
      )}
      <View style={[styles.titles, onBack && styles.afterButton]}>
        <AppText
          variant="title"
          role="heading"
          aria-level={1}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" tone="quiet" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  afterButton: { marginLeft: 4 },
});
