// A system's notes that the instrument cannot play, in red over their ink. Nothing that is printed or exported has it.
import { placesOutOfRange } from '@shafu/notation/edit';
import { drawEvent, drawSystem, isOnLine, type System } from '@shafu/notation/engrave';
import { instrumentOf, playableRange } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { InkOverlay } from './InkOverlay';

interface OutOfRangeProps {
  system: System;
  instrumentId: string;
  color: string;
}

export function OutOfRange({ system, instrumentId, color }: OutOfRangeProps): ReactElement | null {
  const range = playableRange(instrumentOf(instrumentId));
  const inks = system.measures.flatMap((own, bar) =>
    placesOutOfRange(own, range)
      .filter((place) => isOnLine(system, place))
      .flatMap(
        (place) => drawEvent(system, { measure: drawSystem(system).measures[bar]!.index, ...place }) ?? [],
      ),
  );
  if (inks.length === 0) return null;
  return (
    <InkOverlay
      box={{ x: 0, y: 0, width: system.format.width, height: system.height }}
      systemTop={0}
      testID="staff-out-of-range"
    >
      {inks.map(({ path }, index) => (
        <Path key={index} d={path} fill={color} stroke={color} strokeWidth={0.6} />
      ))}
    </InkOverlay>
  );
}
