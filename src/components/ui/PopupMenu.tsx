import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';
import { RADIUS, TEXT_STYLES } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from './Icon';

export interface MenuEntry {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface Props {
  renderButton: (open: () => void) => ReactElement;
  entries: readonly MenuEntry[];
}

const iconOf = (name: IconName) => (): ReactElement => (
  <Icon name={name} tone="quiet" />
);

export function PopupMenu({ renderButton, entries }: Props): ReactElement {
  const { border } = usePalette();
  const [visible, setVisible] = useState(false);
  return (
    <Menu
      visible={visible}
      onDismiss={() => setVisible(false)}
      anchor={renderButton(() => setVisible(true))}
      anchorPosition="bottom"
      contentStyle={[styles.sheet, { borderColor: border }]}
    >
      {entries.map(({ label, icon, onPress }, index) => (
        <Menu.Item
          key={index}
          title={label}
          accessibilityLabel={label}
          leadingIcon={iconOf(icon)}
          titleStyle={TEXT_STYLES.bodyStrong}
          containerStyle={styles.item}
          onPress={() => {
            setVisible(false);
            onPress();
          }}
        />
      ))}
    </Menu>
  );
}

const styles = StyleSheet.create({
  sheet: { borderWidth: 1, borderRadius: RADIUS.row },
  item: { alignItems: 'center' },
});
