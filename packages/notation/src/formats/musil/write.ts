// Saves a score by splicing what may change into the text that it came from.
import { LIMITS, Refusal, type Score } from '../../model';
import { musilStrings } from '../../strings/musil';
import { xmlStrings } from '../../strings/xml';
import { checkXmlTextSize, childOutlines, escapeXml, type Outline, finish } from '../xml';
import type { Version } from './elements';
import { headerElementSplices, hasCredits } from './headerElement';
import { impliedEnd, ORIGINAL_END } from './originalEnd';
import { openSource, sourceExtrasOf, type Header, type Source, type SourceExtras } from './source';
import { startTagAt, withAttribute, type Splice } from './tags';
import { writeMeasures } from './writeMeasures';

const NEW_FILE = `<?xml version="1.0" encoding="UTF-8"?>
<musil version="1">
  <title>${musilStrings.untitled}</title>
  <part id="P1" instrumentId="concert">
    <voice>
      <measure/>
    </voice>
  </part>
</musil>
`;

function attributeSplice(source: Source, element: Outline, change: (attributes: string) => string): Splice {
  const { attributes, attributesStart, attributesEnd } = startTagAt(source.text, element.start);
  return { start: attributesStart, end: attributesEnd, text: change(attributes) };
}

function withChanged(attributes: string, source: Source, score: Score, names: (keyof Header)[]): string {
  return names
    .filter((name) => score[name] !== undefined && score[name] !== source.header[name])
    .reduce((text, name) => withAttribute(text, name, score[name]), attributes);
}

function rootSplice(source: Source, score: Score, version: Version): Splice {
  return attributeSplice(source, source.root, (attributes) => {
    const versioned =
      version === source.version ? attributes : withAttribute(attributes, 'version', String(version));
    return withChanged(versioned, source, score, ['id', 'createdAt', 'modifiedAt']);
  });
}

function titleSplices({ header, title, root, lineEnd }: Source, score: Score): Splice[] {
  if (score.title === header.title) return [];
  const text = escapeXml(score.title);
  if (!title) {
    return [{ start: root.contentStart, end: root.contentStart, text: `${lineEnd}  <title>${text}</title>` }];
  }
  const selfClosing = title.contentStart === title.end;
  if (selfClosing) return [{ start: title.end - '/>'.length, end: title.end, text: `>${text}</title>` }];
  return [{ start: title.contentStart, end: title.contentEnd, text }];
}

function voiceSplices(source: SourceExtras, { measures }: Score, written: string): Splice[] {
  const { voice, lineEnd, hasOtherVoices, originalEnd } = source;
  const music: Splice = {
    start: childOutlines(voice, 'measure')[0]!.start,
    end: voice.contentEnd,
    text: `${written}${lineEnd}    `,
  };
  if (!hasOtherVoices) return [music];
  const stated = originalEnd > impliedEnd(measures) ? String(originalEnd) : undefined;
  return [attributeSplice(source, voice, (text) => withAttribute(text, ORIGINAL_END, stated)), music];
}

/** Throws a Refusal rather than give a file that `readMusil` would refuse. */
export function writeMusil(score: Score): string {
  if (score.measures.length < LIMITS.measures.min) throw new Refusal(musilStrings.noMeasures);
  if (score.measures.length > LIMITS.measures.max) throw new Refusal(xmlStrings.tooManyMeasures);
  const source = sourceExtrasOf(score) ?? { ...finish(openSource(NEW_FILE)), originalEnd: 0 };
  const { version, text: music } = writeMeasures(score.measures, {
    lineEnd: source.lineEnd,
    aligned: source.hasOtherVoices,
    lowestVersion: hasCredits(score) ? 2 : source.headerElement.otherVoicesVersion,
  });
  const splices = [
    rootSplice(source, score, version),
    ...titleSplices(source, score),
    ...headerElementSplices(source, score, version),
    attributeSplice(source, source.part, (text) => withChanged(text, source, score, ['instrumentId'])),
    ...voiceSplices(source, score, music),
  ].sort((a, b) => a.start - b.start);

  let file = '';
  let kept = 0;
  for (const { start, end, text } of splices) {
    file += source.text.slice(kept, start) + text;
    kept = end;
  }
  file += source.text.slice(kept);
  checkXmlTextSize(file);
  return file;
}
