// Puts marks on the line's notes. Ties, slurs and dynamics depend on other notes, often in other measures.
import { QUARTER_TICKS, withMark, type Mark } from '../../model';
import type { Sound } from './line';
import type { Losses } from './losses';
import { EPSILON, isSameTime, type Dynamic, type SourceMeasure } from './sourceMeasure';

interface Placed {
  readonly sound: Sound;
  readonly losses: Losses;
}

/** `first` and `last` count sounds from the start of the part. */
interface Slur extends Placed {
  readonly first: number;
  end?: { readonly sound: Sound; readonly last: number };
}

/** The app draws one slur at a time. Of those that overlap, the earliest is kept, and then the longest. */
function keepSlurs(slurs: Slur[]): void {
  let kept: Slur | undefined;
  for (const slur of slurs.sort((a, b) => a.first - b.first || (b.end?.last ?? 0) - (a.end?.last ?? 0))) {
    const { first, end, sound, losses } = slur;
    if (end && first === kept?.first && end.last === kept.end?.last) continue;
    if (end && sound.source?.pitch && end.sound.source?.pitch && first >= (kept?.end?.last ?? 0)) {
      sound.marks.spannerEnds = [
        ...(sound.marks.spannerEnds ?? []),
        { kind: 'slur', edge: 'start', lane: 1 },
      ];
      end.sound.marks.spannerEnds = [{ kind: 'slur', edge: 'stop', lane: 1 }];
      kept = slur;
    } else {
      losses.add('slur');
    }
  }
}

/** A dynamic that is printed off its place belongs to the note, or the closing barline, nearest to where it stands. */
function atNearestNote(
  dynamic: Dynamic,
  sounds: readonly Sound[],
  { extent, losses }: SourceMeasure,
): Dynamic {
  if (dynamic.offset === 0) return dynamic;
  const distance = (onset: number): number => Math.abs(onset - dynamic.onset - dynamic.offset);
  const onset = sounds
    .flatMap(({ source }) => (source?.pitch ? source.onset : []))
    .concat(extent)
    .reduce((nearest, other) => (distance(other) < distance(nearest) ? other : nearest), dynamic.onset);
  if (distance(onset) > QUARTER_TICKS / 2) losses.add('dynamicMoved');
  return { ...dynamic, onset };
}

/** Takes the measures in order; call `end` after the last. */
export class MarkAttacher {
  private tied: Placed | undefined;
  private readonly slurs: Slur[] = [];
  private readonly openSlurs = new Map<string, Slur>();
  private count = 0;
  private waitingDynamic: { readonly text: string; readonly losses: Losses } | undefined;

  add(sounds: readonly Sound[], measure: SourceMeasure): void {
    const { losses } = measure;
    if (sounds.length === 0) this.attachTie(undefined);
    for (const sound of sounds) {
      const { source, marks } = sound;
      for (const kind of source?.articulations ?? []) marks.marks = withMark(marks.marks, { kind } as Mark);
      if (source?.fermata) marks.marks = withMark(marks.marks, { kind: 'fermata' });
      this.attachTie({ sound, losses });
      this.pairSlurs({ sound, losses });
    }
    this.attachDynamics(sounds, measure);
  }

  end(): void {
    this.attachTie(undefined);
    keepSlurs(this.slurs);
    this.waitingDynamic?.losses.add('dynamic');
  }

  private attachTie(next: Placed | undefined): void {
    const source = next?.sound.source;
    if (this.tied) {
      if (this.tied.sound.source?.pitch?.midi === source?.pitch?.midi) this.tied.sound.marks.tie = true;
      else this.tied.losses.add('tie');
    }
    this.tied = source?.tie && source.pitch ? next : undefined;
  }

  private pairSlurs({ sound, losses }: Placed): void {
    const place = this.count++;
    const ends = sound.source?.slurs;
    if (!ends?.length) return;
    for (const { number } of ends.filter(({ type }) => type === 'stop')) {
      const slur = this.openSlurs.get(number);
      if (slur) slur.end = { sound, last: place };
      else losses.add('slur');
      this.openSlurs.delete(number);
    }
    for (const { number } of ends.filter(({ type }) => type === 'start')) {
      const slur: Slur = { sound, losses, first: place };
      this.slurs.push(slur);
      this.openSlurs.set(number, slur);
    }
  }

  private attachDynamics(sounds: readonly Sound[], measure: SourceMeasure): void {
    const { dynamics, losses } = measure;
    const ordered = dynamics
      .map((dynamic) => atNearestNote(dynamic, sounds, measure))
      .sort((a, b) => a.onset - b.onset);
    let next = 0;
    const waitUntil = (onset: number): void => {
      for (; next < ordered.length && ordered[next]!.onset < onset - EPSILON; next++) {
        this.waitingDynamic?.losses.add('dynamic');
        this.waitingDynamic = { text: ordered[next]!.text, losses };
      }
    };
    for (const { source, marks } of sounds) {
      if (!source) continue;
      waitUntil(source.onset);
      const own = ordered[next];
      if (own && isSameTime(own.onset, source.onset)) {
        marks.marks = withMark(marks.marks, { kind: 'dynamic', text: own.text });
        while (ordered[next]?.text === own.text && isSameTime(ordered[next]!.onset, own.onset)) next++;
      }
      if (this.waitingDynamic && source.pitch) {
        this.waitingDynamic.losses.add('dynamicMoved');
        marks.marks = withMark(marks.marks, { kind: 'dynamic', text: this.waitingDynamic.text });
        this.waitingDynamic = undefined;
      }
    }
    waitUntil(Infinity);
  }
}
