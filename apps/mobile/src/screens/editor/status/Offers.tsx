// The repairs that the status line offers. They wait to be tapped, and never interrupt entry.
import { acceptLength, canAcceptLength, canCloseGap, closeGap } from '@shafu/notation/edit';
import type { Pitch } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { Chip } from '../../../components/common';
import { raiseTapShield } from '../../../components/overlays/TapShield';
import { applyEdit, useEditState } from '../../../stores/editor';
import { keepDroppedAccidental } from '../../../stores/editor/repairs';
import { useNoteNaming } from '../../../stores/noteNaming';
import { goTo } from '../../../stores/routing';
import { editorText } from '../../../strings/editor';
import { pitchName } from '../../../strings/noteNames';

/** A repair takes its chip away, and another offer or the staff comes under the finger. */
const once = (repair: () => void) => (): void => {
  raiseTapShield();
  repair();
};

export function GapOffer({ gap }: { gap: number }): ReactElement {
  const canClose = useEditState((state) => canCloseGap(state, gap));
  const canAccept = useEditState((state) => canAcceptLength(state, gap));
  return (
    <>
      {canClose && (
        <Chip
          compact
          tone="warning"
          label={editorText.closeGap}
          onPress={once(() => applyEdit((state) => closeGap(state, gap)))}
          testID="close-gap"
        />
      )}
      {canAccept && (
        <Chip
          compact
          tone="warning"
          label={editorText.acceptLength}
          onPress={once(() => applyEdit((state) => acceptLength(state, gap)))}
          testID="accept-length"
        />
      )}
    </>
  );
}

export function AccidentalOffer({ written }: { written: Pitch }): ReactElement {
  const naming = useNoteNaming();
  return (
    <>
      <Chip
        compact
        tone="warning"
        label={editorText.keepAccidental(pitchName(written, naming), written.alter)}
        onPress={once(keepDroppedAccidental)}
        testID="keep-accidental"
      />
      <Chip
        compact
        label={editorText.alwaysKeep}
        accessibilityLabel={editorText.alwaysKeepLabel}
        onPress={() => goTo('Settings')}
        testID="keep-accidental-setting"
      />
    </>
  );
}
