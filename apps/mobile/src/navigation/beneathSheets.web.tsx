// In a browser the stack takes a screen beneath a modal out of the layout, and closing the modal must lay it out anew.
// So sheets count as transparent, and a covered screen is hidden in a way that keeps its layout.
import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

export const SHEET_OPTIONS: NativeStackNavigationOptions = { presentation: 'transparentModal' };

function Coverable({ children }: { children: ReactElement }): ReactElement {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

export const screenLayout = ({ children }: { children: ReactElement }): ReactElement => (
  <Coverable>{children}</Coverable>
);

const styles = StyleSheet.create({
  screen: { flex: 1, contain: 'strict' } as ViewStyle,
  covered: { contentVisibility: 'hidden' } as ViewStyle,
});
