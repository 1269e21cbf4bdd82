// What the pad shows: a line for each step, whether it enters or corrects, and the first-time hint.
import { corrects } from '@shafu/notation/edit';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '../../../components/common';
import { ChevronsUpDownIcon } from '../../../components/icons';
import { useEditState } from '../../../stores/editor';
import { useHoldStore } from '../../../stores/editor/entry';
import { useSettingsStore } from '../../../stores/settings';
import { editorText } from '../../../strings/editor';
import { iconSize, corners, space, useColors } from '../../../theme';
import { STEP_HEIGHT } from './padTouches';

const LINES_HEIGHT = 20 * STEP_HEIGHT + 1;
const LINE_LENGTH = 8;

/** Each edge is one dashed stroke, half of which lies outside the pad. */
const StepLines = memo(function StepLines({ color }: { color: string }): ReactElement {
  return (
    <View style={styles.lines}>
      <Svg aria-hidden width="100%" height={LINES_HEIGHT} style={styles.unshrunk}>
        {['0%', '100%'].map((x) => (
          <Line
            key={x}
            x1={x}
            x2={x}
            y1={0}
            y2={LINES_HEIGHT}
            stroke={color}
            strokeWidth={2 * LINE_LENGTH}
            strokeDasharray={[1, STEP_HEIGHT - 1]}
          />
        ))}
      </Svg>
    </View>
  );
});

type Tone = 'warning' | 'tint';

/** The only part that a touch redraws. */
function Ground({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  const colors = useColors();
  const held = useHoldStore(({ hold }) => hold !== null);
  const backgroundColor = held ? colors[`${tone}Faint`] : colors.card;
  return <View style={[styles.face, { backgroundColor, borderColor: colors[tone] }]}>{children}</View>;
}

export const PadFace = memo(function PadFace(): ReactElement {
  const colors = useColors();
  const correcting = useEditState(corrects);
  const hintSeen = useSettingsStore((settings) => settings.padHintSeen);
  const tone = correcting ? 'warning' : 'tint';
  return (
    <Ground tone={tone}>
      <StepLines color={colors.line} />
      <ChevronsUpDownIcon size={iconSize.toolbar} color={colors[tone]} />
      <AppText variant="header" color={`${tone}Text`} maxFontSizeMultiplier={1.3} testID="pad-mode">
        {correcting ? editorText.corrects : editorText.enters}
      </AppText>
      {!hintSeen && (
        <AppText variant="caption" color="secondary" centered maxFontSizeMultiplier={1.1} testID="pad-hint">
          {editorText.padHint}
        </AppText>
      )}
    </Ground>
  );
});

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: corners.card,
    borderWidth: 1.5,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  lines: { position: 'absolute', inset: 0, justifyContent: 'center' },
  unshrunk: { flexShrink: 0 },
});
