// The Editor's toolbar: back, undo and redo, the instrument, measure settings and the song menu.
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton, IconFace, Menu, type MenuItem } from '../../components/common';
import {
  ArrowUpDownIcon,
  BookOpenIcon,
  ChevronLeftIcon,
  CircleQuestionMarkIcon,
  DownloadIcon,
  EllipsisIcon,
  MetronomeIcon,
  PencilIcon,
  Redo2Icon,
  SettingsIcon,
  ShareIcon,
  SlidersHorizontalIcon,
  Undo2Icon,
} from '../../components/icons';
import { askAboutOpenScore, redo, undo, useEditorStore } from '../../stores/editor';
import { shareCurrentScore } from '../../stores/exporting';
import { titleSchema } from '../../stores/fieldRules';
import { readOpenScore } from '../../stores/reading';
import { goBack, goTo } from '../../stores/routing';
import { renameOpenScore } from '../../stores/session';
import { editorText } from '../../strings/editor';
import { fields } from '../../strings/music';
import { passageText } from '../../strings/passage';
import { playbackText } from '../../strings/playback';
import { readingText } from '../../strings/reading';
import { PRESSED_OPACITY, space } from '../../theme';
import { CREDITS_MENU_ITEM } from '../credits/menuItem';
import { InstrumentChip } from './InstrumentChip';
import { KeyButton } from './panel/KeyButton';

async function rename(): Promise<void> {
  const initial = useEditorStore.getState().score?.title ?? '';
  const title = await askAboutOpenScore({
    title: editorText.rename,
    label: fields.title,
    initial,
    schema: titleSchema,
  });
  if (title !== null && title !== initial) await renameOpenScore(title);
}

const SONG_MENU: readonly MenuItem[] = [
  {
    id: 'menu-reading',
    title: readingText.title,
    icon: BookOpenIcon,
    symbol: 'book',
    onSelect: readOpenScore,
  },
  {
    id: 'menu-export',
    title: editorText.export,
    icon: DownloadIcon,
    symbol: 'square.and.arrow.down',
    onSelect: () => goTo('Export'),
  },
  {
    id: 'menu-share',
    title: editorText.share,
    icon: ShareIcon,
    symbol: 'square.and.arrow.up',
    onSelect: () => void shareCurrentScore(),
  },
  {
    id: 'menu-playback',
    title: playbackText.title,
    icon: MetronomeIcon,
    symbol: 'metronome',
    onSelect: () => goTo('Playback'),
  },
  {
    id: 'menu-transpose',
    title: passageText.transpose,
    icon: ArrowUpDownIcon,
    symbol: 'arrow.up.arrow.down',
    onSelect: () => goTo('Transpose'),
  },
  {
    id: 'menu-rename',
    title: editorText.rename,
    icon: PencilIcon,
    symbol: 'pencil',
    onSelect: () => void rename(),
  },
  CREDITS_MENU_ITEM,
  {
    id: 'menu-settings',
    title: editorText.settings,
    icon: SlidersHorizontalIcon,
    symbol: 'slider.horizontal.3',
    onSelect: () => goTo('Settings'),
  },
  {
    id: 'menu-help',
    title: editorText.help,
    icon: CircleQuestionMarkIcon,
    symbol: 'questionmark.circle',
    onSelect: () => goTo('Help'),
  },
];

const dimmedIf = (pressed: boolean): StyleProp<ViewStyle> => pressed && styles.pressed;

/** A key, unlike its neighbours, since it is tapped in the midst of entry. */
function HistoryKey({ action }: { action: 'undo' | 'redo' }): ReactElement {
  const undoes = action === 'undo';
  const disabled = useEditorStore(({ done, undone }) => (undoes ? done : undone).length === 0);
  return (
    <KeyButton
      label={editorText[action]}
      onPress={undoes ? undo : redo}
      disabled={disabled}
      look={dimmedIf}
      testID={action}
    >
      <IconFace icon={undoes ? Undo2Icon : Redo2Icon} />
    </KeyButton>
  );
}

export function Toolbar(): ReactElement {
  return (
    <View role="toolbar" style={styles.toolbar}>
      <IconButton icon={ChevronLeftIcon} label={editorText.back} onPress={goBack} testID="back" />
      <HistoryKey action="undo" />
      <HistoryKey action="redo" />
      <View style={styles.middle}>
        <InstrumentChip />
      </View>
      <IconButton
        icon={SettingsIcon}
        label={editorText.measureSettings}
        onPress={() => goTo('MeasureSettings')}
        testID="measure-settings"
      />
      <Menu icon={EllipsisIcon} label={editorText.songMenu} items={SONG_MENU} testID="song-menu" />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: 2 },
  pressed: { opacity: PRESSED_OPACITY },
  middle: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
});
