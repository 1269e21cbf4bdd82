// The score on the music stand. It is apart from the editor and its session, so reading can change and save nothing.
import { readMusil } from '@shafu/notation/formats/musil';
import type { Position, Score } from '@shafu/notation/model';
import { create } from 'zustand';
import { useEditorStore } from './editor';
import { attempt, explanationOf } from './fileTasks';
import { setPractice, SPEED } from './playback';
import { showRefusedFiles } from './refusedFiles';
import { goTo } from './routing';
import { draftsOfFile } from './session/recovery';
import { readScoreFile } from './session/scores';

interface ReadingState {
  readonly score: Score | null;
  /** What must be on the page, and where Play starts. A page number would not outlast a change of size. */
  readonly place: Position;
}

const START: Position = { measure: 0, item: 0 };

export const useReadingStore = create<ReadingState>(() => ({ score: null, place: START }));

export function turnTo(place: Position): void {
  useReadingStore.setState({ place });
}

function read(score: Score): void {
  useReadingStore.setState({ score, place: START });
  goTo('Reading');
}

export function readOpenScore(): void {
  const { score } = useEditorStore.getState();
  if (score) read(score);
}

/** Work that a crash left in a draft is shown, and stays a draft. */
export function readLibraryScore(name: string): Promise<boolean> {
  return attempt(
    async () => {
      const [draft] = await draftsOfFile(name);
      read(draft ? readMusil(draft.text) : (await readScoreFile(name)).score);
      setPractice({ speed: SPEED.usual });
      return true;
    },
    (error) => showRefusedFiles([{ name, cause: explanationOf(error) }]),
  );
}
