// Segnos, codas and jumps. Each has a row, with its details beneath it, and one more row adds another.
import { signName } from '@shafu/notation/edit';
import { isJump, LIMITS, patched, SIGN_EDGES, type Jump, type Patch, type Sign } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Section, SelectRow, SwitchRow } from '../../components/common';
import { NONE, numbersIn } from '../../components/form/settingsRules';
import { measureSettings as words } from '../../strings/measureSettings';
import type { MeasureValues } from './measureValues';

interface SignsSectionProps {
  first: number;
  last: number;
}

const OFFERED: readonly Sign[] = [
  { kind: 'segno' },
  { kind: 'toCoda' },
  { kind: 'coda' },
  { kind: 'fine' },
  ...(['ds', 'dc'] as const).flatMap((kind): Sign[] => [
    { kind },
    { kind, until: 'coda' },
    { kind, until: 'fine' },
  ]),
];
const NO_SIGN = { value: NONE, label: words.none };
const NUMBERS = [
  NO_SIGN,
  ...numbersIn(LIMITS.signNumber)
    .map(String)
    .map((value) => ({ value, label: value })),
];

/** "segno", "ds", "ds-coda". */
const optionOf = (sign: Sign): string =>
  isJump(sign) && sign.until ? `${sign.kind}-${sign.until}` : sign.kind;

/** The sign that is chosen in place of `old` keeps the details that still apply. */
function replacing(old: Sign | undefined, chosen: Sign): Sign {
  if (!old || !isJump(old) || !isJump(chosen)) return chosen;
  return patched(chosen, { repeats: old.repeats, number: old.kind === chosen.kind ? old.number : undefined });
}

function detailRows(sign: Sign, testID: string, change: (sign: Sign) => void): ReactElement[] {
  // Wording from an imported page would no longer be true.
  const set = (details: Patch<Jump>): void =>
    change(patched(sign as Jump, { ...details, wording: undefined }));
  const numberRow = (field: 'number' | 'codaNumber', title: string, id: string): ReactElement => (
    <SelectRow
      key={id}
      title={title}
      options={NUMBERS}
      value={String((sign as Jump)[field] ?? NONE)}
      onChange={(number) => set({ [field]: number === NONE ? undefined : Number(number) })}
      testID={id}
    />
  );
  const { kind } = sign;
  const rows =
    kind === 'fine' || kind === 'dc'
      ? []
      : [numberRow('number', words.signNumbers[kind], `${testID}-number`)];
  if (!isJump(sign)) return rows;
  if (sign.until === 'coda')
    rows.push(numberRow('codaNumber', words.signNumbers.toCoda, `${testID}-coda-number`));
  return [
    ...rows,
    <SwitchRow
      key={`${testID}-repeats`}
      title={words.repeatsAgain}
      value={sign.repeats ?? false}
      onChange={(repeats) => set({ repeats: repeats || undefined })}
      testID={`${testID}-repeats`}
    />,
  ];
}

export function SignsSection({ first, last }: SignsSectionProps): ReactElement {
  const { value: signs, onChange } = useController<MeasureValues, 'signs'>({ name: 'signs' }).field;

  function rowsAt(index: number): ReactElement[] {
    const sign = signs[index];
    const testID = index === 0 ? 'measure-navigation' : `measure-navigation-${index + 1}`;
    const change = (changed?: Sign): void =>
      onChange([...signs.slice(0, index), ...(changed ? [changed] : []), ...signs.slice(index + 1)]);
    const hasOtherJump = signs.some((other) => other !== sign && isJump(other));
    const options = OFFERED.filter((offered) => !hasOtherJump || !isJump(offered)).map((offered) => ({
      value: optionOf(offered),
      label: signName(sign && optionOf(sign) === optionOf(offered) ? sign : offered),
    }));
    const row = (
      <SelectRow
        key={testID}
        title={sign || index === 0 ? words.sign : words.anotherSign}
        options={[NO_SIGN, ...options]}
        value={sign ? optionOf(sign) : NONE}
        onChange={(option) => {
          const chosen = OFFERED.find((offered) => optionOf(offered) === option);
          change(chosen && replacing(sign, chosen));
        }}
        note={sign && words.signPlace(sign.kind, SIGN_EDGES[sign.kind] === 'start' ? first : last)}
        testID={testID}
      />
    );
    return sign ? [row, ...detailRows(sign, testID, change)] : [row];
  }

  return <Section>{Array.from({ length: signs.length + 1 }, (_, index) => rowsAt(index)).flat()}</Section>;
}
