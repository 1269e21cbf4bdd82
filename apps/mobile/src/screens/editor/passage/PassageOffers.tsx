// The status line's offers about pitch: the octave that fits the instrument, and a note's other spelling.
import { enharmonicOf, respellNote, selectedWrittenPitch } from '@shafu/notation/edit';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Chip } from '../../../components/common';
import { raiseTapShield } from '../../../components/overlays/TapShield';
import { applyEdit, useEditorStore } from '../../../stores/editor';
import { showNextOutside, takeFittingOctave, useRangeStore } from '../../../stores/editor/outOfRange';
import { useHasPassage } from '../../../stores/editor/selecting';
import { useNoteNaming } from '../../../stores/noteNaming';
import { pitchName, spokenPitch } from '../../../strings/noteNames';
import { passageText, rangeText } from '../../../strings/passage';

function RangeOffer(): ReactElement | null {
  const report = useRangeStore((range) => range.report);
  const ofPassage = useHasPassage();
  if (!report) return null;
  const { fix } = report;
  return (
    <>
      {fix && (
        <Chip
          compact
          tone="warning"
          label={
            (ofPassage ? rangeText.shift : rangeText.shiftAll)(fix.octaves) +
            (fix.remaining > 0 ? rangeText.remaining(fix.remaining) : '')
          }
          accessibilityLabel={rangeText.shiftLabel(fix.octaves, ofPassage, fix.remaining)}
          onPress={() => {
            // The chip goes, and the staff comes under the finger.
            raiseTapShield();
            takeFittingOctave();
          }}
          testID="range-fit"
        />
      )}
      {!ofPassage && (
        <Chip
          compact
          label={rangeText.show}
          accessibilityLabel={rangeText.showLabel}
          onPress={showNextOutside}
          testID="range-next"
        />
      )}
    </>
  );
}

/** For a sharp or flat. A natural is respelled as a passage of one note. */
function RespellOffer(): ReactElement | null {
  const naming = useNoteNaming();
  const other = useEditorStore(
    useShallow(({ score, cursor }) => {
      const written = score && selectedWrittenPitch({ score, cursor });
      return written?.alter ? enharmonicOf(written) : undefined;
    }),
  );
  if (!other) return null;
  return (
    <Chip
      compact
      label={passageText.respellAs(pitchName(other, naming))}
      accessibilityLabel={passageText.respellAsLabel(spokenPitch(other, naming))}
      onPress={() => applyEdit(respellNote)}
      testID="respell-note"
    />
  );
}

export function PassageOffers(): ReactElement {
  return (
    <>
      <RangeOffer />
      <RespellOffer />
    </>
  );
}
