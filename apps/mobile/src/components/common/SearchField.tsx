// The rounded search field above a list.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { common } from '../../strings/common';
import { iconSize, TOUCH_TARGET, useColors } from '../../theme';
import { CircleXIcon, SearchIcon } from '../icons';
import { IconButton, IconFace } from './IconButton';
import { TextEntry } from './TextEntry';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  testID?: string;
}

export function SearchField({ label, value, onChange, testID }: SearchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.frame}>
      <TextEntry
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        role="searchbox"
        enterKeyHint="search"
        testID={testID}
        style={[styles.input, { backgroundColor: colors.card }]}
      />
      <View style={styles.glass}>
        <IconFace icon={SearchIcon} size={iconSize.row} color="secondary" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon={CircleXIcon}
            size={iconSize.row}
            color="secondary"
            label={common.clearSearch}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingHorizontal: TOUCH_TARGET - 2, fontSize: 16 },
  glass: { position: 'absolute', left: 0, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
