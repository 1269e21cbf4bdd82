// The sheet behind the board: the note's own marks, to change or remove, and then every mark there is.
import { markTarget } from '@shafu/notation/edit';
import type { Position } from '@shafu/notation/model';
import { useState, type ReactElement } from 'react';
import { Row, Section, Sheet } from '../../components/common';
import { ChevronLeftIcon, TrashIcon } from '../../components/icons';
import { moveCursor, useEditorStore } from '../../stores/editor';
import { changeListedLine, changeListedMark, removeListed, type Listed } from '../../stores/editor/marksList';
import { useHasPassage } from '../../stores/editor/selecting';
import { common } from '../../strings/common';
import { marksText } from '../../strings/marks';
import { AllMarks } from './AllMarks';
import { LineDetails } from './LineDetails';
import { MarkDetails } from './MarkDetails';
import { OwnMarks } from './OwnMarks';
import { useFinish } from './useFinish';

export function MarksScreen(): ReactElement | null {
  const score = useEditorStore((editor) => editor.score);
  const cursor = useEditorStore((editor) => editor.cursor);
  const loads = useEditorStore((editor) => editor.loads);
  const [loadsAtOpening] = useState(loads);
  const [opened, setOpened] = useState<Listed>();
  const finish = useFinish();
  const hasPassage = useHasPassage();
  // A shared file can replace the score while the sheet is up.
  if (!score || loads !== loadsAtOpening) return null;

  if (opened) {
    const remove = (): void => {
      setOpened(undefined);
      removeListed(opened);
    };
    return (
      <Sheet
        key="details"
        title={marksText.title}
        action={{ label: common.done, onPress: () => finish(() => true), testID: 'detail-done' }}
        testID="marks-sheet"
      >
        {'mark' in opened ? (
          <MarkDetails
            score={score}
            placed={opened}
            onChange={(changed) => setOpened(changeListedMark(opened, changed))}
          />
        ) : (
          <LineDetails
            measures={score.measures}
            spanner={opened}
            onChange={(changes) => setOpened(changeListedLine(opened, changes))}
          />
        )}
        <Section>
          <Row
            kind="action"
            icon={ChevronLeftIcon}
            title={marksText.backToList}
            onPress={() => setOpened(undefined)}
            testID="detail-back"
          />
          <Row
            kind="destructive"
            icon={TrashIcon}
            title={marksText.removeThis}
            onPress={remove}
            testID="detail-remove"
          />
        </Section>
      </Sheet>
    );
  }

  // A passage takes marks as a whole, and has no list of its own.
  const at = hasPassage ? undefined : markTarget({ score, cursor });
  const selectGrace = (place: Position): void =>
    finish(() => {
      moveCursor({ ...place, selected: true });
      return true;
    });
  return (
    <Sheet key="list" title={marksText.title} testID="marks-sheet">
      {!hasPassage && (
        <OwnMarks state={{ score, cursor }} at={at} onOpen={setOpened} onSelectGrace={selectGrace} />
      )}
      <AllMarks measures={score.measures} at={at} finish={finish} />
    </Sheet>
  );
}
