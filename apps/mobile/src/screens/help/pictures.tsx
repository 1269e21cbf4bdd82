// Controls as their screens draw them, for Help to show beside its words. None of them can be pressed.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip } from '../../components/common';
import { ChevronsUpDownIcon, type IconComponent } from '../../components/icons';
import { editorText } from '../../strings/editor';
import { iconSize, corners, space, TOUCH_TARGET, type Colors } from '../../theme';
import { markKey } from '../editor/marks/kinds';
import { iconFace, type Face } from '../editor/panel/faces';

export type ControlPicture = (colors: Colors) => ReactElement;

export function key(face: Face, caption?: string): ControlPicture {
  return function KeyPicture(colors) {
    return (
      <View style={[styles.key, { backgroundColor: colors.fill }]}>
        <View style={styles.face}>{face(colors.text)}</View>
        {caption && (
          <AppText variant="caption" color="secondary" allowFontScaling={false}>
            {caption}
          </AppText>
        )}
      </View>
    );
  };
}

export const iconKey = (icon: IconComponent, caption?: string): ControlPicture =>
  key(iconFace(icon), caption);

export const markKeys = (...ids: string[]): ControlPicture[] => ids.map((id) => key(markKey(id).face));

/** What has no key round it: a sign on the staff, or an icon in a bar, a menu or a row. */
export function sign(face: Face, color: keyof Colors = 'text'): ControlPicture {
  return function SignPicture(colors) {
    return <View style={styles.sign}>{face(colors[color])}</View>;
  };
}

export const icon = (shown: IconComponent): ControlPicture => sign(iconFace(shown), 'tint');

export function chip(label: string, tone?: 'warning'): ControlPicture {
  return function ChipPicture() {
    return <Chip label={label} tone={tone} />;
  };
}

export function pad(tone: 'tint' | 'warning'): ControlPicture {
  return function PadPicture(colors) {
    return (
      <View style={[styles.key, styles.pad, { borderColor: colors[tone] }]}>
        <ChevronsUpDownIcon size={iconSize.row} color={colors[tone]} />
        <AppText variant="label" color={`${tone}Text`} allowFontScaling={false}>
          {tone === 'tint' ? editorText.enters : editorText.corrects}
        </AppText>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  key: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.field,
  },
  face: { minHeight: 26, justifyContent: 'center' },
  sign: { minWidth: 28, minHeight: 28, alignItems: 'center', justifyContent: 'center' },
  pad: { borderWidth: 1.5, paddingVertical: space.xs },
});
