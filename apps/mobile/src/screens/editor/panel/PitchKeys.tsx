// The accidental and octave keys.
import { ACCIDENTAL_GLYPHS } from '@shafu/notation/engrave';
import type { Alter } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/common';
import { ChevronsDownIcon, ChevronsUpIcon, LockIcon } from '../../../components/icons';
import { lockAccidental, pressAccidental, pressOctave } from '../../../stores/editor/accidentals';
import { useEntryStore } from '../../../stores/editor/entry';
import { accidentalNames, editorText } from '../../../strings/editor';
import { useColors } from '../../../theme';
import { glyphFace, iconFace } from './faces';
import { Key } from './Key';

export function LockBadge(): ReactElement {
  return <LockIcon size={10} strokeWidth={3} color={useColors().card} />;
}

export function AccidentalKey({ alter }: { alter: Alter }): ReactElement {
  const selected = useEntryStore((entry) => (entry.accidental ?? entry.lockedAccidental) === alter);
  const locked = useEntryStore((entry) => entry.lockedAccidental === alter);
  return (
    <Key
      instant
      pairsTaps
      label={locked ? editorText.locked(accidentalNames[alter]) : accidentalNames[alter]}
      face={glyphFace(ACCIDENTAL_GLYPHS[alter], 10)}
      selected={selected}
      badge={locked && <LockBadge />}
      onPress={(isSecondTap) => pressAccidental(alter, isSecondTap)}
      // A screen reader has no double tap. A finger never gets here, because the key acts at its touch.
      onLongPress={() => lockAccidental(alter)}
      longPressLabel={editorText.lock}
      testID={`accidental-${alter}`}
    />
  );
}

export function OctaveKey({ direction }: { direction: 1 | -1 }): ReactElement {
  const taps = useEntryStore(({ octaves }) => Math.max(0, octaves * direction));
  const up = direction === 1;
  return (
    <Key
      instant
      label={up ? editorText.octaveUp : editorText.octaveDown}
      caption={up ? editorText.octaveUpCaption : editorText.octaveDownCaption}
      face={iconFace(up ? ChevronsUpIcon : ChevronsDownIcon)}
      selected={taps > 0}
      badge={
        taps > 1 && (
          <AppText variant="caption" color="card" allowFontScaling={false}>
            {taps}
          </AppText>
        )
      }
      onPress={() => pressOctave(direction)}
      testID={up ? 'octave-up' : 'octave-down'}
    />
  );
}
