// Pages as a PDF. This is the only module that brings in the PDF library, so import it when a PDF is wanted.
import { PDFDocument, PDFName, type PDFRef } from '@cantoo/pdf-lib';
import type { Pagination } from '../../engrave/paper';
import type { Score } from '../../model';
import { pdfStrings } from '../../strings/pdf';
import { glyphForm, systemOperators } from './shapes';
import { Typesetter, type FontReader } from './typesetter';

export type { FontReader };

export interface PdfOptions {
  readonly readFont: FontReader;
  /** Awaited after each page, with the share done. To cancel, throw. */
  readonly afterPage?: (share: number) => void | Promise<void>;
}

export interface Pdf {
  readonly bytes: Uint8Array;
  /** Names the characters that no font has, if there are any. */
  readonly notice: string | undefined;
}

export async function writePdf(
  { title, composer }: Score,
  { sheet, pages }: Pagination,
  { readFont, afterPage }: PdfOptions,
): Promise<Pdf> {
  const document = await PDFDocument.create();
  const { context } = document;
  document.setTitle(title, { showInWindowTitleBar: true });
  document.setCreator(pdfStrings.creator);
  if (composer) document.setAuthor(composer);

  const typesetter = new Typesetter(document, readFont);
  const forms: Record<string, PDFRef> = {};
  const resources = context.nextRef();
  for (const [index, { systems, texts }] of pages.entries()) {
    let content = '';
    for (const text of texts) content += await typesetter.operators(text, sheet.height);
    for (const system of systems) {
      content += systemOperators(system, sheet.height);
      for (const shape of system.shapes) {
        if (shape.kind !== 'glyph' || forms[shape.name]) continue;
        const { operators, ...entries } = glyphForm(shape.name);
        forms[shape.name] = context.register(
          context.flateStream(operators, { Type: 'XObject', Subtype: 'Form', Resources: {}, ...entries }),
        );
      }
    }
    const { node } = document.addPage([sheet.width, sheet.height]);
    node.set(PDFName.Contents, context.register(context.flateStream(content)));
    node.set(PDFName.Resources, resources);
    await afterPage?.((index + 1) / pages.length);
  }
  context.assign(resources, context.obj({ Font: typesetter.resources, XObject: forms }));

  // The library's pauses are timers, which stall while a phone app is in the background.
  const bytes = await document.save({ objectsPerTick: Infinity });
  const { missing } = typesetter;
  return { bytes, notice: missing.size > 0 ? pdfStrings.missing([...missing]) : undefined };
}
