// The suggested rest of the measure, in faint tint after the caret. A held note's grey preview takes its place.
import { shownMeasure } from '@shafu/notation/edit';
import { drawGhost, lineOf, type Galley } from '@shafu/notation/engrave';
import type { Score } from '@shafu/notation/model';
import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useHoldStore } from '../../../stores/editor/entry';
import { useSuggestionStore } from '../../../stores/editor/suggestion';
import type { Colors } from '../../../theme';
import { InkOverlay } from './InkOverlay';

interface SuggestedNotesProps {
  galley: Galley;
  score: Score;
  colors: Colors;
}

export function SuggestedNotes({ galley, score, colors }: SuggestedNotesProps): ReactElement | null {
  const suggestion = useSuggestionStore((store) => (store.score === score ? store.suggestion : undefined));
  const held = useHoldStore(({ hold }) => hold !== null);
  const { system, top = 0 } = suggestion ? lineOf(galley, suggestion.first) : {};
  const ghost = useMemo(
    () => suggestion && system && drawGhost(system, suggestion.first, shownMeasure(suggestion)),
    [system, suggestion],
  );
  if (!ghost || held) return null;
  return (
    <InkOverlay box={ghost.box} systemTop={top} testID="staff-suggestion">
      {ghost.veil !== '' && <Path d={ghost.veil} fill={colors.card} fillOpacity={0.85} />}
      {ghost.staff !== '' && <Path d={ghost.staff} fill={colors.secondary} />}
      <Path d={ghost.path} fill={colors.suggested} />
    </InkOverlay>
  );
}
