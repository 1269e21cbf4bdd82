// Everything that stands on or over the note, to change or remove.
import {
  gracesOf,
  marksOn,
  removeGrace,
  spannersOver,
  spanOf,
  writtenPitchAt,
  type EditState,
} from '@shafu/notation/edit';
import { GRACE_GLYPHS } from '@shafu/notation/engrave';
import { carrierAt, offsetOf, type Grace, type Position } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Section } from '../../components/common';
import { PencilIcon, TrashIcon } from '../../components/icons';
import { applyEdit } from '../../stores/editor';
import { removeListed, type Listed } from '../../stores/editor/marksList';
import { useNoteNaming } from '../../stores/noteNaming';
import { graceText, lineNames, markName, marksText } from '../../strings/marks';
import { noteValueName } from '../../strings/music';
import { pitchName, type NoteNaming } from '../../strings/noteNames';
import { iconSize, space, useColors } from '../../theme';
import { MARK_ENTRIES } from '../editor/marks/kinds';
import { lineFace, markFace } from '../editor/marks/markFaces';
import { glyphFace, type Face } from '../editor/panel/faces';
import { placeName } from './places';

interface Entry {
  kind: string;
  title: string;
  subtitle?: string;
  face?: Face;
  change?: () => void;
  remove: () => void;
}

interface OwnMarksProps {
  state: EditState;
  at: Position | undefined;
  onOpen: (listed: Listed) => void;
  onSelectGrace: (at: Position) => void;
}

function entriesOf(
  { state: { score }, onOpen, onSelectGrace }: OwnMarksProps,
  at: Position,
  naming: NoteNaming,
): Entry[] {
  const { measures } = score;
  const marks = marksOn(measures, at).map((placed): Entry => {
    const { mark } = placed;
    const isInside = offsetOf(mark) > 0;
    return {
      kind: mark.kind,
      title: markName(mark),
      subtitle: isInside ? placeName(measures, { at: placed.at, offset: offsetOf(mark) }) : undefined,
      face: mark.kind === 'words' ? undefined : markFace(mark),
      change: MARK_ENTRIES[mark.kind].details && (() => onOpen(placed)),
      remove: () => removeListed(placed),
    };
  });
  const lines = spannersOver(measures, at).map((spanner): Entry => {
    const { kind, start, stop } = spanOf(spanner);
    return {
      kind,
      title: lineNames[kind],
      subtitle: marksText.between(placeName(measures, start), placeName(measures, stop)),
      face: lineFace(kind),
      change: () => onOpen(spanner),
      remove: () => removeListed(spanner),
    };
  });
  const sides = carrierAt(measures, at)!.kind === 'note' ? (['before', 'after'] as const) : [];
  const graces = sides.flatMap((side) =>
    gracesOf(measures, at, side).map((place): Entry => {
      const { slash, value } = carrierAt(measures, place) as Grace;
      return {
        kind: 'grace',
        title: `${graceText.sides[side]} ${pitchName(writtenPitchAt(score, place), naming)}`,
        subtitle: noteValueName(value),
        face: glyphFace(GRACE_GLYPHS[slash ? 'slashed' : 'plain']),
        change: () => onSelectGrace(place),
        remove: () => applyEdit((now) => removeGrace(now, place)),
      };
    }),
  );
  return [...marks, ...lines, ...graces];
}

export function OwnMarks(props: OwnMarksProps): ReactElement {
  const colors = useColors();
  const naming = useNoteNaming();
  const entries = props.at ? entriesOf(props, props.at, naming) : [];
  return (
    <Section title={marksText.own}>
      {entries.length === 0 && (
        <Row title={marksText.none} subtitle={props.at ? marksText.noMarks : marksText.noTarget} />
      )}
      {entries.map(({ kind, title, subtitle, face, change, remove }, index) => (
        <Row
          key={index}
          title={title}
          subtitle={subtitle}
          leading={<View style={styles.face}>{face?.(colors.text)}</View>}
          testID={`own-${kind}`}
        >
          <View style={styles.buttons}>
            {change && (
              <IconButton
                icon={PencilIcon}
                size={iconSize.row}
                label={marksText.change(title)}
                onPress={change}
                testID={`change-${kind}`}
              />
            )}
            <IconButton
              icon={TrashIcon}
              size={iconSize.row}
              color="danger"
              label={marksText.remove(title)}
              onPress={remove}
              testID={`remove-${kind}`}
            />
          </View>
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  face: { width: 36, alignItems: 'center' },
  buttons: { flexDirection: 'row', marginRight: -space.sm },
});
