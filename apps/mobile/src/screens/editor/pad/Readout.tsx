// The held note's written name, large, over the status line where no finger covers it.
import { octaveOf } from '@shafu/notation/model';
import { memo, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import { useHoldStore } from '../../../stores/editor/entry';
import { useNoteNaming } from '../../../stores/noteNaming';
import { editorText } from '../../../strings/editor';
import { pitchName, spokenPitch } from '../../../strings/noteNames';
import { space, useColors } from '../../../theme';

const Octave = memo(function Octave({ octave }: { octave: number }): ReactElement {
  return <AppText color="secondary" allowFontScaling={false}>{` ${octave}`}</AppText>;
});

/** The only part that a step redraws. */
function HeldName(): ReactElement {
  const written = useHoldStore(({ hold }) => (hold && !hold.asRest ? hold.pitch.written : undefined));
  const naming = useNoteNaming();
  const spoken = written && spokenPitch(written, naming);

  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  return (
    <AppText
      variant="display"
      color="tintText"
      allowFontScaling={false}
      testID="pad-pitch"
      style={styles.name}
    >
      {written ? pitchName(written, naming) : editorText.rest}
      {written && <Octave octave={octaveOf(written)} />}
    </AppText>
  );
}

export function Readout(): ReactElement | null {
  const colors = useColors();
  const held = useHoldStore(({ hold }) => hold !== null);
  if (!held) return null;
  return (
    <View role="status" style={[styles.readout, { backgroundColor: colors.page }]}>
      <HeldName />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingLeft: space.md,
    pointerEvents: 'none',
  },
  name: { fontSize: 30, lineHeight: 42 },
});
