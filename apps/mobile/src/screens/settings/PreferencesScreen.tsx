// The app's preferences, and what it says about itself.
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Section, SelectRow, Sheet, SwitchRow } from '../../components/common';
import { INSTRUMENT_OPTIONS } from '../../components/form/instrumentOptions';
import {
  CircleQuestionMarkIcon,
  DownloadIcon,
  FolderIcon,
  HandIcon,
  InfoIcon,
  LanguagesIcon,
  MusicGlyph,
  MusicIcon,
  PaletteIcon,
  ScaleIcon,
  ShareIcon,
  ShieldCheckIcon,
  Volume2Icon,
  WandSparklesIcon,
} from '../../components/icons';
import { exportLibrary, useLibraryStore } from '../../stores/library';
import { chooseMirrorFolder, useMirrorStore } from '../../stores/mirror';
import { goTo } from '../../stores/routing';
import { NOTE_NAMINGS, THEME_CHOICES, updateSettings, useSettingsStore } from '../../stores/settings';
import { useWebsiteStore } from '../../stores/website';
import { settings as words } from '../../strings/settings';
import { storageText } from '../../strings/storage';
import { websiteText } from '../../strings/website';
import { iconSize, useColors } from '../../theme';

const THEME_OPTIONS = THEME_CHOICES.map((value) => ({ value, label: words.themes[value] }));
const NAMING_OPTIONS = NOTE_NAMINGS.map((value) => ({ value, label: words.namings[value] }));

export function PreferencesScreen(): ReactElement {
  const colors = useColors();
  const preferences = useSettingsStore();
  const mirror = useMirrorStore();
  const offline = useWebsiteStore((state) => state.offline);
  const hasScores = useLibraryStore(({ entries }) => entries.length > 0);
  return (
    <Sheet title={words.title}>
      <Section title={words.entry} footer={words.instrumentFooter}>
        <SwitchRow
          icon={Volume2Icon}
          title={words.audioPreview}
          subtitle={words.audioPreviewDetail}
          value={preferences.audioPreview}
          onChange={(audioPreview) => updateSettings({ audioPreview })}
          testID="settings-audio-preview"
        />
        <SwitchRow
          leading={
            <View style={styles.glyph}>
              <MusicGlyph name="accidentalSharp" color={colors.tint} staffSpace={8} />
            </View>
          }
          title={words.accidentalsLast}
          subtitle={words.accidentalsLastDetail}
          value={preferences.accidentalsLast}
          onChange={(accidentalsLast) => updateSettings({ accidentalsLast })}
          testID="settings-accidentals-last"
        />
        <SwitchRow
          icon={WandSparklesIcon}
          title={words.suggestions}
          subtitle={words.suggestionsDetail}
          value={preferences.suggestions}
          onChange={(suggestions) => updateSettings({ suggestions })}
          testID="settings-suggestions"
        />
        <SwitchRow
          icon={HandIcon}
          title={words.padOnRight}
          subtitle={words.padOnRightDetail}
          value={preferences.padOnRight}
          onChange={(padOnRight) => updateSettings({ padOnRight })}
          testID="settings-pad-on-right"
        />
        <SelectRow
          icon={MusicIcon}
          title={words.instrument}
          options={INSTRUMENT_OPTIONS}
          value={preferences.lastInstrumentId}
          onChange={(lastInstrumentId) => updateSettings({ lastInstrumentId })}
          testID="settings-instrument"
        />
      </Section>
      <Section title={words.display}>
        <SelectRow
          icon={PaletteIcon}
          title={words.theme}
          options={THEME_OPTIONS}
          value={preferences.theme}
          onChange={(theme) => updateSettings({ theme })}
          testID="settings-theme"
        />
        <SelectRow
          icon={LanguagesIcon}
          title={words.noteNames}
          options={NAMING_OPTIONS}
          value={preferences.noteNames}
          onChange={(noteNames) => updateSettings({ noteNames })}
          testID="settings-note-names"
        />
      </Section>
      <Section title={words.files} footer={mirror.applies ? words.folderFooter : undefined}>
        <Row
          icon={ShareIcon}
          kind="action"
          title={storageText.exportAll}
          subtitle={storageText.exportAllDetail}
          disabled={!hasScores}
          onPress={exportLibrary}
          testID="settings-export-all"
        />
        {mirror.applies && (
          <Row
            icon={FolderIcon}
            kind="link"
            title={words.folder}
            subtitle={mirror.folderName ?? words.noFolder}
            onPress={chooseMirrorFolder}
            testID="settings-folder"
          />
        )}
      </Section>
      <Section title={words.about}>
        <Row
          icon={CircleQuestionMarkIcon}
          kind="link"
          title={words.help}
          onPress={() => goTo('Help')}
          testID="settings-help"
        />
        <Row
          icon={ScaleIcon}
          kind="link"
          title={words.licenses}
          onPress={() => goTo('Licenses')}
          testID="settings-licenses"
        />
        <Row icon={ShieldCheckIcon} title={words.privacy} subtitle={words.privacyDetail} />
        {offline && (
          <Row
            icon={DownloadIcon}
            title={websiteText.offline}
            subtitle={websiteText.offlineStates[offline]}
            testID="settings-offline"
          />
        )}
        <Row icon={InfoIcon} title={words.version} value={Constants.expoConfig?.version} />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  glyph: { width: iconSize.row, alignItems: 'center' },
});
