// What can be done to a score in the Library, with the questions that each action asks first.
import { askText, choose, confirm } from '../../stores/dialogs';
import { titleSchema } from '../../stores/fieldRules';
import { deleteScore, duplicateScore, renameScore } from '../../stores/library';
import { readLibraryScore } from '../../stores/reading';
import { library as words } from '../../strings/library';
import { fields } from '../../strings/music';
import { readingText } from '../../strings/reading';
import { rowName, type ScoreRow } from './timeline';

async function rename({ entry: { name, title } }: ScoreRow): Promise<void> {
  const typed = await askText({
    title: words.rename,
    label: fields.title,
    initial: title,
    schema: titleSchema,
    confirmLabel: words.renameConfirm,
  });
  if (typed !== null) await renameScore(name, typed);
}

export async function confirmAndDelete(row: ScoreRow): Promise<void> {
  const question = {
    title: words.deleteTitle(rowName(row)),
    message: words.deleteMessage,
    confirmLabel: words.delete,
  };
  if (await confirm({ ...question, destructive: true })) await deleteScore(row.entry.name);
}

const ACTIONS = [
  { id: 'read', label: readingText.title, run: ({ entry }: ScoreRow) => readLibraryScore(entry.name) },
  { id: 'rename', label: words.rename, run: rename },
  { id: 'duplicate', label: words.duplicate, run: ({ entry }: ScoreRow) => duplicateScore(entry.name) },
  { id: 'delete', label: words.delete, run: confirmAndDelete, destructive: true },
];

export async function offerActions(row: ScoreRow): Promise<void> {
  const options = ACTIONS.filter(({ id }) => row.entry.readable || id === 'delete');
  const chosen = await choose({ title: rowName(row), options });
  await options.find(({ id }) => id === chosen)?.run(row);
}
