// The rows that move a line's ends. Each change is one undo step.
import { momentsIn, nextAnchorPlace, spanOf, type Span } from '@shafu/notation/edit';
import type { Measure, Spanner } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { IconButton, Row, Section } from '../../components/common';
import { ChevronLeftIcon, ChevronRightIcon } from '../../components/icons';
import { unlessRefused } from '../../stores/editor';
import { lineNames, marksText } from '../../strings/marks';
import { LINE_ENTRIES } from '../editor/marks/kinds';
import { MomentRow, PlacementRow } from './choiceRows';
import { momentNames, momentsAround, placeName } from './places';

interface LineDetailsProps {
  measures: readonly Measure[];
  spanner: Spanner;
  onChange: (changes: Partial<Span>) => void;
}

type EdgeProps = LineDetailsProps & { edge: keyof Spanner };

function NoteRow({ measures, spanner, edge, onChange }: EdgeProps): ReactElement {
  const title = marksText.edges[edge];
  function move(direction: 1 | -1): void {
    const at = unlessRefused(() => nextAnchorPlace(measures, spanner[edge], direction));
    if (at) onChange({ [edge]: { at } });
  }
  return (
    <Row title={title} subtitle={placeName(measures, { at: spanner[edge].at })}>
      <IconButton
        icon={ChevronLeftIcon}
        label={marksText.earlier(title)}
        onPress={() => move(-1)}
        testID={`detail-${edge}-earlier`}
      />
      <IconButton
        icon={ChevronRightIcon}
        label={marksText.later(title)}
        onPress={() => move(1)}
        testID={`detail-${edge}-later`}
      />
    </Row>
  );
}

/** A stop has one more choice than a start: the note's end. */
function EdgeMomentRow({ measures, spanner, edge, onChange }: EdgeProps): ReactElement {
  const point = spanOf(spanner)[edge];
  const atEnd = edge === 'stop' && point.offset === undefined;
  const inside = momentsIn(measures, point.at);
  const { moments, index } = atEnd
    ? { moments: inside, index: inside.length }
    : momentsAround(measures, point);
  return (
    <MomentRow
      title={marksText.edgeMoment(marksText.edges[edge])}
      labels={[...momentNames(measures, moments), ...(edge === 'stop' ? [marksText.noteEnd] : [])]}
      index={index}
      onChange={(to) => onChange({ [edge]: moments[to] ?? { at: point.at } })}
      testID={`detail-${edge}-moment`}
    />
  );
}

export function LineDetails(props: LineDetailsProps): ReactElement {
  const { kind, placement } = props.spanner.start.end;
  const { free } = LINE_ENTRIES[kind];
  return (
    <Section title={lineNames[kind]}>
      <NoteRow {...props} edge="start" />
      {free && <EdgeMomentRow {...props} edge="start" />}
      <NoteRow {...props} edge="stop" />
      {free && <EdgeMomentRow {...props} edge="stop" />}
      {free && (
        <PlacementRow placement={placement} onChange={(side) => props.onChange({ placement: side })} />
      )}
    </Section>
  );
}
