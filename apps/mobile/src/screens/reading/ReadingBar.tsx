// The reading view's controls: leave, go to the start or to a measure, change the size, and play.
import { measureNumbers, type Score } from '@shafu/notation/model';
import type { ScreenPage } from '@shafu/notation/paper';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Touchable } from '../../components/common';
import {
  MetronomeIcon,
  PlayIcon,
  SkipBackIcon,
  SquareIcon,
  XIcon,
  ZoomInIcon,
  ZoomOutIcon,
} from '../../components/icons';
import { askText } from '../../stores/dialogs';
import { digitsSchema } from '../../stores/fieldRules';
import { stopPlayback, togglePlaybackOf, usePlaybackStore } from '../../stores/playback';
import { turnTo, useReadingStore } from '../../stores/reading';
import { goTo } from '../../stores/routing';
import { updateSettings, useSettingsStore } from '../../stores/settings';
import { common } from '../../strings/common';
import { jumpText } from '../../strings/editor';
import { playbackText } from '../../strings/playback';
import { readingText } from '../../strings/reading';
import { TOUCH_TARGET } from '../../theme';
import { pageName } from './pageName';

export const BAR_THICKNESS = TOUCH_TARGET;

/** Between staff lines, in points. */
const STAFF_SPACES = [5, 6, 7, 8, 9, 10.5, 12, 14, 16];

interface ReadingBarProps {
  score: Score;
  pages: readonly ScreenPage[];
  index: number;
  upright: boolean;
}

function leapTo(measure: number): void {
  stopPlayback();
  turnTo({ measure, item: 0 });
}

async function askForMeasure({ measures }: Score): Promise<void> {
  const numbers = measureNumbers(measures);
  const range = { min: Math.min(...numbers), max: Math.max(...numbers) };
  const typed = await askText({
    title: jumpText.title,
    label: jumpText.number,
    message: jumpText.within(range.min, range.max),
    initial: '',
    schema: digitsSchema(range).refine((digits) => numbers.includes(Number(digits)), jumpText.noSuchNumber),
    confirmLabel: jumpText.go,
    numeric: true,
  });
  if (typed !== null) leapTo(numbers.indexOf(Number(typed)));
}

function SizeButtons(): ReactElement[] {
  const now = useSettingsStore(({ readingSpace }) => readingSpace);
  const steps = [
    { name: 'smaller', icon: ZoomOutIcon, readingSpace: STAFF_SPACES.findLast((space) => space < now) },
    { name: 'larger', icon: ZoomInIcon, readingSpace: STAFF_SPACES.find((space) => space > now) },
  ] as const;
  return steps.map(({ name, icon, readingSpace }) => (
    <IconButton
      key={name}
      icon={icon}
      label={readingText[name]}
      disabled={readingSpace === undefined}
      onPress={() => updateSettings({ readingSpace })}
      testID={`reading-${name}`}
    />
  ));
}

export function ReadingBar({ score, pages, index, upright }: ReadingBarProps): ReactElement {
  const navigation = useNavigation();
  const playing = usePlaybackStore((playback) => playback.playing);
  return (
    <View role="toolbar" style={upright && styles.row}>
      <IconButton
        icon={XIcon}
        label={common.close}
        // A second tap, while the view slides away, must not close the editor beneath.
        onPress={() => navigation.isFocused() && navigation.goBack()}
        testID="reading-close"
      />
      <IconButton
        icon={SkipBackIcon}
        label={readingText.toStart}
        onPress={() => leapTo(0)}
        testID="reading-start"
      />
      <Touchable
        aria-label={readingText.jump(pageName(pages, index))}
        onPress={() => void askForMeasure(score)}
        testID="reading-jump"
        style={[styles.count, !upright && styles.narrow]}
      >
        <AppText
          variant={upright ? 'label' : 'caption'}
          color="tintText"
          centered
          maxFontSizeMultiplier={1.2}
        >
          {readingText.pageCount(index + 1, pages.length)}
        </AppText>
      </Touchable>
      <SizeButtons />
      <IconButton
        icon={MetronomeIcon}
        label={playbackText.title}
        onPress={() => goTo('Playback')}
        testID="reading-playback"
      />
      <IconButton
        icon={playing ? SquareIcon : PlayIcon}
        label={playing ? readingText.stop : readingText.play}
        onPress={() => togglePlaybackOf(score, useReadingStore.getState().place)}
        testID="reading-play"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  count: { flex: 1, justifyContent: 'center' },
  narrow: { width: BAR_THICKNESS },
});
