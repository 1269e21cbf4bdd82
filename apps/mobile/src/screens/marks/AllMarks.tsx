// Every mark, by group. A tap puts it on the note, or takes it off, and closes the sheet.
import { momentsIn, type GraceSide, type Press } from '@shafu/notation/edit';
import { GRACE_GLYPHS } from '@shafu/notation/engrave';
import { markRule, type Measure, type Position } from '@shafu/notation/model';
import { useState, type ReactElement } from 'react';
import { Section, SwitchRow } from '../../components/common';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { pressMarks, toggleLock, useIsLocked, useIsOn } from '../../stores/editor/marks';
import { armGraces } from '../../stores/editor/marksGraces';
import { useMarksStore } from '../../stores/editor/marksPending';
import { graceText, marksText } from '../../strings/marks';
import { MARK_KEYS, markKey, type Group, type MarkKeySpec } from '../editor/marks/kinds';
import { glyphFace } from '../editor/panel/faces';
import { MomentRow } from './choiceRows';
import { momentNames } from './places';
import { Tile, Tiles } from './Tiles';
import type { Finish } from './useFinish';

const GROUPS = Object.keys(marksText.groups) as Group[];
const GROUPS_AT_FIRST = 2;
const ANOTHER_SLUR: MarkKeySpec = {
  ...markKey('slur'),
  id: 'another-slur',
  label: marksText.anotherSlur,
  press: { line: 'slur', adds: true },
};
const FOOTERS: Partial<Record<Group, string>> = {
  articulations: marksText.lockHint,
  lines: marksText.lineHint,
  octaves: marksText.lineHint,
  clefs: marksText.clefHint,
};

function MarkTile({
  spec,
  moment,
  finish,
}: {
  spec: MarkKeySpec;
  moment: number;
  finish: Finish;
}): ReactElement {
  const { id, label, face, group, lock } = spec;
  const press: Press =
    'mark' in spec.press && markRule(spec.press.mark.kind).several ? { ...spec.press, moment } : spec.press;
  const [on, locked] = [useIsOn(press), useIsLocked(press)];
  return (
    <Tile
      label={label}
      face={face}
      named={group !== 'dynamics'}
      selected={on && !press.adds}
      onPress={() => finish(() => (locked ? toggleLock(lock!) : pressMarks(press)))}
      onLongPress={lock && (() => finish(() => toggleLock(lock)))}
      testID={`more-${id}`}
    />
  );
}

function GraceTile({ side, finish }: { side: GraceSide; finish: Finish }): ReactElement {
  const face = glyphFace(
    side === 'before' ? [GRACE_GLYPHS.slashed, 'noteQuarterUp'] : ['noteQuarterUp', GRACE_GLYPHS.plain],
    6.5,
  );
  return (
    <Tile
      named
      label={graceText.sides[side]}
      face={face}
      onPress={() => finish(() => armGraces(side))}
      testID={`more-grace-${side}`}
    />
  );
}

function KeepsPlacesRow({ of }: { of: 'clefs' | 'octaves' }): ReactElement {
  const keepsPlaces = useMarksStore((marks) => marks.keepsPlaces);
  return (
    <SwitchRow
      title={marksText.keepsPlaces}
      subtitle={marksText.keepsPlacesHint(keepsPlaces[of])}
      value={keepsPlaces[of]}
      onChange={(keeps) => useMarksStore.setState({ keepsPlaces: { ...keepsPlaces, [of]: keeps } })}
      testID={`${of}-keep-places`}
    />
  );
}

interface AllMarksProps {
  measures: readonly Measure[];
  at: Position | undefined;
  finish: Finish;
}

export function AllMarks({ measures, at, finish }: AllMarksProps): ReactElement[] {
  const [moment, setMoment] = useState(0);
  const moments = at ? momentNames(measures, momentsIn(measures, at)) : [];
  return GROUPS.slice(0, useIsFirstFrame() ? GROUPS_AT_FIRST : undefined).map((group) => (
    <Section key={group} title={marksText.groups[group]} footer={FOOTERS[group]}>
      <Tiles>
        {[...MARK_KEYS, ANOTHER_SLUR]
          .filter((spec) => spec.group === group)
          .map((spec) => (
            <MarkTile key={spec.id} spec={spec} moment={moment} finish={finish} />
          ))}
        {group === 'ornaments' &&
          (['before', 'after'] as const).map((side) => <GraceTile key={side} side={side} finish={finish} />)}
      </Tiles>
      {group === 'dynamics' && moments.length > 1 && (
        <MomentRow labels={moments} index={moment} onChange={setMoment} testID="more-moment" />
      )}
      {(group === 'clefs' || group === 'octaves') && <KeepsPlacesRow of={group} />}
    </Section>
  ));
}
