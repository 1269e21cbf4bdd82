// Converts a score between formats with the app's own readers and writers. `CONVERT_TEXT.usage` lists the options.
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { parse, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { detectFile } from '@shafu/notation/formats/detect';
import { ensembleOf } from '@shafu/notation/formats/ensemble';
import { writeMidi } from '@shafu/notation/formats/midi';
import { readMusil, writeMusil } from '@shafu/notation/formats/musil';
import { writeMusicXml } from '@shafu/notation/formats/musicxml';
import {
  describeLoss,
  finish,
  importPart,
  LINES,
  openMusicXml,
  type LineChoice,
} from '@shafu/notation/formats/musicxml-import';
import { writeSvg } from '@shafu/notation/formats/svg';
import { writeWav } from '@shafu/notation/formats/wav';
import { isKnownInstrument, Refusal, type Score } from '@shafu/notation/model';
import { paginate, PAPERS, STAFF_SIZES, USUAL_SETUP, type PageSetup } from '@shafu/notation/paper';
import { CONVERT_TEXT } from './convertText';
import { readFont } from './loadFonts';
import { loadSamples } from './loadSamples';

interface Output {
  readonly write: (score: Score, setup: PageSetup) => string | Uint8Array | Promise<Uint8Array>;
  /** What this format cannot hold of the score's other parts. */
  readonly leftOut: (score: Score) => readonly string[];
}

interface Request {
  readonly input: string;
  readonly target: string;
  readonly output: Output;
  /** Counts from 1. */
  readonly part: number | undefined;
  readonly line: LineChoice | undefined;
  readonly setup: PageSetup;
}

interface Opened {
  readonly score: Score;
  readonly notices: readonly string[];
}

function withIdAndDates(score: Score): Score {
  const now = new Date().toISOString();
  return { id: randomUUID(), createdAt: now, modifiedAt: now, ...score };
}

const unfitParts = (score: Score): readonly string[] => ensembleOf(score).leftOut;
const otherParts = (score: Score): string[] =>
  score.sourceExtras?.hasOtherVoices ? [CONVERT_TEXT.firstVoiceOnly] : [];

async function pdfOf(score: Score, setup: PageSetup): Promise<Uint8Array> {
  const { writePdf } = await import('@shafu/notation/formats/pdf');
  const { bytes, notice } = await writePdf(score, finish(paginate(score, setup)), { readFont });
  if (notice) console.error(notice);
  return bytes;
}

const PDF: Output = { write: pdfOf, leftOut: otherParts };

const OUTPUTS = new Map<string, Output>([
  ['.musil', { write: (score) => writeMusil(withIdAndDates(score)), leftOut: () => [] }],
  ['.musicxml', { write: writeMusicXml, leftOut: unfitParts }],
  ['.mid', { write: writeMidi, leftOut: unfitParts }],
  ['.pdf', PDF],
  ['.svg', { write: (score) => writeSvg(score), leftOut: otherParts }],
  [
    '.wav',
    { write: async (score) => writeWav(score, await loadSamples(score.instrumentId)), leftOut: otherParts },
  ],
]);

function parseCommandLine(): {
  paths: string[];
  part?: string;
  line?: string;
  paper?: string;
  staff?: string;
} {
  try {
    const { positionals, values } = parseArgs({
      allowPositionals: true,
      options: {
        part: { type: 'string' },
        line: { type: 'string' },
        paper: { type: 'string' },
        staff: { type: 'string' },
      },
    });
    return { paths: positionals, ...values };
  } catch {
    throw new Refusal(CONVERT_TEXT.usage);
  }
}

function oneOf<Value extends string>(
  option: string,
  values: readonly Value[],
  given: string | undefined,
): Value | undefined {
  const value = values.find((known) => known.toLowerCase() === given?.toLowerCase());
  if (given !== undefined && !value) throw new Refusal(CONVERT_TEXT.badChoice(option, values, given));
  return value;
}

function readRequest(): Request {
  const { paths, part, line: lineName, paper, staff } = parseCommandLine();
  // npm runs scripts in the project's root, and says in INIT_CWD where it was called from.
  const [input, target, extra] = paths.map((path) => resolve(process.env.INIT_CWD ?? '', path));
  if (!input || !target || extra) throw new Refusal(CONVERT_TEXT.usage);
  if (part !== undefined && !/^[1-9]\d*$/.test(part)) throw new Refusal(CONVERT_TEXT.badPart(part));
  const line = oneOf('line', LINES, lineName);
  const setup = {
    paper: oneOf('paper', PAPERS, paper) ?? USUAL_SETUP.paper,
    staffSize: oneOf('staff', STAFF_SIZES, staff) ?? USUAL_SETUP.staffSize,
  };
  if (input === target) throw new Refusal(CONVERT_TEXT.sameFile);
  const output = OUTPUTS.get(parse(target).ext.toLowerCase());
  if (!output) throw new Refusal(CONVERT_TEXT.unknownOutput([...OUTPUTS.keys()]));
  if (output !== PDF && (paper || staff)) throw new Refusal(CONVERT_TEXT.onlyForPdf);
  return { input, target, output, line, setup, part: part === undefined ? undefined : Number(part) };
}

function openScore(bytes: Uint8Array, { input, part, line }: Request): Opened {
  const { format, text } = detectFile(bytes);
  if (format === 'musil') {
    const score = readMusil(text);
    if ((part ?? 1) > 1) throw new Refusal(CONVERT_TEXT.nativeHasOnePart);
    if (line === 'lower') throw new Refusal(CONVERT_TEXT.nativeHasOneLine);
    const known = isKnownInstrument(score.instrumentId);
    return { score, notices: known ? [] : [CONVERT_TEXT.unknownInstrument(score.instrumentId)] };
  }
  const file = finish(openMusicXml(text));
  const { score, losses, hasTwoLines } = finish(importPart(file, (part ?? 1) - 1, parse(input).name, line));
  const notices = losses.map((loss) => describeLoss(loss));
  if (!line && hasTwoLines) notices.unshift(CONVERT_TEXT.upperOfLines);
  if (!part && file.parts.length > 1)
    notices.unshift(CONVERT_TEXT.firstOfParts(file.parts.map(({ name }) => name)));
  return { score, notices };
}

/** Puts `heading` above the cause of a refusal or of a file system error. */
async function explained<Result>(heading: string, work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    const { syscall, code = '' } = error as NodeJS.ErrnoException;
    if (error instanceof Refusal) throw new Refusal(`${heading}\n${error.message}`);
    throw syscall ? new Refusal(`${heading}\n${CONVERT_TEXT.fileError(code)}`) : error;
  }
}

async function convert(): Promise<void> {
  const request = readRequest();
  const { input, target, output, setup } = request;
  const { score, notices } = await explained(CONVERT_TEXT.cannotOpen(input), async () =>
    openScore(await readFile(input), request),
  );
  await explained(CONVERT_TEXT.cannotWrite(target), async () =>
    writeFile(target, await output.write(score, setup)),
  );
  for (const notice of [...notices, ...output.leftOut(score)]) console.error(notice);
}

convert().catch((error: unknown) => {
  console.error(error instanceof Refusal ? error.message : error);
  process.exitCode = 1;
});
