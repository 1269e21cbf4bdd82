// The strip of marks, which stays open between notes. Each acts on the selected or last-entered note.
import {
  targetMarks,
  toggleArticulation,
  toggleDynamic,
  toggleFermata,
  toggleStem,
  type Edit,
  type TargetMarks,
} from '@shafu/notation/edit';
import { ARTICULATION_GLYPHS, dynamicGlyphs } from '@shafu/notation/engrave';
import { ARTICULATIONS, DYNAMICS } from '@shafu/notation/model';
import { memo, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { applyEdit, useEditorStore } from '../../../stores/editor';
import { useEntryStore } from '../../../stores/editor/entry';
import { pressSlur } from '../../../stores/editor/slur';
import { articulationNames, editorText } from '../../../strings/editor';
import { space } from '../../../theme';
import { curveFace, glyphFace, type Face } from './faces';
import { Key } from './Key';

interface Mark {
  id: string;
  label: string;
  face: Face;
  isOn: (marks: TargetMarks) => boolean;
  toggle: Edit;
}

const NOTE_MARKS: readonly Mark[] = [
  ...ARTICULATIONS.map((name): Mark => ({
    id: name,
    label: articulationNames[name],
    face: glyphFace(ARTICULATION_GLYPHS[name], 13),
    isOn: ({ articulations }) => articulations?.includes(name) ?? false,
    toggle: (state) => toggleArticulation(state, name),
  })),
  {
    id: 'fermata',
    label: editorText.fermata,
    face: glyphFace('fermataAbove', 10),
    isOn: ({ fermata }) => fermata === true,
    toggle: toggleFermata,
  },
  ...(['up', 'down'] as const).map((direction): Mark => ({
    id: `stem-${direction}`,
    label: direction === 'up' ? editorText.stemUp : editorText.stemDown,
    face: glyphFace(direction === 'up' ? 'noteQuarterUp' : 'noteQuarterDown', 7),
    isOn: ({ stemDir }) => stemDir === direction,
    toggle: (state) => toggleStem(state, direction),
  })),
];

const DYNAMIC_MARKS = DYNAMICS.map((name): Mark => ({
  id: name,
  label: editorText.dynamic(name),
  face: glyphFace(dynamicGlyphs(name)),
  isOn: ({ dynamic }) => dynamic === name,
  toggle: (state) => toggleDynamic(state, name),
}));

const MarkKey = memo(function MarkKey({ mark, on }: { mark: Mark; on: boolean }): ReactElement {
  const { id, label, face, toggle } = mark;
  return (
    <Key
      scrolls
      label={label}
      face={face}
      selected={on}
      onPress={() => applyEdit(toggle)}
      testID={`mark-${id}`}
    />
  );
});

const SlurKey = memo(function SlurKey({ on }: { on: boolean }): ReactElement {
  const drawing = useEntryStore(({ slurFrom }) => slurFrom !== undefined);
  return (
    <Key
      scrolls
      label={editorText.slur}
      face={curveFace(6)}
      selected={on || drawing}
      onPress={pressSlur}
      testID="mark-slur"
    />
  );
});

function Strip({ gap, children }: { gap: number; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.row, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

export function MarksStrip(): ReactElement {
  const score = useEditorStore((editor) => editor.score);
  const cursor = useEditorStore((editor) => editor.cursor);
  const marks = useMemo(() => (score ? targetMarks({ score, cursor }) : undefined), [score, cursor]);
  const keyOf = (mark: Mark): ReactElement => (
    <MarkKey key={mark.id} mark={mark} on={marks !== undefined && mark.isOn(marks)} />
  );

  useEffect(() => () => useEntryStore.setState({ slurFrom: undefined }), []);

  return (
    <View testID="marks-strip" style={styles.strips}>
      <Strip gap={space.xs}>
        <SlurKey on={marks?.slurred ?? false} />
        {NOTE_MARKS.map(keyOf)}
      </Strip>
      {/* Wider gaps leave a key cut by the edge, which shows that the row scrolls. */}
      <Strip gap={space.sm}>{DYNAMIC_MARKS.map(keyOf)}</Strip>
    </View>
  );
}

const styles = StyleSheet.create({
  strips: { gap: space.xs, paddingTop: space.xs },
  row: { flexGrow: 1, paddingHorizontal: space.xs },
});
