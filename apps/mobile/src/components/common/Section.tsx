// A small grey title over a rounded group of rows.
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space, useColors } from '../../theme';
import { AppText } from './AppText';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Separator(): ReactElement {
  return <View style={[styles.separator, { backgroundColor: useColors().faintLine }]} />;
}

export function Section({ title, footer, children }: SectionProps): ReactElement {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title ? (
        <AppText variant="secondary" color="secondary" role="heading" style={styles.aside}>
          {title}
        </AppText>
      ) : null}
      <View style={[styles.group, { backgroundColor: colors.card }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <AppText variant="secondary" color="secondary" style={styles.aside}>
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  aside: { paddingHorizontal: space.md },
  group: { borderRadius: corners.card, overflow: 'hidden' },
  separator: { height: 1, marginLeft: space.md },
});
