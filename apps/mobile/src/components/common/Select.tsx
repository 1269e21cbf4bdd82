// The platform's own list of options, laid unseen over whatever shows the chosen one.
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import RNPickerSelect from 'react-native-picker-select';
import { common } from '../../strings/common';
import { useColors, useScheme } from '../../theme';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export interface SelectProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  testID?: string;
}

interface SelectFrameProps<Value extends string> extends SelectProps<Value> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface WheelEvent<Value> {
  nativeEvent: { newValue: Value; newIndex: number | null };
}

const NO_PLACEHOLDER = {};

export function chosenLabel({ options, value }: { options: readonly Option[]; value: string }): string {
  return options.find((option) => option.value === value)?.label ?? '';
}

export function Select<Value extends string>(props: SelectFrameProps<Value>): ReactElement {
  const { label, options, value, onChange, testID, children, style } = props;
  const colors = useColors();
  const dark = useScheme() === 'dark';
  const [active, setActive] = useState(false);
  const turnedTo = useRef(value);
  // The library also reports values that it was given.
  const choose = (next: Value): void => void (next !== value && onChange(next));
  // iOS crashes if a row is selected for a wheel that is turning, so nothing is sent to it until it closes.
  const freeWheel = Platform.OS === 'ios' && {
    onValueChange: undefined,
    onChange: ({ nativeEvent }: WheelEvent<Value>) => {
      turnedTo.current = nativeEvent.newValue;
      // Given an index, the picker would turn the wheel back to `value`.
      nativeEvent.newIndex = null;
    },
  };
  return (
    <View style={style}>
      <View aria-hidden style={active && { backgroundColor: colors.fill }}>
        {children}
      </View>
      <RNPickerSelect
        items={[...options]}
        value={value}
        onValueChange={choose}
        placeholder={NO_PLACEHOLDER}
        doneText={common.done}
        darkTheme={dark}
        onOpen={() => {
          turnedTo.current = value;
          setActive(true);
        }}
        onClose={() => {
          setActive(false);
          choose(turnedTo.current);
        }}
        fixAndroidTouchableBug
        style={pickerStyles}
        touchableWrapperProps={{
          style: StyleSheet.absoluteFill,
          ...(Platform.OS === 'ios' && {
            accessibilityRole: 'button',
            accessibilityLabel: label,
            accessibilityValue: { text: chosenLabel(props) },
          }),
        }}
        pickerProps={{
          testID,
          prompt: label,
          accessibilityLabel: Platform.OS === 'android' ? `${label}、${chosenLabel(props)}` : label,
          onFocus: () => setActive(true),
          onBlur: () => setActive(false),
          ...(freeWheel as object),
        }}
      >
        <View />
      </RNPickerSelect>
    </View>
  );
}

const pickerStyles = {
  viewContainer: StyleSheet.absoluteFill,
  // Without this the list does not open on iOS's new architecture.
  inputIOSContainer: { pointerEvents: 'none' },
  headlessAndroidContainer: { flex: 1 },
  // TalkBack skips a view that is wholly transparent.
  headlessAndroidPicker: { opacity: 0.01 },
  // Below 16 px, Safari zooms the page when the list opens.
  inputWeb: { flex: 1, opacity: 0, fontSize: 17, cursor: 'pointer' },
} as const;
