// What the status line says of the selection and of the instrument's range.
import { passageText, rangeText } from '../../strings/passage';
import { useEditorStore } from './document';
import { useRangeStore } from './outOfRange';
import { passageName } from './passageKeys';
import { useDraggingStore } from './selecting';

export function usePassageStatus(): string | undefined {
  const selected = useEditorStore(
    ({ score, passage }) => score && passage && passageText.selected(passageName(score, passage)),
  );
  const dragging = useDraggingStore();
  const outside = useRangeStore(({ report }) => !dragging && report && rangeText.outside(report.outside));
  return [selected, outside].filter(Boolean).join('。') || undefined;
}
