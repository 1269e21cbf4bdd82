// The sheet that transposes the selected passage, or else the whole piece, by an interval or to a key.
import {
  intervalBetweenKeys,
  isWholeMeasures,
  transposedOpeningKey,
  transposePassage,
  wholePiece,
  writtenKeyAt,
  type Passage,
  type Transposing,
} from '@shafu/notation/edit';
import { LIMITS, type Score } from '@shafu/notation/model';
import { useState, type ReactElement } from 'react';
import { Row, Section, SelectRow, Sheet, SwitchRow } from '../../components/common';
import { useStateAtOpening } from '../../hooks/useStateAtOpening';
import { applyEdit, editState } from '../../stores/editor';
import { passageName } from '../../stores/editor/passageKeys';
import { selectedPassage } from '../../stores/editor/selecting';
import { useNoteNaming } from '../../stores/noteNaming';
import { goTo } from '../../stores/routing';
import { keyName } from '../../strings/noteNames';
import { intervalName, NAMED_INTERVALS, transposeText as words } from '../../strings/transposing';

const { min, max } = LIMITS.keyFifths;
const KEYS = Array.from({ length: max - min + 1 }, (_, index) => min + index);
const INTERVALS = NAMED_INTERVALS.map(({ name }) => ({ value: name, label: name }));

function Transpose({ score, selected }: { score: Score; selected: Passage | undefined }): ReactElement {
  const passage = selected ?? wholePiece(score.measures);
  const present = writtenKeyAt(score, passage.first.measure);
  const canMoveKeys = isWholeMeasures(score.measures, passage);
  const naming = useNoteNaming();
  const [byKey, setByKey] = useState(false);
  const [direction, setDirection] = useState<1 | -1>(1);
  const [interval, chooseInterval] = useState(words.usualInterval);
  const [target, setTarget] = useState(present);
  const [keysToo, setKeysToo] = useState(true);

  const { steps, semitones } = NAMED_INTERVALS.find(({ name }) => name === interval)!;
  const withKeys = canMoveKeys && keysToo;
  const how: Transposing = byKey
    ? { ...intervalBetweenKeys(present, target, direction), withKeys, opensIn: target }
    : { transposeSteps: direction * steps, transposeSemitones: direction * semitones, withKeys };

  function chooseKey(fifths: number): void {
    setTarget(fifths);
    setDirection(intervalBetweenKeys(present, fifths, 1).transposeSemitones > 6 ? -1 : 1);
  }

  function apply(): void {
    // The score has moved on after a double tap, or if a shared file has opened.
    if (editState()?.score !== score) return;
    if (applyEdit((state) => ({ ...transposePassage(state, passage, how), passage: selected })))
      goTo('Editor');
  }

  return (
    <Sheet
      title={words.title}
      action={{
        label: words.apply,
        onPress: apply,
        disabled: byKey && target === present,
        testID: 'transpose-apply',
      }}
      testID="transpose-sheet"
    >
      <Section footer={words.soundChanges}>
        <Row title={words.scope} value={selected ? passageName(score, selected) : words.wholePiece} />
      </Section>
      <Section>
        <Row
          title={words.byInterval}
          checked={!byKey}
          onPress={() => setByKey(false)}
          testID="transpose-by-interval"
        />
        <Row title={words.byKey} checked={byKey} onPress={() => setByKey(true)} testID="transpose-by-key" />
      </Section>
      <Section>
        {byKey ? (
          <SelectRow
            title={words.key}
            options={KEYS.map((fifths) => ({ value: String(fifths), label: keyName(fifths, naming) }))}
            value={String(target)}
            onChange={(value) => chooseKey(Number(value))}
            note={target === present ? undefined : intervalName(how)}
            testID="transpose-key"
          />
        ) : (
          <SelectRow
            title={words.interval}
            options={INTERVALS}
            value={interval}
            onChange={chooseInterval}
            note={words.semitones(semitones)}
            testID="transpose-interval"
          />
        )}
        <Row title={words.up} checked={direction > 0} onPress={() => setDirection(1)} testID="transpose-up" />
        <Row
          title={words.down}
          checked={direction < 0}
          onPress={() => setDirection(-1)}
          testID="transpose-down"
        />
      </Section>
      <Section footer={canMoveKeys ? undefined : words.keysNeedMeasures}>
        {canMoveKeys && (
          <SwitchRow title={words.withKeys} value={keysToo} onChange={setKeysToo} testID="transpose-keys" />
        )}
        <Row title={words.from} value={keyName(present, naming)} />
        <Row
          title={words.to}
          value={keyName(withKeys ? transposedOpeningKey(score, passage, how) : present, naming)}
          testID="transpose-result"
        />
      </Section>
    </Sheet>
  );
}

export function TransposeScreen(): ReactElement | null {
  const state = useStateAtOpening();
  const [selected] = useState(selectedPassage);
  return state && <Transpose score={state.score} selected={selected} />;
}
