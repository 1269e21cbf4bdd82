// An icon button that opens the system's own menu.
import { MenuView, type MenuComponentRef } from '@react-native-menu/menu';
import { useRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useColors, useScheme } from '../../theme';
import { raiseTapShield } from '../overlays/TapShield';
import { IconFace } from './IconButton';
import type { MenuProps } from './menuTypes';

export function Menu({ label, items, testID, ...face }: MenuProps): ReactElement {
  const colors = useColors();
  const menu = useRef<MenuComponentRef>(null);
  return (
    <MenuView
      ref={menu}
      testID={testID}
      themeVariant={useScheme()}
      isAnchoredToRight
      actions={items.map(({ id, title, symbol }) => ({
        id,
        title,
        // Without a colour, the new architecture draws the symbol transparent.
        ...(Platform.OS === 'ios' && { image: symbol, imageColor: colors.text }),
      }))}
      onCloseMenu={raiseTapShield}
      onPressAction={({ nativeEvent }) => items.find(({ id }) => id === nativeEvent.event)?.onSelect()}
    >
      <View
        accessible
        role="button"
        aria-label={label}
        // TalkBack sends a click, not the touch that the menu listens for.
        {...(Platform.OS === 'android' && {
          accessibilityActions: [{ name: 'activate' }],
          onAccessibilityAction: () => menu.current?.show(),
        })}
      >
        <IconFace {...face} />
      </View>
    </MenuView>
  );
}
