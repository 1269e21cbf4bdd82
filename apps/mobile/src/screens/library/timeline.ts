// The Library's list: the scores that match the search, under a heading for each day.
import { instrumentOf } from '@shafu/notation/model';
import dayjs from 'dayjs';
import { searched } from '../../components/common';
import type { LibraryEntry } from '../../stores/library';
import { library as words } from '../../strings/library';
import { searchableNames } from '../../strings/music';

export type TimelineItem = { key: string; day: string } | { key: string; entry: LibraryEntry };

function dayName(day: dayjs.Dayjs, today: number): string {
  if (day.isSame(today, 'day')) return words.today;
  return day.isSame(dayjs(today).subtract(1, 'day'), 'day') ? words.yesterday : day.format(words.dayFormat);
}

function searchText(entry: LibraryEntry): string {
  return entry.readable ? `${entry.title} ${searchableNames(instrumentOf(entry.instrumentId))}` : entry.title;
}

/** `entries` come newest first. */
export function timelineOf(entries: readonly LibraryEntry[], query: string, today: number): TimelineItem[] {
  const items: TimelineItem[] = [];
  let dayStart = Infinity;
  for (const entry of searched(entries, query, searchText)) {
    if (Date.parse(entry.modifiedAt) < dayStart) {
      const day = dayjs(entry.modifiedAt).startOf('day');
      dayStart = day.valueOf();
      items.push({ key: String(dayStart), day: dayName(day, today) });
    }
    items.push({ key: entry.name, entry });
  }
  return items;
}
