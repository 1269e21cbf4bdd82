// The two choices that marks and lines share: the moment inside a note, and the side of the staff.
import type { Placement } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { SelectRow } from '../../components/common';
import { marksText, placementNames } from '../../strings/marks';

export const PLACEMENTS = (['above', 'below'] as const).map((value) => ({
  value,
  label: placementNames[value],
}));

interface MomentRowProps {
  title?: string;
  labels: readonly string[];
  index: number;
  onChange: (index: number) => void;
  testID: string;
}

export function MomentRow({
  title = marksText.moment,
  labels,
  index,
  onChange,
  testID,
}: MomentRowProps): ReactElement {
  return (
    <SelectRow
      title={title}
      options={labels.map((label, value) => ({ value: String(value), label }))}
      value={String(index)}
      onChange={(value) => onChange(Number(value))}
      testID={testID}
    />
  );
}

interface PlacementRowProps {
  placement: Placement | undefined;
  onChange: (placement: Placement) => void;
}

export function PlacementRow({ placement = 'below', onChange }: PlacementRowProps): ReactElement {
  return (
    <SelectRow
      title={marksText.placement}
      options={PLACEMENTS}
      value={placement}
      onChange={onChange}
      testID="detail-placement"
    />
  );
}
