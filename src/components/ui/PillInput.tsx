import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FIELD_HEIGHT, FONTS, RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from './Icon';

export interface PillInputProps extends TextInputProps {
  icon: IconName;
  invalid?: boolean;
  /** A button at the end of the pill. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Hosts, names and passwords are not prose, so the keyboard corrects nothing by default. */
export function PillInput({
  icon,
  invalid,
  trailing,
  onBlur,
  ...input
}: PillInputProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const restingBorder = focused ? palette.good : palette.border;
  return (
    <View
      style={[
        styles.pill,
        {
          backgroundColor: palette.card,
          borderColor: invalid ? palette.failed : restingBorder,
        },
      ]}
    >
      <View style={styles.icon}>
        <Icon name={icon} tone="quiet" />
      </View>
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        placeholderTextColor={palette.quiet}
        cursorColor={palette.good}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: palette.text }]}
        {...input}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  icon: { minWidth: 20, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 10,
    paddingVertical: 0,
    fontFamily: FONTS.regular,
    fontSize: 14,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
