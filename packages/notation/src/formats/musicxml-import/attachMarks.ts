// Puts marks on the line's notes. Ties, slurs and dynamics depend on other notes, often in other measures.
import { ARTICULATIONS } from '../../model';
import type { Sound } from './line';
import type { Losses } from './losses';
import { EPSILON, isSameTime, type SourceMeasure } from './sourceMeasure';

interface Placed {
  readonly sound: Sound;
  readonly losses: Losses;
}

/** Takes the measures in order; call `end` after the last. */
export class MarkAttacher {
  private tied: Placed | undefined;
  /** The app draws one slur at a time, so the first to start is kept. */
  private slur: (Placed & { readonly number: string }) | undefined;
  private readonly droppedSlurs = new Set<string>();
  private waitingDynamic: { readonly text: string; readonly losses: Losses } | undefined;

  add(sounds: readonly Sound[], measure: SourceMeasure): void {
    const { losses } = measure;
    if (sounds.length === 0) this.attachTie(undefined);
    for (const sound of sounds) {
      const { source, marks } = sound;
      const articulations = ARTICULATIONS.filter((name) => source?.articulations.includes(name));
      if (articulations.length > 0) marks.articulations = articulations;
      if (source?.fermata) marks.fermata = true;
      this.attachTie({ sound, losses });
      this.attachSlurs({ sound, losses });
    }
    this.attachDynamics(sounds, measure);
  }

  end(): void {
    this.attachTie(undefined);
    this.slur?.losses.add('slur');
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

  private attachSlurs({ sound, losses }: Placed): void {
    const { slurs = [], pitch } = sound.source ?? {};
    for (const { number } of slurs.filter(({ type }) => type === 'stop')) {
      if (this.slur?.number !== number) {
        if (!this.droppedSlurs.delete(number)) losses.add('slur');
        continue;
      }
      if (pitch) this.slur.sound.marks.slurStart = sound.marks.slurStop = true;
      else this.slur.losses.add('slur');
      this.slur = undefined;
    }
    for (const { number } of slurs.filter(({ type }) => type === 'start')) {
      if (this.slur?.number === number) this.slur.losses.add('slur');
      if (pitch && (!this.slur || this.slur.number === number)) {
        this.slur = { sound, losses, number };
      } else {
        losses.add('slur');
        this.droppedSlurs.add(number);
      }
    }
  }

  private attachDynamics(sounds: readonly Sound[], { dynamics, losses }: SourceMeasure): void {
    const ordered = [...dynamics].sort((a, b) => a.onset - b.onset);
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
        marks.dynamic = own.text;
        while (ordered[next]?.text === own.text && isSameTime(ordered[next]!.onset, own.onset)) next++;
      }
      if (this.waitingDynamic && (source.pitch || marks.dynamic)) {
        this.waitingDynamic.losses.add(marks.dynamic ? 'dynamic' : 'dynamicMoved');
        marks.dynamic ??= this.waitingDynamic.text;
        this.waitingDynamic = undefined;
      }
    }
    waitUntil(Infinity);
  }
}
