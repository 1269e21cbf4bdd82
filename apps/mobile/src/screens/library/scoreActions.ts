// What can be done to a score in the Library, with the questions that each action asks first.
import { askText, choose, confirm } from '../../stores/dialogs';
import { titleSchema } from '../../stores/fieldRules';
import { deleteScore, duplicateScore, renameScore, type LibraryEntry } from '../../stores/library';
import { library as words } from '../../strings/library';
import { fields } from '../../strings/music';

async function rename({ name, title }: LibraryEntry): Promise<void> {
  const typed = await askText({
    title: words.rename,
    label: fields.title,
    initial: title,
    schema: titleSchema,
    confirmLabel: words.renameConfirm,
  });
  if (typed !== null) await renameScore(name, typed);
}

export async function confirmAndDelete({ name, title }: LibraryEntry): Promise<void> {
  const question = {
    title: words.deleteTitle(title),
    message: words.deleteMessage,
    confirmLabel: words.delete,
  };
  if (await confirm({ ...question, destructive: true })) await deleteScore(name);
}

const ACTIONS = [
  { id: 'rename', label: words.rename, run: rename },
  { id: 'duplicate', label: words.duplicate, run: ({ name }: LibraryEntry) => duplicateScore(name) },
  { id: 'delete', label: words.delete, run: confirmAndDelete, destructive: true },
];

export async function offerActions(entry: LibraryEntry): Promise<void> {
  const options = ACTIONS.filter(({ id }) => entry.readable || id === 'delete');
  const chosen = await choose({ title: entry.title, options });
  await options.find(({ id }) => id === chosen)?.run(entry);
}
