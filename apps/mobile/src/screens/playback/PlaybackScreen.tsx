// How Play plays: the click, the count-in, the speed and the loop.
import { measureNumber } from '@shafu/notation/model';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Row, Section, Sheet, SwitchRow } from '../../components/common';
import { GaugeIcon, MetronomeIcon, MinusIcon, PlusIcon, RepeatIcon, TimerIcon } from '../../components/icons';
import { useEditState } from '../../stores/editor';
import { loopRange, setPractice, SPEED, togglePlayback, usePlaybackStore } from '../../stores/playback';
import { goTo } from '../../stores/routing';
import { updateSettings, useSettingsStore } from '../../stores/settings';
import { playbackText as words } from '../../strings/playback';
import { space } from '../../theme';

function SpeedStepper(): ReactElement {
  const speed = usePlaybackStore((playback) => playback.speed);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={MinusIcon}
        label={words.slower}
        disabled={speed <= SPEED.min}
        onPress={() => setPractice({ speed: speed - SPEED.step })}
        testID="playback-slower"
      />
      <AppText variant="row" centered aria-live="polite" style={styles.speed} testID="playback-speed">
        {words.percent(speed)}
      </AppText>
      <IconButton
        icon={PlusIcon}
        label={words.faster}
        disabled={speed >= SPEED.max}
        onPress={() => setPractice({ speed: speed + SPEED.step })}
        testID="playback-faster"
      />
    </View>
  );
}

function closeAndPlay(): void {
  goTo('Editor');
  if (!usePlaybackStore.getState().playing) togglePlayback();
}

export function PlaybackScreen(): ReactElement {
  const navigation = useNavigation();
  // The loop and Play need the editor's selection and cursor.
  const [overEditor] = useState(() => navigation.getState()?.routes.at(-2)?.name === 'Editor');
  const { click, countIn } = useSettingsStore();
  const loops = usePlaybackStore((playback) => playback.loops);
  const looped = useEditState((state) => {
    const { from, to } = loopRange(state);
    const { measures } = state.score;
    return words.loopDetail(measureNumber(measures, from.measure), measureNumber(measures, to.measure));
  });
  return (
    <Sheet
      title={words.title}
      action={overEditor ? { label: words.play, onPress: closeAndPlay, testID: 'playback-start' } : undefined}
    >
      <Section>
        <SwitchRow
          icon={MetronomeIcon}
          title={words.click}
          subtitle={words.clickDetail}
          value={click}
          onChange={(on) => updateSettings({ click: on })}
          testID="playback-click"
        />
        <SwitchRow
          icon={TimerIcon}
          title={words.countIn}
          subtitle={words.countInDetail}
          value={countIn}
          onChange={(on) => updateSettings({ countIn: on })}
          testID="playback-count-in"
        />
      </Section>
      <Section footer={words.practiceFooter}>
        <Row icon={GaugeIcon} title={words.speed} field={<SpeedStepper />} />
        {overEditor && (
          <SwitchRow
            icon={RepeatIcon}
            title={words.loop}
            subtitle={looped}
            value={loops}
            onChange={(on) => setPractice({ loops: on })}
            testID="playback-loop"
          />
        )}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto', marginRight: -space.sm },
  speed: { minWidth: 56 },
});
