// The browser has no system menu, so a popover shows the same items.
import { useRef, useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FLOATING_SHADOW, iconSize, corners, space, TOUCH_TARGET, useColors } from '../../theme';
import { raiseTapShield } from '../overlays/TapShield';
import { AppText } from './AppText';
import { IconFace } from './IconButton';
import type { MenuProps } from './menuTypes';
import { Touchable } from './Touchable';

const WIDTH = 248;
const ITEM_HEIGHT = TOUCH_TARGET + 2;

export function Menu({ label, items, testID, ...face }: MenuProps): ReactElement {
  const colors = useColors();
  const window = useWindowDimensions();
  const button = useRef<View>(null);
  const [corner, setCorner] = useState<{ top: number; left: number; width: number } | null>(null);
  const close = (): void => {
    raiseTapShield();
    setCorner(null);
  };
  const open = (): void =>
    button.current?.measureInWindow((x, y, width, height) => {
      const top = y + height + space.xs;
      // In landscape a long menu takes two columns, so that its last items are not hidden.
      const isLow = top + items.length * ITEM_HEIGHT + space.md > window.height;
      const across = isLow && window.width > 2 * WIDTH + space.md ? 2 * WIDTH : WIDTH;
      setCorner({ top, left: Math.max(space.sm, x + width - across), width: across });
    });

  return (
    <View ref={button}>
      <Touchable
        aria-label={label}
        aria-haspopup="menu"
        aria-expanded={corner !== null}
        onPress={open}
        testID={testID}
      >
        <IconFace {...face} />
      </Touchable>
      {corner && (
        <Modal transparent onRequestClose={close}>
          <ScrollView
            role="menu"
            aria-label={label}
            contentContainerStyle={styles.items}
            style={[
              styles.popover,
              corner,
              {
                maxHeight: window.height - corner.top - space.sm,
                backgroundColor: colors.card,
                borderColor: colors.faintLine,
              },
            ]}
          >
            {items.map(({ id, title, icon: Icon, onSelect }) => (
              <Touchable
                key={id}
                role="menuitem"
                testID={id}
                style={styles.item}
                onPress={() => {
                  close();
                  onSelect();
                }}
              >
                <AppText variant="row" style={styles.title}>
                  {title}
                </AppText>
                <Icon size={iconSize.row} color={colors.text} />
              </Touchable>
            ))}
          </ScrollView>
          <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  popover: {
    position: 'absolute',
    zIndex: 1,
    paddingVertical: space.xs,
    borderRadius: corners.dialog,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  items: { flexDirection: 'row', flexWrap: 'wrap' },
  item: {
    // The popover's border takes a point on each side.
    width: WIDTH - 2,
    minHeight: ITEM_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderRadius: corners.card,
    outlineOffset: -2,
  },
  title: { flex: 1 },
});
