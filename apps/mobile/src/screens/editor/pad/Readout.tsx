// The held note's written name, large, over the status line where no finger covers it.
import { octaveOf, type Pitch } from '@shafu/notation/model';
import { memo, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import { useHoldStore } from '../../../stores/editor/entry';
import { useNoteNaming } from '../../../stores/noteNaming';
import { editorText } from '../../../strings/editor';
import { pitchName, spokenPitch } from '../../../strings/noteNames';
import { space, useColors } from '../../../theme';

const useHeldPitch = (): Pitch | undefined =>
  useHoldStore(({ hold }) => (hold && !hold.asRest ? hold.pitch.written : undefined));

/** This and the octave are bare words, so that a step changes the text and redraws no view. */
function HeldName(): string {
  const written = useHeldPitch();
  const naming = useNoteNaming();
  const spoken = written && spokenPitch(written, naming);

  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  return written ? pitchName(written, naming) : editorText.rest;
}

function HeldOctave(): string | null {
  const written = useHeldPitch();
  return written ? ` ${octaveOf(written)}` : null;
}

export const Readout = memo(function Readout(): ReactElement | null {
  const colors = useColors();
  const held = useHoldStore(({ hold }) => hold !== null);
  if (!held) return null;
  return (
    <View role="status" style={[styles.readout, { backgroundColor: colors.page }]}>
      <AppText
        variant="display"
        color="tintText"
        allowFontScaling={false}
        testID="pad-pitch"
        style={styles.name}
      >
        <HeldName />
        <AppText color="secondary" allowFontScaling={false} style={styles.octave}>
          <HeldOctave />
        </AppText>
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  readout: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingLeft: space.md,
    pointerEvents: 'none',
    // A new name then lays out nothing around it.
    ...(Platform.OS === 'web' && { contain: 'strict' }),
  },
  // Painted with their ground, so that the bounds of what is painted stay the same.
  name: { position: 'static', fontSize: 30, lineHeight: 42 },
  octave: { position: 'static' },
});
