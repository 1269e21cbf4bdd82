// A list of measures to jump to. A long one is shown a part at a time, and an empty one not at all.
import { useState, type ReactElement } from 'react';
import { Row, Section } from '../../components/common';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { jumpText } from '../../strings/editor';

const AT_A_TIME = 30;
const AT_FIRST = 8;

interface PlacesProps {
  title: string;
  places: readonly { measure: number; title: string; value?: string }[];
  onChoose: (measure: number) => void;
  testID: string;
}

export function Places({ title, places, onChoose, testID }: PlacesProps): ReactElement | null {
  const [shown, setShown] = useState(AT_A_TIME);
  const isFirstFrame = useIsFirstFrame();
  if (places.length === 0) return null;
  return (
    <Section title={title}>
      {places.slice(0, isFirstFrame ? AT_FIRST : shown).map(({ measure, ...words }) => (
        <Row key={measure} kind="link" {...words} onPress={() => onChoose(measure)} testID={testID} />
      ))}
      {!isFirstFrame && places.length > shown && (
        <Row kind="action" title={jumpText.more} onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </Section>
  );
}
