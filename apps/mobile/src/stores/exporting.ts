// Writing the open score in a chosen format, and handing it to another app.
import { ensembleOf } from '@shafu/notation/formats/ensemble';
import { writeMidi } from '@shafu/notation/formats/midi';
import { musicXmlEnsembleOf, writeMusicXml } from '@shafu/notation/formats/musicxml';
import { writeMusil } from '@shafu/notation/formats/musil';
import type { Score } from '@shafu/notation/model';
import { create } from 'zustand';
import { shareFile } from '../platform/sharing';
import { scoreStore } from '../platform/storage';
import { fileTitleOf, safeFileName, SCORE_EXTENSION } from '../platform/storage/fileNames';
import { exportText } from '../strings/exporting';
import { showToast } from './dialogs';
import { useEditorStore } from './editor';
import { makePdf, type Progress } from './pdf';
import { stopPlayback } from './playback';
import { saveOpenScore, useSessionStore } from './session';
import { asEdited } from './session/scores';
import { useSettingsStore } from './settings';
import { showFailure } from './fileTasks';

export const EXPORT_FORMATS = ['musil', 'musicxml', 'midi', 'pdf'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

type Content = string | Uint8Array;

interface Writer {
  readonly extension: string;
  readonly mimeType: string;
  /** A `notice` is shown once the file has been handed over. */
  write(score: Score, progress: Progress): Promise<{ content: Content; notice?: string }>;
  /** A sentence for each part that the file will lack. */
  leftOut?(score: Score): readonly string[];
}

/** The library's own file, byte for byte. Work that could not be saved is written from memory. */
async function nativeFile(score: Score): Promise<Content> {
  const { fileName, unsaved } = useSessionStore.getState();
  const stored = fileName && !unsaved && (await scoreStore.readBytes(fileName).catch(() => null));
  return stored || writeMusil(asEdited(score));
}

const atOnce =
  (write: (score: Score) => Content | Promise<Content>): Writer['write'] =>
  async (score) => ({ content: await write(score) });

const WRITERS: Record<ExportFormat, Writer> = {
  musil: { extension: SCORE_EXTENSION, mimeType: 'application/octet-stream', write: atOnce(nativeFile) },
  musicxml: {
    extension: '.musicxml',
    mimeType: 'application/vnd.recordare.musicxml+xml',
    write: atOnce(writeMusicXml),
    leftOut: (score) => musicXmlEnsembleOf(score).leftOut,
  },
  midi: {
    extension: '.mid',
    mimeType: 'audio/midi',
    write: atOnce(writeMidi),
    leftOut: (score) => ensembleOf(score).leftOut,
  },
  pdf: {
    extension: '.pdf',
    mimeType: 'application/pdf',
    async write(score, progress) {
      const { bytes, notice } = await makePdf(score, useSettingsStore.getState(), progress);
      return { content: bytes, notice };
    },
    leftOut: ({ sourceExtras }) => (sourceExtras?.hasOtherVoices ? [exportText.editedPartOnly] : []),
  },
};

interface ExportState {
  /** The sheet opens on the format that was chosen last. */
  readonly format: ExportFormat;
  /** From the tap until the share sheet closes. */
  readonly busy: boolean;
  /** While a format that takes time is being written. */
  readonly percent: number | undefined;
}

export const useExportStore = create<ExportState>(() => ({
  format: 'musil',
  busy: false,
  percent: undefined,
}));

export function chooseExportFormat(format: ExportFormat): void {
  useExportStore.setState({ format });
}

export function partsLeftOut(score: Score, format: ExportFormat): readonly string[] {
  return WRITERS[format].leftOut?.(score) ?? [];
}

export function exportFileName(score: Score, format: ExportFormat): string {
  return safeFileName(fileTitleOf(score), WRITERS[format].extension);
}

let running: AbortController | undefined;

/** Nothing is handed over after this. */
export function cancelExport(): void {
  running?.abort();
  running = undefined;
  useExportStore.setState({ busy: false, percent: undefined });
}

/** Resolves to whether the file was handed over. A failure is shown. */
export async function exportCurrentScore(format: ExportFormat): Promise<boolean> {
  if (useExportStore.getState().busy) return false;
  const { signal } = (running = new AbortController());
  const report = (percent: number | undefined): void => {
    if (!signal.aborted) useExportStore.setState({ percent });
  };
  useExportStore.setState({ busy: true });
  try {
    stopPlayback();
    // A failed save shows its own message. The export goes on: it may be the only way to keep the work.
    await saveOpenScore();
    const { score } = useEditorStore.getState();
    if (!score || signal.aborted) return false;
    const { mimeType, write } = WRITERS[format];
    const { content, notice } = await write(score, { signal, report });
    if (signal.aborted) return false;
    report(undefined);
    await shareFile({ name: exportFileName(score, format), mimeType, content });
    if (notice) showToast('warning', exportText.checkFile, notice);
    return true;
  } catch (error) {
    if (!signal.aborted) showFailure(exportText.failed, error);
    return false;
  } finally {
    if (!signal.aborted) useExportStore.setState({ busy: false, percent: undefined });
  }
}

export function shareCurrentScore(): Promise<boolean> {
  return exportCurrentScore('musil');
}
