// The open score's pages, which the preview shows and the PDF is written from.
import type { Pdf } from '@shafu/notation/formats/pdf';
import type { Score } from '@shafu/notation/model';
import { paginate, type PageSetup, type Pagination } from '@shafu/notation/paper';
import { create } from 'zustand';
import { pdfOf } from '../platform/pdf';
import { breathe, inSlices } from '../platform/slices';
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

async function layOut(score: Score, setup: PageSetup, signal: AbortSignal): Promise<Pagination> {
  let pagination!: Pagination;
  function* shares(): Generator<number> {
    pagination = yield* paginate(score, setup);
  }
  usePagesStore.setState({ percent: 0, failure: undefined });
  await inSlices(shares(), (share) => {
    stopIfAborted(signal);
    // 100 says that the pages are there.
    const percent = Math.floor(99 * share);
    if (percent !== usePagesStore.getState().percent) usePagesStore.setState({ percent });
  });
  stopIfAborted(signal);
  usePagesStore.setState({ pagination, percent: 100 });
  return pagination;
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
  const pagination = await pages.finally(usePagesStore.subscribe(reportLayout));
  stopIfAborted(signal);
  return pdfOf(score, pagination, async (share) => {
    report(Math.floor(100 * (LAYOUT_SHARE + (1 - LAYOUT_SHARE) * share)));
    await breathe();
    stopIfAborted(signal);
  });
}
