// Validation against the MusicXML 4.0 XSD.
import { readFileSync } from 'node:fs';
import { memoryPages, validateXML } from 'xmllint-wasm';
import { sharedPath } from '../../support/sharedData';

const schemaFile = (fileName) => ({
  fileName,
  contents: readFileSync(sharedPath('musicxml-schema', fileName), 'utf8').replace(
    /schemaLocation="http[^"]*\//g,
    'schemaLocation="',
  ),
});

export async function schemaErrors(documents) {
  const { errors } = await validateXML({
    xml: documents.map((contents, index) => ({ fileName: `${index}.xml`, contents })),
    schema: schemaFile('musicxml.xsd'),
    preload: ['xml.xsd', 'xlink.xsd'].map(schemaFile),
    maxMemoryPages: 256 * memoryPages.MiB,
  });
  return errors.map(({ rawMessage }) => rawMessage);
}
