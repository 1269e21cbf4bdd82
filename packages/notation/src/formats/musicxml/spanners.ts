// The element for each kind of spanner. MusicXML pairs the ends by a number, which one element's kinds share.
import { LIMITS, sameSpanner, type Placement, type SpannerEnd, type SpannerKind } from '../../model';
import type { Written } from './marks';

interface SpannerElement {
  readonly name: string;
  readonly in: 'notations' | 'ornaments' | 'direction';
  /** The start's type, if it is not "start". */
  readonly type?: string;
  readonly attributes?: string;
  readonly placement?: Placement;
}

/** Its type says which way the notes are drawn from where they sound. */
const octaveLine = (placement: Placement, size: number): SpannerElement => ({
  name: 'octave-shift',
  in: 'direction',
  type: placement === 'above' ? 'down' : 'up',
  attributes: ` size="${size}"`,
  placement,
});

const SPANNER_ELEMENTS: Record<SpannerKind, SpannerElement> = {
  slur: { name: 'slur', in: 'notations' },
  glissando: { name: 'glissando', in: 'notations', attributes: ' line-type="wavy"' },
  trillLine: { name: 'wavy-line', in: 'ornaments' },
  crescendo: { name: 'wedge', in: 'direction', type: 'crescendo' },
  diminuendo: { name: 'wedge', in: 'direction', type: 'diminuendo' },
  dashes: { name: 'dashes', in: 'direction' },
  octaveUp: octaveLine('above', 8),
  octaveDown: octaveLine('below', 8),
  twoOctavesUp: octaveLine('above', 15),
  twoOctavesDown: octaveLine('below', 15),
};

export const isDirection = (kind: SpannerKind): boolean => SPANNER_ELEMENTS[kind].in === 'direction';

export type SpannerWriter = (end: SpannerEnd) => Written | undefined;

/** Call the result with each end of a part, in the order of the file. */
export function spannerWriter(): SpannerWriter {
  const startsByElement = new Map<string, (SpannerEnd | undefined)[]>();
  return (end) => {
    const element = SPANNER_ELEMENTS[end.kind];
    const { name, type = 'start', attributes = '' } = element;
    if (!startsByElement.has(name)) startsByElement.set(name, Array.from({ length: LIMITS.spannerLane.max }));
    const starts = startsByElement.get(name)!;
    const isStart = end.edge === 'start';
    const index = starts.findIndex((start) => (isStart ? !start : start && sameSpanner(start, end)));
    if (index < 0) return undefined;
    const placement = element.placement ?? (starts[index] ?? end).placement ?? 'below';
    starts[index] = isStart ? end : undefined;
    const xml = `<${name} type="${isStart ? type : 'stop'}" number="${index + 1}"${attributes}/>`;
    return element.in === 'direction'
      ? { in: 'direction', placement, printed: [xml] }
      : { in: element.in, xml };
  };
}
