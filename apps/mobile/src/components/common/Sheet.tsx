// The frame of every modal screen: header, scrolling sections, and its own dialogs and toasts.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { common } from '../../strings/common';
import { iconSize, corners, space, TOUCH_TARGET, useColors } from '../../theme';
import { XIcon } from '../icons';
import { Overlays } from '../overlays/Overlays';
import { AppText } from './AppText';
import { column } from './column';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface SheetProps {
  title: string;
  /** The filled button at the header's right. */
  action?: { label: string; onPress: () => void; disabled?: boolean; testID?: string };
  /** Closing the sheet would lose typed values, so it asks first. */
  dirty?: boolean;
  /** Stays above the scrolling content. */
  top?: ReactNode;
  /** Stays beneath the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function Sheet({
  title,
  action,
  dirty = false,
  top,
  footer,
  children,
  testID,
}: SheetProps): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  // A second tap, while the sheet slides away, must not close the screen beneath.
  const close = (): void => void (navigation.isFocused() && navigation.goBack());
  useDiscardGuard(dirty);
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.page }]}>
      {/* A modal's insets are not those of the window beneath it. */}
      <SafeAreaProvider>
        <SafeAreaView style={styles.fill} testID={testID}>
          <Header
            title={title}
            left={
              <IconButton
                icon={XIcon}
                size={iconSize.row}
                color="text"
                raised
                label={common.close}
                onPress={close}
                testID="sheet-close"
              />
            }
            right={
              action && (
                <Touchable
                  onPress={() => action.onPress()}
                  disabled={action.disabled}
                  testID={action.testID}
                  style={[styles.action, { backgroundColor: colors.tint }]}
                >
                  <AppText variant="cardTitle" color="onTint" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                    {action.label}
                  </AppText>
                </Touchable>
              )
            }
          />
          {top && <View style={[column, styles.top]}>{top}</View>}
          {/* iOS insets the scroll view itself. Android draws edge to edge, and leaves that to the app. */}
          <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.fill}>
            <ScrollView
              automaticallyAdjustKeyboardInsets
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
              contentContainerStyle={[column, styles.content]}
            >
              {children}
            </ScrollView>
            {footer && <View style={[column, styles.footer]}>{footer}</View>}
          </KeyboardAvoidingView>
        </SafeAreaView>
        <Overlays />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 18,
    borderRadius: corners.pill,
  },
  top: { paddingBottom: space.sm, gap: space.sm },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  footer: { paddingTop: space.sm, paddingBottom: space.md, gap: space.sm },
});
