// A system in its place on the page, with a box for each measure for touch and screen readers.
import { startOfMeasure, type Passage } from '@shafu/notation/edit';
import { drawSystem, type MeasureBox, type System } from '@shafu/notation/engrave';
import { memo, type ReactElement } from 'react';
import { moveCursor } from '../../../stores/editor';
import { extendByTap, selectTouched } from '../../../stores/editor/selecting';
import { editorText } from '../../../strings/editor';
import { multiRestText } from '../../../strings/multiRests';
import { passageText } from '../../../strings/passage';
import type { Colors } from '../../../theme';
import { OutOfRange } from './OutOfRange';
import { Placed } from './Placed';
import { SystemPicture } from './SystemPicture';

const ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: passageText.selectMeasure }];

function perform(action: string, measure: number): void {
  if (action === 'longpress') selectTouched(measure);
  else if (!extendByTap(measure)) moveCursor(startOfMeasure(measure));
}

interface SystemRowProps {
  system: System;
  top: number;
  instrumentId: string;
  passage: Passage | undefined;
  colors: Colors;
}

const reaches = (passage: Passage | undefined, { index, count }: MeasureBox): boolean =>
  passage !== undefined && index <= passage.last.measure && index + count > passage.first.measure;

const MeasureTarget = memo(function MeasureTarget(props: MeasureBox & { selected: boolean }): ReactElement {
  const { index, count, number, extra, continued, selected, ...box } = props;
  const name = count > 1 ? multiRestText.spoken(number, number + count - 1) : editorText.measure(number);
  return (
    <Placed
      {...box}
      accessible
      role="group"
      aria-label={selected ? passageText.selected(name) : name}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => perform(nativeEvent.actionName, index)}
      testID={extra ? 'staff-extra-measure' : `measure-${index + 1}${continued ? '-continued' : ''}`}
    />
  );
});

export const SystemRow = memo(function SystemRow(props: SystemRowProps): ReactElement {
  const { system, top, instrumentId, passage, colors } = props;
  return (
    <Placed x={0} y={top} width={system.format.width} height={system.height}>
      <SystemPicture system={system} colors={colors} />
      <OutOfRange system={system} instrumentId={instrumentId} color={colors.danger} />
      {drawSystem(system).measures.map((box) => (
        <MeasureTarget key={box.index} {...box} selected={reaches(passage, box)} />
      ))}
    </Placed>
  );
});
