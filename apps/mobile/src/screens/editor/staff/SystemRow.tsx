// A system in its place on the page, with a box for each measure for touch and screen readers.
import { startOfMeasure } from '@shafu/notation/edit';
import { drawSystem, type MeasureBox, type System } from '@shafu/notation/engrave';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { moveCursor, useEditorStore } from '../../../stores/editor';
import { extendByTap, selectTouched } from '../../../stores/editor/selecting';
import { editorText } from '../../../strings/editor';
import { multiRestText } from '../../../strings/multiRests';
import { passageText } from '../../../strings/passage';
import type { Colors } from '../../../theme';
import { OutOfRange } from './OutOfRange';
import { SystemPicture } from './SystemPicture';

const ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: passageText.selectMeasure }];

function perform(action: string, measure: number): void {
  if (action === 'longpress') selectTouched(measure);
  else if (!extendByTap(measure)) moveCursor(startOfMeasure(measure));
}

interface DrawnSystemProps {
  system: System;
  top: number;
  colors: Colors;
}

const MeasureTarget = memo(function MeasureTarget(props: MeasureBox): ReactElement {
  const { index, count, number, extra, continued, x, y, width, height } = props;
  const selected = useEditorStore(
    ({ passage }) =>
      passage !== undefined && index <= passage.last.measure && index + count > passage.first.measure,
  );
  const name = count > 1 ? multiRestText.spoken(number, number + count - 1) : editorText.measure(number);
  return (
    <View
      accessible
      role="group"
      aria-label={selected ? passageText.selected(name) : name}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => perform(nativeEvent.actionName, index)}
      testID={extra ? 'staff-extra-measure' : `measure-${index + 1}${continued ? '-continued' : ''}`}
      style={[styles.placed, { left: x, top: y, width, height }]}
    />
  );
});

const DrawnSystem = memo(function DrawnSystem({ system, top, colors }: DrawnSystemProps): ReactElement {
  return (
    <View style={[styles.placed, { top, width: system.format.width, height: system.height }]}>
      <SystemPicture system={system} colors={colors} />
      <OutOfRange system={system} color={colors.danger} />
      {drawSystem(system).measures.map((box) => (
        <MeasureTarget key={box.index} {...box} />
      ))}
    </View>
  );
});

/** A system out of view is drawn after the frame, so that a touch waits only for those that can be seen. */
export const SystemRow = memo(function SystemRow({
  system,
  inView,
  ...props
}: DrawnSystemProps & { inView: boolean }): ReactElement | null {
  const deferred = useDeferredValue<System | null>(system, null);
  const shown = inView ? system : deferred;
  return shown && <DrawnSystem system={shown} {...props} />;
});

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
});
