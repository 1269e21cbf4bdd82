// Rows and controls bound by name to the form around them (react-hook-form's FormProvider).
import type { ReactElement, ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { iconSize, corners, space, TOUCH_TARGET, useColors } from '../../theme';
import { AppText, TextEntry, Row, SelectRow, SwitchRow, type Option } from '../common';
import type { TextEntryProps } from '../common/TextEntry';
import type { RowProps } from '../common/Row';
import { chosenLabel, Select } from '../common/Select';
import { ChevronsUpDownIcon } from '../icons';

interface Bound {
  name: string;
  testID?: string;
}

interface FieldRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'note'> {
  /** The field whose error the row shows. */
  name: string;
  /** Gives the controls all the width that a short title leaves. */
  wide?: boolean;
  children: ReactNode;
}

export function FieldRow({ name, wide, children, ...row }: FieldRowProps): ReactElement {
  const { errors } = useFormState({ name });
  return (
    <Row
      {...row}
      error={errors[name]?.message as string | undefined}
      field={<View style={[styles.controls, wide && styles.wide]}>{children}</View>}
    />
  );
}

/** A word or sign between a row's controls. */
export function Sign({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="row" color="secondary">
      {children}
    </AppText>
  );
}

function TextBox({ name, ...input }: Bound & TextEntryProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <TextEntry
      {...input}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      invalid={fieldState.invalid}
    />
  );
}

export function NumberBox(props: Bound & TextEntryProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <TextBox
      {...props}
      inputMode="numeric"
      selectTextOnFocus
      style={[styles.number, { width: 68 * fontScale }]}
    />
  );
}

interface SelectBoxProps extends Bound {
  label: string;
  options: readonly Option[];
  /** A field whose rule depends on this one. */
  rechecks?: string;
  /** Shown while the field is `UNCHOSEN`. */
  unchosen?: string;
}

export function SelectBox({ name, rechecks, unchosen, ...select }: SelectBoxProps): ReactElement {
  const colors = useColors();
  const { value: chosen, onChange } = useController({ name, rules: { deps: rechecks } }).field;
  const value = chosen || unchosen;
  return (
    <Select
      {...select}
      value={value}
      onChange={onChange}
      style={[styles.select, { backgroundColor: colors.fill }]}
    >
      <View style={styles.selectFace}>
        <AppText variant="row">{chosenLabel({ options: select.options, value })}</AppText>
        <ChevronsUpDownIcon size={iconSize.small} color={colors.secondary} />
      </View>
    </Select>
  );
}

export function NumberField({
  name,
  testID,
  ...row
}: Bound & Pick<RowProps, 'title' | 'subtitle' | 'note'>): ReactElement {
  return (
    <FieldRow name={name} {...row}>
      <NumberBox name={name} label={row.title} testID={testID} />
    </FieldRow>
  );
}

interface TextFieldProps extends Bound, Pick<FieldRowProps, 'title' | 'wide'> {
  placeholder: string;
}

export function TextField({ name, title, wide, ...input }: TextFieldProps): ReactElement {
  return (
    <FieldRow name={name} title={title} wide={wide}>
      <TextBox {...input} name={name} label={title} style={wide ? styles.longText : styles.shortText} />
    </FieldRow>
  );
}

interface SelectFieldProps extends Bound, Pick<RowProps, 'title' | 'subtitle' | 'note'> {
  options: readonly Option[];
  onChosen?: (value: string) => void;
}

export function SelectField({ name, onChosen, ...row }: SelectFieldProps): ReactElement {
  const { value, onChange } = useController({ name }).field;
  const choose = (chosen: string): void => {
    onChange(chosen);
    onChosen?.(chosen);
  };
  return <SelectRow {...row} value={value} onChange={choose} />;
}

export function SwitchField({ name, ...row }: Bound & Pick<RowProps, 'title' | 'subtitle'>): ReactElement {
  const { value, onChange } = useController({ name }).field;
  return <SwitchRow {...row} value={value} onChange={onChange} />;
}

const styles = StyleSheet.create({
  controls: {
    maxWidth: '100%',
    marginLeft: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
  },
  wide: { flexGrow: 100, flexBasis: 170 },
  longText: { width: '100%' },
  shortText: { width: 168, textAlign: 'center' },
  number: { textAlign: 'center', paddingHorizontal: space.xs },
  select: { borderRadius: corners.field, overflow: 'hidden' },
  selectFace: {
    minWidth: 68,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingLeft: 12,
    paddingRight: space.sm,
  },
});
