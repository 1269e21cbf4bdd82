// The start screen: the scores on this device, newest first.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  WideButton,
  column,
  Header,
  IconButton,
  Menu,
  NothingHere,
  SearchField,
  type MenuItem,
} from '../../components/common';
import {
  DownloadIcon,
  FilePlusIcon,
  MusicIcon,
  PlusIcon,
  SearchIcon,
  SettingsIcon,
} from '../../components/icons';
import { useToday } from '../../hooks/useToday';
import { importFromPicker } from '../../stores/importing';
import { searchLibrary, useLibraryStore } from '../../stores/library';
import { goTo } from '../../stores/routing';
import { readAhead } from '../../stores/session';
import { common } from '../../strings/common';
import { library as words } from '../../strings/library';
import { space, useColors } from '../../theme';
import { Notices } from './Notices';
import { timelineRows, twinsAmong, type TimelineItem } from './timeline';
import { TimelineRow } from './TimelineRow';

/** A card of one line, with the gap beneath it. */
const LEAST_ROW_HEIGHT = 92;
/** The header and the search field, less what a day's heading falls short of a card. */
const HEIGHT_ABOVE_ROWS = 50;
const SCORES_READ_AHEAD = 6;

const startScore = (): void => goTo('NewScore');
/** Naming the importer up here would load it at launch. */
const importScore = (): Promise<void> => importFromPicker();

const ADD_ITEMS: readonly MenuItem[] = [
  {
    id: 'library-new',
    title: words.create,
    icon: FilePlusIcon,
    symbol: 'doc.badge.plus',
    onSelect: startScore,
  },
  {
    id: 'library-import',
    title: words.import,
    icon: DownloadIcon,
    symbol: 'square.and.arrow.down',
    onSelect: importScore,
  },
];

function NothingListed({ searching }: { searching: boolean }): ReactElement {
  const colors = useColors();
  const loading = useLibraryStore((state) => state.loading);
  if (loading)
    return <ActivityIndicator aria-label={words.loading} color={colors.secondary} style={styles.fill} />;
  if (searching)
    return <NothingHere icon={SearchIcon} title={words.noMatchTitle} message={words.noMatchMessage} />;
  return (
    <NothingHere icon={MusicIcon} title={words.emptyTitle} message={words.emptyMessage}>
      <WideButton label={words.create} icon={PlusIcon} onPress={startScore} testID="empty-new" />
      <WideButton label={words.import} kind="plain" onPress={importScore} testID="empty-import" />
    </NothingHere>
  );
}

export function LibraryScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const entries = useLibraryStore((state) => state.entries);
  const query = useLibraryStore((state) => state.query);
  const today = useToday();
  const twins = useMemo(() => twinsAmong(entries), [entries]);
  const items = useMemo(() => timelineRows(entries, twins, query, today), [entries, twins, query, today]);

  // A score that has just come to the top should be in sight.
  const list = useRef<FlatList<TimelineItem>>(null);
  const newest = entries[0]?.name;
  const lastNewest = useRef(newest);
  useEffect(() => {
    if (lastNewest.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    lastNewest.current = newest;
  }, [newest]);

  useFocusEffect(
    useCallback(() => readAhead(entries.slice(0, SCORES_READ_AHEAD).map(({ name }) => name)), [entries]),
  );

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
      <Header
        title={common.appName}
        left={
          <IconButton
            icon={SettingsIcon}
            size={22}
            raised
            label={words.settings}
            onPress={() => goTo('Settings')}
            testID="library-settings"
          />
        }
        right={<Menu icon={PlusIcon} raised label={words.add} items={ADD_ITEMS} testID="library-menu" />}
      />
      {entries.length > 0 && (
        <View style={[column, styles.above]}>
          <SearchField label={words.search} value={query} onChange={searchLibrary} testID="library-search" />
        </View>
      )}
      <FlatList
        ref={list}
        data={items}
        renderItem={({ item }) => <TimelineRow item={item} />}
        initialNumToRender={Math.ceil((height - HEIGHT_ABOVE_ROWS) / LEAST_ROW_HEIGHT)}
        windowSize={5}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={[column, styles.list, { paddingBottom: insets.bottom + space.md }]}
        ListHeaderComponent={Notices}
        ListEmptyComponent={<NothingListed searching={entries.length > 0} />}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  above: { paddingBottom: 12 },
  list: { flexGrow: 1 },
});
