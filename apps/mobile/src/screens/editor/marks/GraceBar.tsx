// Takes the board's place while the pad enters grace notes.
import { graceSlur, markTarget } from '@shafu/notation/edit';
import { GRACE_GLYPHS, NOTE_GLYPHS } from '@shafu/notation/engrave';
import type { ReactElement } from 'react';
import { CheckIcon } from '../../../components/icons';
import { useEditState } from '../../../stores/editor';
import { armGraces, chooseGrace, disarmGraces, slurArmedGraces } from '../../../stores/editor/marksGraces';
import type { GraceEntry } from '../../../stores/editor/marksPending';
import { graceText, lineNames } from '../../../strings/marks';
import { noteValueName } from '../../../strings/music';
import { glyphFace, iconFace } from '../panel/faces';
import { Key } from '../panel/Key';
import { KeyGrid, type BoardPlace } from './KeyGrid';
import { lineFace } from './markFaces';

const LENGTHS = ['eighth', '16th', '32nd'] as const;

export function GraceBar({ place, grace }: { place: BoardPlace; grace: GraceEntry }): ReactElement {
  const { side, slash } = grace;
  const slurred = useEditState((state) => {
    const at = markTarget(state);
    return at !== undefined && graceSlur(state.score.measures, at, side) !== undefined;
  });
  const keys = [
    ...LENGTHS.map((base) => (
      <Key
        key={base}
        instant
        label={noteValueName({ base, dots: 0 })}
        face={glyphFace(NOTE_GLYPHS[base], 6)}
        selected={grace.base === base}
        onPress={() => chooseGrace({ base })}
        testID={`grace-${base}`}
      />
    )),
    <Key
      key="slash"
      instant
      label={graceText.slash}
      caption={graceText.slashCaption}
      face={glyphFace(GRACE_GLYPHS.slashed)}
      selected={slash}
      onPress={() => chooseGrace({ slash: !slash })}
      testID="grace-slash"
    />,
    <Key
      key="after"
      label={graceText.afterNote}
      caption={graceText.afterCaption}
      face={glyphFace(['noteQuarterUp', GRACE_GLYPHS.plain], 6)}
      selected={side === 'after'}
      onPress={() => armGraces(side === 'after' ? 'before' : 'after')}
      testID="grace-after"
    />,
    <Key
      key="slur"
      label={graceText.slur}
      caption={lineNames.slur}
      face={lineFace('slur')}
      selected={slurred}
      onPress={slurArmedGraces}
      testID="grace-slur"
    />,
    <Key
      key="done"
      label={graceText.done}
      caption={graceText.doneCaption}
      face={iconFace(CheckIcon)}
      onPress={disarmGraces}
      testID="grace-done"
    />,
  ];
  return <KeyGrid place={place} least={keys.length} keysFor={() => keys} testID="grace-bar" />;
}
