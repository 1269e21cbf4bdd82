// A row that shows one of a list of options, and opens the list.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSize, space, useColors } from '../../theme';
import { ChevronsUpDownIcon } from '../icons';
import { Row, type RowProps } from './Row';
import { chosenLabel, Select, type SelectProps } from './Select';

export type SelectRowProps<Value extends string> = Omit<SelectProps<Value>, 'label'> &
  Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'note'>;

export function SelectRow<Value extends string>({
  title,
  subtitle,
  icon,
  note,
  ...select
}: SelectRowProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <Select {...select} label={[title, subtitle, note].filter(Boolean).join('、')}>
      <Row title={title} subtitle={subtitle} icon={icon} note={note} value={chosenLabel(select)}>
        <View style={styles.chevrons}>
          <ChevronsUpDownIcon size={iconSize.small} color={colors.secondary} />
        </View>
      </Row>
    </Select>
  );
}

const styles = StyleSheet.create({
  chevrons: { marginLeft: -space.sm },
});
