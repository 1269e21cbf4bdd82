// A plain element, since react-native-web's View does more work for each box than the browser does.
import type { CSSProperties, ReactElement } from 'react';
import type { PlacedProps } from './Placed';

export function Placed(props: PlacedProps): ReactElement {
  const { x, y, width, height, style, role, testID, children } = props;
  const frame = { position: 'absolute', display: 'flex', left: x, top: y, width, height, ...style };
  return (
    <div role={role} aria-label={props['aria-label']} data-testid={testID} style={frame as CSSProperties}>
      {children}
    </div>
  );
}
