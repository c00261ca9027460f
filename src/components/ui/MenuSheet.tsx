import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { FIELD_HEIGHT, GAP } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout, useCardStyle } from './surfaces';
import { Touchable } from './Touchable';

export interface MenuEntry {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface Props {
  title: string;
  renderButton: (open: () => void) => ReactElement;
  entries: readonly MenuEntry[];
}

/** A menu within reach of the thumb. Paper's own closes itself if opened soon after it mounts. */
export function MenuSheet({
  title,
  renderButton,
  entries,
}: Props): ReactElement {
  const card = useCardStyle();
  const [isOpen, setOpen] = useState(false);
  const open = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <>
      {renderButton(open)}
      {isOpen && (
        <Portal>
          <Modal
            visible
            onDismiss={() => setOpen(false)}
            overlayAccessibilityLabel="Close menu"
            style={styles.position}
            contentContainerStyle={[card, styles.sheet]}
          >
            <AppText
              variant="captionStrong"
              tone="quiet"
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </AppText>
            <ScrollView role="menu" aria-label={title}>
              {entries.map(({ label, icon, onPress }, index) => (
                <Touchable
                  key={index}
                  role="menuitem"
                  aria-label={label}
                  style={[layout.row, styles.entry]}
                  onPress={() => {
                    setOpen(false);
                    onPress();
                  }}
                >
                  <Icon name={icon} tone="quiet" />
                  <AppText variant="title">{label}</AppText>
                </Touchable>
              ))}
            </ScrollView>
          </Modal>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  position: { justifyContent: 'flex-end', padding: GAP },
  sheet: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '80%',
    alignSelf: 'center',
    gap: 0,
  },
  title: { flexShrink: 0, padding: 8 },
  entry: { minHeight: FIELD_HEIGHT, paddingHorizontal: 8, gap: 16 },
});
