// The start screen: the scores on this device, newest first.
import { useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Banner,
  Button,
  column,
  EmptyState,
  Header,
  IconButton,
  Menu,
  SearchField,
  type MenuItem,
} from '../../components/common';
import {
  DownloadIcon,
  FilePlusIcon,
  HistoryIcon,
  MusicIcon,
  PlusIcon,
  SearchIcon,
  SettingsIcon,
} from '../../components/icons';
import { useToday } from '../../hooks/useToday';
import { importFromPicker } from '../../stores/importing';
import { useLibraryStore } from '../../stores/library';
import { goTo } from '../../stores/routing';
import { resumeDraft, useSessionStore } from '../../stores/session';
import { common } from '../../strings/common';
import { library as words } from '../../strings/library';
import { space, useColors } from '../../theme';
import { timelineOf } from './timeline';
import { TimelineRow } from './TimelineRow';

const startScore = (): void => goTo('NewScore');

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
    onSelect: importFromPicker,
  },
];

function NothingListed({ searching }: { searching: boolean }): ReactElement {
  const colors = useColors();
  const loading = useLibraryStore((state) => state.loading);
  if (loading)
    return <ActivityIndicator aria-label={words.loading} color={colors.secondary} style={styles.fill} />;
  if (searching)
    return <EmptyState icon={SearchIcon} title={words.noMatchTitle} message={words.noMatchMessage} />;
  return (
    <EmptyState icon={MusicIcon} title={words.emptyTitle} message={words.emptyMessage}>
      <Button label={words.create} icon={PlusIcon} onPress={startScore} testID="empty-new" />
      <Button label={words.import} kind="plain" onPress={importFromPicker} testID="empty-import" />
    </EmptyState>
  );
}

export function LibraryScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const entries = useLibraryStore((state) => state.entries);
  const draft = useSessionStore((state) => state.draft);
  const [query, setQuery] = useState('');
  const today = useToday();
  const items = useMemo(() => timelineOf(entries, query, today), [entries, query, today]);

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
          <SearchField label={words.search} value={query} onChange={setQuery} testID="library-search" />
        </View>
      )}
      <FlatList
        data={items}
        renderItem={({ item }) => <TimelineRow item={item} />}
        initialNumToRender={12}
        windowSize={5}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={[column, styles.list, { paddingBottom: insets.bottom + space.md }]}
        ListHeaderComponent={
          draft && (
            <View style={styles.above}>
              <Banner
                icon={HistoryIcon}
                title={words.resume}
                message={draft.title}
                onPress={resumeDraft}
                testID="resume-draft"
              />
            </View>
          )
        }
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
