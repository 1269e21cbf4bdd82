// A MusicXML import: read the file, choose a part, see what is lost, and only then create the score.
import {
  importPart,
  openMusicXml,
  type ImportedPart,
  type LineChoice,
  type MusicXmlFile,
  type Steps,
} from '@shafu/notation/formats/musicxml-import';
import { Refusal } from '@shafu/notation/model';
import { create } from 'zustand';
import { inSlices } from '../../platform/slices';
import { importText } from '../../strings/importing';
import { goTo } from '../routing';
import { openNewScore } from '../session/opening';

interface ImportChoice {
  readonly part: number;
  readonly line: LineChoice;
}

export type ImportStage =
  | { readonly kind: 'working'; readonly percent: number }
  | { readonly kind: 'choosing' }
  | {
      readonly kind: 'report';
      readonly choice: ImportChoice;
      readonly imported: ImportedPart;
      readonly creating: boolean;
    }
  | { readonly kind: 'refused'; readonly cause: string };

interface ImportState {
  readonly fileName: string;
  readonly partNames: readonly string[];
  readonly stage: ImportStage;
}

const STARTING: ImportState = { fileName: '', partNames: [], stage: { kind: 'working', percent: 0 } };

export const useImportStore = create<ImportState>(() => STARTING);

interface Job {
  readonly fallbackTitle: string;
  readonly finish: () => void;
  file?: MusicXmlFile;
}

let job: Job | null = null;

const enter = (stage: ImportStage): void => useImportStore.setState({ stage });

/** Runs `steps` a slice at a time. Resolves to nothing if they were refused or the sheet was closed. */
async function work<Result>(steps: Steps<Result>): Promise<Result | undefined> {
  const ownJob = job;
  let result: Result | undefined;
  function* shares(): Generator<number> {
    yield 0;
    while (job === ownJob) {
      const step = steps.next();
      if (step.done) return void (result = step.value);
      yield step.value;
    }
  }
  try {
    let shown = -1;
    await inSlices(shares(), (share) => {
      const percent = Math.floor(share * 100);
      if (percent !== shown) enter({ kind: 'working', percent });
      shown = percent;
    });
  } catch (error) {
    enter({ kind: 'refused', cause: error instanceof Refusal ? error.message : importText.unexpected });
  }
  return job === ownJob ? result : undefined;
}

async function showReport(choice: ImportChoice): Promise<void> {
  if (!job?.file) return;
  const imported = await work(importPart(job.file, choice.part, job.fallbackTitle, choice.line));
  if (imported) enter({ kind: 'report', choice, imported, creating: false });
}

export async function chooseImportPart(part: number): Promise<void> {
  if (useImportStore.getState().stage.kind === 'choosing') await showReport({ part, line: 'upper' });
}

export async function chooseImportLine(line: LineChoice): Promise<void> {
  const { stage } = useImportStore.getState();
  if (stage.kind === 'report' && !stage.creating && line !== stage.choice.line)
    await showReport({ ...stage.choice, line });
}

export function showImportParts(): void {
  enter({ kind: 'choosing' });
}

/** Opens the Import sheet, and resolves when it has closed. */
export async function importMusicXml(text: string, fileName: string): Promise<void> {
  const closed = new Promise<void>((finish) => {
    job = { fallbackTitle: fileName.replace(/\.\w+$/, ''), finish };
  });
  useImportStore.setState({ ...STARTING, fileName });
  goTo('Import');
  const file = await work(openMusicXml(text));
  if (file && job) {
    job.file = file;
    useImportStore.setState({ partNames: file.parts.map(({ name }) => name), stage: { kind: 'choosing' } });
    if (file.parts.length === 1) await chooseImportPart(0);
  }
  return closed;
}

/** If the score cannot be written, the report stays, so that the user can try again. */
export async function createImportedScore(): Promise<void> {
  const { stage } = useImportStore.getState();
  if (stage.kind !== 'report' || stage.creating) return;
  enter({ ...stage, creating: true });
  if (!(await openNewScore(stage.imported.score))) enter(stage);
}

/** The sheet calls this as it goes. It stops whatever is still running. */
export function endImport(): void {
  job?.finish();
  job = null;
  useImportStore.setState(STARTING);
}
