// The quiet line under the staff: where the cursor is, what the music needs, whether it is saved, and two keys.
import { measureNumber } from '@shafu/notation/model';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Chip } from '../../../components/common';
import { useEditorStore, useEditState } from '../../../stores/editor';
import { offeredGap, useDroppedStore } from '../../../stores/editor/repairs';
import { usePlaybackStore } from '../../../stores/playback';
import { goTo } from '../../../stores/routing';
import { useSessionStore } from '../../../stores/session';
import { editorText } from '../../../strings/editor';
import { space, TOUCH_TARGET } from '../../../theme';
import { PlaybackOffer } from '../../playback/PlaybackOffer';
import { Readout } from '../pad/Readout';
import { PassageOffers } from '../passage/PassageOffers';
import { FinishKeys } from './FinishKeys';
import { StatusMessage } from './StatusMessage';
import { MultiRestOffer } from './MultiRestOffer';
import { OfferRow } from './OfferRow';
import { AccidentalOffer, GapOffer } from './Offers';

function MeasureChip(): ReactElement {
  const heard = usePlaybackStore((playback) => playback.sounding?.measure);
  const selected = useEditorStore(({ passage }) => passage?.last.measure);
  const number =
    useEditState(({ score, cursor }) => measureNumber(score.measures, heard ?? selected ?? cursor.measure)) ??
    1;
  return (
    <Chip
      label={editorText.measure(number)}
      accessibilityLabel={editorText.jump(number)}
      onPress={() => goTo('Jump')}
      testID="jump"
    />
  );
}

/** Work that is not yet in its file is safe in the draft, unless saving has failed. */
function SaveState(): ReactElement {
  const words = useSessionStore(({ unsaved, saveFailed }) =>
    !unsaved ? editorText.saved : saveFailed ? editorText.unsaved : editorText.autosaved,
  );
  return (
    <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.2} testID="save-state">
      {words}
    </AppText>
  );
}

interface StatusLineProps {
  /** The message goes above the line, and there is no room for the save state. A failed save is still told. */
  narrow: boolean;
  /** The staff has no height to spare, so offers scroll in one row, in the place of the words. */
  low: boolean;
  /** The keys are at the left, over the panel. */
  mirrored: boolean;
}

/** Offers go above the line, so that its chip and keys never move. */
export function StatusLine({ narrow, low, mirrored }: StatusLineProps): ReactElement {
  const gap = useEditorStore((editor) => (editor.passage ? undefined : offeredGap(editor)));
  const dropped = useDroppedStore((offer) => offer.dropped?.written);
  const message = (
    <StatusMessage gap={gap} accidentalDropped={dropped !== undefined}>
      {!narrow && <SaveState />}
    </StatusMessage>
  );
  const offers = (
    <>
      <PlaybackOffer />
      {dropped && <AccidentalOffer written={dropped} />}
      {gap !== undefined && <GapOffer gap={gap} />}
      <MultiRestOffer />
      <PassageOffers />
    </>
  );
  const [hasOffers, setHasOffers] = useState(false);
  const failed = useSessionStore((session) => session.saveFailed);
  const offersReplace = low && !failed;
  const showsWords = !(offersReplace && hasOffers);
  const offerRow = offersReplace && (
    <OfferRow covers={!narrow} filled={hasOffers} onFilled={setHasOffers}>
      {offers}
    </OfferRow>
  );
  return (
    <View style={!narrow && styles.inset}>
      {!offersReplace && (
        <ScrollView
          style={styles.offerRows}
          contentContainerStyle={styles.offers}
          alwaysBounceVertical={false}
        >
          {offers}
        </ScrollView>
      )}
      {narrow && offerRow}
      {narrow && showsWords && message}
      <View style={[styles.line, mirrored && styles.mirrored]}>
        <View style={styles.words}>
          {(narrow || showsWords) && (
            <View style={styles.chip}>
              <MeasureChip />
            </View>
          )}
          {!narrow && showsWords && message}
          {!narrow && offerRow}
          <Readout />
        </View>
        <FinishKeys mirrored={mirrored} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.xs },
  // Part of a third row shows, so that it is plain that they scroll.
  offerRows: { flexGrow: 0, maxHeight: 2.5 * TOUCH_TARGET },
  offers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.xs },
  line: { flexDirection: 'row', gap: space.xs, paddingTop: 2 },
  mirrored: { flexDirection: 'row-reverse' },
  words: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  chip: { alignSelf: 'flex-end' },
});
