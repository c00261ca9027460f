import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TEXT_STYLES, type TextVariant } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centred?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...rest
}: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={variant === 'hero' ? 1.3 : undefined}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        centred && styles.centred,
        { color },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', includeFontPadding: false },
  centred: { textAlign: 'center' },
});
