// The rows that change one mark. Each change is one undo step.
import { auxiliaryChoices, auxiliarySign, type PlacedMark } from '@shafu/notation/edit';
import {
  LIMITS,
  offsetOf,
  patched,
  type Auxiliaries,
  type Mark,
  type MarkOf,
  type Patch,
  type Placement,
  type Position,
  type Score,
} from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { Row, Section, SelectRow, SwitchRow } from '../../components/common';
import { numbersIn } from '../../components/form/settingsRules';
import { askAboutOpenScore } from '../../stores/editor';
import { accidentalNames } from '../../strings/editor';
import { markName, marksText } from '../../strings/marks';
import { MARK_ENTRIES, type Detail } from '../editor/marks/kinds';
import { MomentRow, PlacementRow } from './choiceRows';
import { momentNames, momentsAround } from './places';
import { optionalWords, requiredWords } from './wordsSchema';

/** Whatever any kind holds. A kind's entry says which of these it has. */
type Fields = Partial<
  Omit<MarkOf<'dynamic'>, 'kind' | 'placement'> &
    Omit<MarkOf<'turn'> & Auxiliaries, 'kind'> & { placement: Placement; strokes: number; brackets: true }
>;

interface DetailProps {
  score: Score;
  at: Position;
  mark: Mark;
  fields: Fields;
  change: (changes: Patch<Fields>, at?: Position) => void;
}

const NO_SIGN = 'none';

function textRow(name: 'text' | 'before' | 'after', { fields, change }: DetailProps): ReactElement {
  const title = marksText[name];
  async function ask(): Promise<void> {
    const schema = name === 'text' ? requiredWords : optionalWords;
    const question = {
      title,
      label: title,
      message: marksText.examples[name],
      initial: fields[name] ?? '',
      schema,
    };
    const answer = await askAboutOpenScore(question);
    if (answer !== null) change({ [name]: answer || undefined });
  }
  return (
    <Row
      kind="link"
      title={title}
      value={fields[name] ?? marksText.none}
      onPress={ask}
      testID={`detail-${name}`}
    />
  );
}

function signRow(side: Placement, { score, at, fields, change }: DetailProps): ReactElement {
  const field = side === 'above' ? 'semitonesAbove' : 'semitonesBelow';
  const choices = auxiliaryChoices(score, at, side);
  return (
    <SelectRow
      title={side === 'above' ? marksText.signAbove : marksText.signBelow}
      options={[
        { value: NO_SIGN, label: marksText.none },
        ...choices.map(({ alter }) => ({ value: String(alter), label: accidentalNames[alter] })),
      ]}
      value={String(auxiliarySign(score, at, fields, side) ?? NO_SIGN)}
      onChange={(value) =>
        change({ [field]: choices.find(({ alter }) => String(alter) === value)?.semitones })
      }
      testID={`detail-sign-${side}`}
    />
  );
}

function switchRow(name: 'delayed' | 'brackets', { fields, change }: DetailProps): ReactElement {
  return (
    <SwitchRow
      title={marksText[name]}
      value={fields[name] === true}
      onChange={(on) => change({ [name]: on || undefined })}
      testID={`detail-${name}`}
    />
  );
}

const ROWS: Record<Detail, (props: DetailProps) => ReactElement> = {
  text: (props) => textRow('text', props),
  before: (props) => textRow('before', props),
  after: (props) => textRow('after', props),
  signAbove: (props) => signRow('above', props),
  signBelow: (props) => signRow('below', props),
  delayed: (props) => switchRow('delayed', props),
  brackets: (props) => switchRow('brackets', props),
  placement: ({ mark, fields, change }) => (
    <PlacementRow
      placement={fields.placement}
      onChange={(side) => change({ placement: side === 'below' && mark.kind !== 'words' ? undefined : side })}
    />
  ),
  moment: ({ score: { measures }, at, mark, change }) => {
    const { moments, index } = momentsAround(measures, { at, offset: offsetOf(mark) });
    const move = (to: number): void => change({ offset: moments[to]!.offset || undefined }, moments[to]!.at);
    return (
      <MomentRow
        labels={momentNames(measures, moments)}
        index={index}
        onChange={move}
        testID="detail-moment"
      />
    );
  },
  strokes: ({ fields, change }) => (
    <SelectRow
      title={marksText.strokeCount}
      options={numbersIn(LIMITS.tremoloStrokes).map((count) => ({
        value: String(count),
        label: marksText.strokes(count),
      }))}
      value={String(fields.strokes)}
      onChange={(value) => change({ strokes: Number(value) })}
      testID="detail-strokes"
    />
  ),
};

interface MarkDetailsProps {
  score: Score;
  placed: PlacedMark;
  onChange: (changed: PlacedMark) => void;
}

export function MarkDetails({ score, placed: { at, mark }, onChange }: MarkDetailsProps): ReactElement {
  const fields = mark as Fields;
  const change: DetailProps['change'] = (changes, to = at) =>
    onChange({ at: to, mark: patched(fields, changes) as Mark });
  return (
    <Section title={markName(mark)}>
      {MARK_ENTRIES[mark.kind].details?.map((detail) => {
        const DetailRow = ROWS[detail];
        return <DetailRow key={detail} {...{ score, at, mark, fields, change }} />;
      })}
    </Section>
  );
}
