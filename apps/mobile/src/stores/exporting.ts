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
import { useEditorStore } from './editor';
import { stopPlayback } from './playback';
import { saveOpenScore, useSessionStore } from './session';
import { asEdited } from './session/scores';
import { showFailure } from './fileTasks';

export const EXPORT_FORMATS = ['musil', 'musicxml', 'midi'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

interface Writer {
  readonly extension: string;
  readonly mimeType: string;
  write(score: Score): string | Uint8Array | Promise<string | Uint8Array>;
  /** A sentence for each part that the file will lack. */
  leftOut?(score: Score): readonly string[];
}

/** The library's own file, byte for byte. Work that could not be saved is written from memory. */
async function nativeFile(score: Score): Promise<string | Uint8Array> {
  const { fileName, unsaved } = useSessionStore.getState();
  const stored = fileName && !unsaved && (await scoreStore.readBytes(fileName).catch(() => null));
  return stored || writeMusil(asEdited(score));
}

const WRITERS: Record<ExportFormat, Writer> = {
  musil: { extension: SCORE_EXTENSION, mimeType: 'application/octet-stream', write: nativeFile },
  musicxml: {
    extension: '.musicxml',
    mimeType: 'application/vnd.recordare.musicxml+xml',
    write: writeMusicXml,
    leftOut: (score) => musicXmlEnsembleOf(score).leftOut,
  },
  midi: {
    extension: '.mid',
    mimeType: 'audio/midi',
    write: writeMidi,
    leftOut: (score) => ensembleOf(score).leftOut,
  },
};

interface ExportState {
  /** The sheet opens on the format that was chosen last. */
  readonly format: ExportFormat;
  /** From the tap until the share sheet closes. */
  readonly busy: boolean;
}

export const useExportStore = create<ExportState>(() => ({ format: 'musil', busy: false }));

export function chooseExportFormat(format: ExportFormat): void {
  useExportStore.setState({ format });
}

export function partsLeftOut(score: Score, format: ExportFormat): readonly string[] {
  return WRITERS[format].leftOut?.(score) ?? [];
}

export function exportFileName(score: Score, format: ExportFormat): string {
  return safeFileName(fileTitleOf(score), WRITERS[format].extension);
}

/** Resolves to whether the file was handed over. A failure is shown. */
export async function exportCurrentScore(format: ExportFormat): Promise<boolean> {
  if (useExportStore.getState().busy) return false;
  useExportStore.setState({ busy: true });
  try {
    stopPlayback();
    // A failed save shows its own message. The export goes on: it may be the only way to keep the work.
    await saveOpenScore();
    const { score } = useEditorStore.getState();
    if (!score) return false;
    const { mimeType, write } = WRITERS[format];
    await shareFile({ name: exportFileName(score, format), mimeType, content: await write(score) });
    return true;
  } catch (error) {
    showFailure(exportText.failed, error);
    return false;
  } finally {
    useExportStore.setState({ busy: false });
  }
}

export function shareCurrentScore(): Promise<boolean> {
  return exportCurrentScore('musil');
}
