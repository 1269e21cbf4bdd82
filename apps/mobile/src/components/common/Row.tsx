// One row of a section: icon, title, subtitle, and a value or control at the right.
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, iconSize, space, TOUCH_TARGET, useColors } from '../../theme';
import { CheckIcon, ChevronDownIcon, ChevronRightIcon, type IconComponent } from '../icons';
import { AppText } from './AppText';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** In place of an icon: a music glyph, say. */
  leading?: ReactNode;
  value?: string;
  /** In the value's place. Like the value, it drops beneath the title when large text leaves no room. */
  field?: ReactNode;
  /** A small control at the right. */
  children?: ReactNode;
  /** Beneath the value: what it amounts to. */
  note?: string;
  /** In red, in the note's place. */
  error?: string;
  onPress?: () => void;
  /** A row that acts at once is tinted or red; one that leads on has a chevron. */
  kind?: 'action' | 'destructive' | 'link';
  /** Makes the row one of a set of choices, ticked when true. */
  checked?: boolean;
  /** Makes the row one that opens and closes what follows it. */
  expanded?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Row(props: RowProps): ReactElement {
  const {
    title,
    subtitle,
    icon: Icon,
    leading,
    value,
    field,
    children,
    note,
    error,
    onPress,
    kind,
    checked,
    expanded,
    disabled,
    testID,
  } = props;
  const colors = useColors();
  const ink = kind === 'destructive' ? 'dangerText' : kind === 'action' ? 'tintText' : 'text';
  const Chevron = expanded ? ChevronDownIcon : ChevronRightIcon;
  const content = (
    <>
      <View style={[styles.line, disabled && styles.disabled]}>
        {Icon ? (
          <Icon size={iconSize.row} color={kind === 'destructive' ? colors.danger : colors.tint} />
        ) : (
          leading
        )}
        <View style={styles.body}>
          <View style={styles.words}>
            <AppText variant="row" color={ink}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="secondary" color="secondary">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {value ? (
            <AppText variant="row" color="secondary" style={styles.value}>
              {value}
            </AppText>
          ) : null}
          {field}
        </View>
        {children}
        {checked && <CheckIcon size={iconSize.row} color={colors.tint} />}
        {(kind === 'link' || expanded !== undefined) && (
          <Chevron size={iconSize.row} color={colors.secondary} />
        )}
      </View>
      {error || note ? (
        <AppText
          variant="secondary"
          color={error ? 'dangerText' : 'secondary'}
          role={error ? 'alert' : undefined}
          style={styles.note}
        >
          {error || note}
        </AppText>
      ) : null}
    </>
  );
  if (!onPress) return <View testID={testID}>{content}</View>;
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      aria-expanded={expanded}
      onPress={() => onPress()}
      disabled={disabled}
      testID={testID}
      style={({ pressed }) => pressed && { backgroundColor: colors.fill }}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  words: { flexGrow: 1, maxWidth: '100%', paddingVertical: 10 },
  value: { maxWidth: '100%', marginLeft: 'auto', textAlign: 'right', paddingVertical: 10 },
  note: { marginTop: -space.xs, paddingHorizontal: space.md, paddingBottom: 10, textAlign: 'right' },
  disabled: { opacity: DISABLED_OPACITY },
});
