// The common marks, one tap each. The more room there is, the more of them it shows.
import { GRACE_GLYPHS } from '@shafu/notation/engrave';
import { memo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { EllipsisIcon, TypeIcon } from '../../../components/icons';
import { armGraces } from '../../../stores/editor/marksGraces';
import { useMarksStore } from '../../../stores/editor/marksPending';
import { cancelHold } from '../../../stores/editor/pad';
import { goTo } from '../../../stores/routing';
import { graceText, markNames, marksText } from '../../../strings/marks';
import { glyphFace, iconFace } from '../panel/faces';
import { Key } from '../panel/Key';
import { GraceBar } from './GraceBar';
import { KeyGrid, type BoardPlace } from './KeyGrid';
import { MarkKey } from './MarkKey';

/** Each half is cut off at its end to fit, so the commonest in real parts come first. */
const FIRST_HALF =
  'crescendo diminuendo accent tenuto marcato staccatissimo fermata trill grace breath turn trillLine octaveUp stem-up stem-down'.split(
    ' ',
  );
const SECOND_HALF = 'pp p mp mf f ff sf courtesy cresc dim fp fz sfz ppp fff sfp rf'.split(' ');
const DOORS = ['words', 'more'];
const ON_PANEL = ['slur', 'staccato'];
const LEAST_KEYS = 14;

function openSheet(route: 'Words' | 'Marks'): void {
  cancelHold();
  goTo(route);
}

const OWN_KEYS: Partial<Record<string, ReactElement>> = {
  words: (
    <Key
      key="words"
      label={markNames.words}
      caption={markNames.words}
      face={iconFace(TypeIcon)}
      onPress={() => openSheet('Words')}
      testID="mark-words"
    />
  ),
  more: (
    <Key
      key="more"
      label={marksText.more}
      caption={marksText.moreCaption}
      face={iconFace(EllipsisIcon)}
      onPress={() => openSheet('Marks')}
      testID="mark-more"
    />
  ),
  grace: (
    <Key
      key="grace"
      label={graceText.name}
      caption={graceText.caption}
      face={glyphFace(GRACE_GLYPHS.slashed)}
      onPress={() => armGraces('before')}
      testID="mark-grace"
    />
  ),
  courtesy: <MarkKey key="courtesy" id="courtesy" caption={marksText.courtesyCaption} />,
};

/** A row too short for all the levels drops the rarest of them, and not sf. */
function secondHalf(count: number): string[] {
  const dropped = ['mp', 'pp', 'mf'].slice(0, Math.max(0, LEAST_KEYS / 2 - count));
  return SECOND_HALF.filter((id) => !dropped.includes(id)).slice(0, count);
}

/** An open line or a lock from the sheet needs a key to end it, and borrows those of the rarest marks. */
function keyIds(room: number, needed: readonly string[]): string[] {
  const half = Math.min(Math.floor(room / 2), SECOND_HALF.length);
  const [first, second] = [FIRST_HALF.slice(0, half - DOORS.length), secondHalf(half)];
  const guests = [...new Set(needed)].filter((id) => ![...ON_PANEL, ...first, ...second].includes(id));
  const yielding = first.filter((id) => !needed.includes(id)).reverse();
  return [...first.map((id) => guests[yielding.indexOf(id)] ?? id), ...DOORS, ...second];
}

interface MarksBoardProps {
  open: boolean;
  place: BoardPlace;
}

export const MarksBoard = memo(function MarksBoard({ open, place }: MarksBoardProps): ReactElement | null {
  const grace = useMarksStore((marks) => marks.grace);
  const needed = useMarksStore(
    useShallow((marks) => [...marks.open.map(({ line }) => line), ...marks.locked.map(({ kind }) => kind)]),
  );
  if (grace) return <GraceBar place={place} grace={grace} />;
  if (!open) return null;
  const keysFor = (room: number): ReactElement[] =>
    keyIds(room, needed).map((id) => OWN_KEYS[id] ?? <MarkKey key={id} id={id} />);
  return <KeyGrid place={place} least={LEAST_KEYS} keysFor={keysFor} testID="marks-strip" />;
});
