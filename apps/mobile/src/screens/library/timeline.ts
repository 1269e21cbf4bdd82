// The Library's list: the scores that match the search, under a heading for each day.
import { instrumentOf, LIMITS } from '@shafu/notation/model';
import dayjs from 'dayjs';
import { searched } from '../../components/common/searchText';
import type { LibraryEntry } from '../../stores/library';
import { shortened } from '../../strings/storage';
import { library as words } from '../../strings/library';
import { searchableNames } from '../../strings/music';

export interface ScoreRow {
  readonly entry: LibraryEntry;
  /** Another score's card would look the same, so this one shows its file's name. */
  readonly hasTwin: boolean;
}

export type TimelineItem = { key: string; day: string } | ({ key: string } & ScoreRow);

/** A file from elsewhere can have a title of any length. */
export const cardTitle = ({ title }: LibraryEntry): string => shortened(title, LIMITS.titleLength.max);

export const partNameOf = (entry: LibraryEntry): string | undefined =>
  entry.readable ? entry.partName : undefined;

/** What a question or a screen reader calls the score. */
export function rowName({ entry, hasTwin }: ScoreRow): string {
  return words.rowName(cardTitle(entry), [partNameOf(entry), hasTwin && entry.name]);
}

function looksOf(entry: LibraryEntry): string {
  const instrument = entry.readable && instrumentOf(entry.instrumentId).nameJa;
  return [cardTitle(entry), partNameOf(entry), instrument].join('|').normalize('NFKC').replace(/\s/g, '');
}

/** The file names of the scores that look like another. */
export function twinsAmong(entries: readonly LibraryEntry[]): Set<string> {
  const twins = new Set<string>();
  const nameByLooks = new Map<string, string>();
  for (const entry of entries) {
    const looks = looksOf(entry);
    const twin = nameByLooks.get(looks);
    if (twin === undefined) nameByLooks.set(looks, entry.name);
    else twins.add(twin).add(entry.name);
  }
  return twins;
}

function dayName(day: dayjs.Dayjs, today: number): string {
  if (day.isSame(today, 'day')) return words.today;
  return day.isSame(dayjs(today).subtract(1, 'day'), 'day') ? words.yesterday : day.format(words.dayFormat);
}

function searchText(entry: LibraryEntry): string {
  if (!entry.readable) return entry.title;
  return `${entry.title} ${entry.partName ?? ''} ${searchableNames(instrumentOf(entry.instrumentId))}`;
}

/** `entries` come newest first. */
export function timelineRows(
  entries: readonly LibraryEntry[],
  twins: ReadonlySet<string>,
  query: string,
  today: number,
): TimelineItem[] {
  const items: TimelineItem[] = [];
  let dayStart = Infinity;
  for (const entry of searched(entries, query, searchText)) {
    if (Date.parse(entry.modifiedAt) < dayStart) {
      const day = dayjs(entry.modifiedAt).startOf('day');
      dayStart = day.valueOf();
      items.push({ key: String(dayStart), day: dayName(day, today) });
    }
    items.push({ key: entry.name, entry, hasTwin: twins.has(entry.name) });
  }
  return items;
}
