// What the Library has to say above its rows: a draft to resume or that does not open, an update, and scores with no copy.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/common';
import { DownloadIcon, HistoryIcon } from '../../components/icons';
import type { UnreadableDraft } from '../../platform/storage/drafts';
import { choose, confirm } from '../../stores/dialogs';
import { exportLibrary, useLibraryStore } from '../../stores/library';
import { offerMirror, useMirrorStore } from '../../stores/mirror';
import {
  deleteUnreadableDraft,
  resumeDraft,
  shareUnreadableDraft,
  useSessionStore,
  useUnreadableDraftStore,
} from '../../stores/session';
import { takeUpdate, useWebsiteStore } from '../../stores/website';
import { library as words } from '../../strings/library';
import { websiteText } from '../../strings/website';

async function offerDraftActions(draft: UnreadableDraft): Promise<void> {
  const chosen = await choose({
    title: words.unreadableDraft,
    options: [
      { id: 'share', label: words.shareDraft },
      { id: 'delete', label: words.delete, destructive: true },
    ],
  });
  if (chosen === 'share') await shareUnreadableDraft(draft);
  const question = {
    title: words.deleteDraftTitle,
    message: words.deleteDraftMessage,
    confirmLabel: words.delete,
  };
  if (chosen === 'delete' && (await confirm({ ...question, destructive: true })))
    await deleteUnreadableDraft(draft);
}

async function offerZip(): Promise<void> {
  const { atRisk: title, atRiskExplained: message, saveZip: confirmLabel } = websiteText;
  if (await confirm({ title, message, confirmLabel })) await exportLibrary();
}

export function Notices(): ReactElement | null {
  const draft = useSessionStore((state) => state.draft);
  const unreadable = useUnreadableDraftStore((state) => state.drafts);
  const hasScores = useLibraryStore(({ entries }) => entries.length > 0);
  const lacksCopies = useMirrorStore((state) => state.undecided) && hasScores;
  const atRisk = useWebsiteStore((state) => state.storageAtRisk) && hasScores;
  const hasUpdate = useWebsiteStore((state) => state.hasUpdate);
  if (!draft && unreadable.length === 0 && !lacksCopies && !atRisk && !hasUpdate) return null;

  return (
    <View style={styles.notices}>
      {draft && (
        <Banner
          icon={HistoryIcon}
          title={words.resume}
          message={draft.title}
          onPress={resumeDraft}
          testID="resume-draft"
        />
      )}
      {unreadable.map((kept) => (
        <Banner
          key={kept.id}
          tone="warning"
          title={words.unreadableDraft}
          message={kept.title}
          onPress={() => offerDraftActions(kept)}
          testID="unreadable-draft"
        />
      ))}
      {hasUpdate && (
        <Banner
          icon={DownloadIcon}
          title={websiteText.update}
          message={websiteText.updateDetail}
          onPress={takeUpdate}
          testID="update-offer"
        />
      )}
      {atRisk && (
        <Banner
          title={websiteText.atRisk}
          message={websiteText.atRiskDetail}
          onPress={offerZip}
          testID="storage-at-risk"
        />
      )}
      {lacksCopies && (
        <Banner
          title={words.keepCopies}
          message={words.keepCopiesDetail}
          onPress={offerMirror}
          testID="mirror-offer"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: 12, paddingBottom: 12 },
});
