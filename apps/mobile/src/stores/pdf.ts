// The open score's pages, which the preview shows and the PDF is written from.
import type { Pdf } from '@shafu/notation/formats/pdf';
import type { Score } from '@shafu/notation/model';
import { paginate, type PageSetup, type Pagination } from '@shafu/notation/paper';
import { create } from 'zustand';
import { loadPdfWriter } from '../platform/pdf';
import { breathe } from '../platform/slices';
import { causeOf } from './fileTasks';

interface PagesState {
  /** The pages that were finished last. They stay in view while new ones are laid out. */
  readonly pagination: Pagination | undefined;
  /** Of the layout. */
  readonly percent: number;
  readonly failure: string | undefined;
}

const NO_PAGES: PagesState = { pagination: undefined, percent: 0, failure: undefined };

export const usePagesStore = create<PagesState>(() => NO_PAGES);

interface Job extends PageSetup {
  readonly score: Score;
  readonly stop: AbortController;
  readonly pages: Promise<Pagination>;
}

let job: Job | undefined;

function stopIfAborted({ aborted }: AbortSignal): void {
  if (aborted) throw new Error('Cancelled');
}

/** Drawing a progress bar costs as much as several systems, so the work stops for it only this often. */
const PAUSE_EVERY_MS = 80;

/** Gives a function to call between steps. When it is time, that shows the progress and lets a Cancel through. */
function pacer(
  signal: AbortSignal,
  show: (share: number) => void,
): (share: number) => Promise<void> | undefined {
  let resumedAt = Date.now();
  async function pause(share: number): Promise<void> {
    show(share);
    await breathe();
    stopIfAborted(signal);
    resumedAt = Date.now();
  }
  return (share) => (Date.now() - resumedAt < PAUSE_EVERY_MS ? undefined : pause(share));
}

async function layOut(score: Score, setup: PageSetup, signal: AbortSignal): Promise<Pagination> {
  usePagesStore.setState({ percent: 0, failure: undefined });
  await breathe();
  stopIfAborted(signal);
  // 100 says that the pages are there.
  const pace = pacer(signal, (share) => usePagesStore.setState({ percent: Math.floor(99 * share) }));
  const steps = paginate(score, setup);
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    const pause = pace(step.value);
    if (pause) await pause;
  }
  usePagesStore.setState({ pagination: step.value, percent: 100 });
  return step.value;
}

/** Lays the pages out, unless that is done or under way. */
export function showPages(score: Score, { paper, staffSize }: PageSetup): Promise<Pagination> {
  if (job?.score === score && job.paper === paper && job.staffSize === staffSize) return job.pages;
  job?.stop.abort();
  const stop = new AbortController();
  const pages = layOut(score, { paper, staffSize }, stop.signal);
  pages.catch((error: unknown) => {
    if (!stop.signal.aborted) usePagesStore.setState({ ...NO_PAGES, failure: causeOf(error) });
  });
  job = { score, paper, staffSize, stop, pages };
  return pages;
}

export function dropPages(): void {
  job?.stop.abort();
  job = undefined;
  usePagesStore.setState(NO_PAGES);
}

export interface Progress {
  readonly signal: AbortSignal;
  readonly report: (percent: number) => void;
}

/** The share of the work that is layout. */
const LAYOUT_SHARE = 0.6;

export async function makePdf(score: Score, setup: PageSetup, { signal, report }: Progress): Promise<Pdf> {
  const pages = showPages(score, setup);
  const reportLayout = ({ percent }: PagesState): void => report(Math.floor(LAYOUT_SHARE * percent));
  reportLayout(usePagesStore.getState());
  const [write, pagination] = await Promise.all([
    loadPdfWriter(),
    pages.finally(usePagesStore.subscribe(reportLayout)),
  ]);
  stopIfAborted(signal);
  return write(
    score,
    pagination,
    pacer(signal, (share) => report(Math.floor(100 * (LAYOUT_SHARE + (1 - LAYOUT_SHARE) * share)))),
  );
}
