// Music repeats itself, so the parser is given each different attribute of a document once.
import { parse, type Attributes } from './parse';

/** Takes the well-formed source of each of a tag's attributes. */
export type AttributesParser = (sources: readonly string[]) => Attributes;

const PLAIN_VALUE = /^(number|width|(?:default|relative|bezier)-[xy]2?)="([\d.-]*)"$/;

export function attributesParser(): AttributesParser {
  const singles = new Map<string, readonly [string, string | undefined]>();
  function parseSingle(source: string): readonly [string, string | undefined] {
    // Measure numbers and places on the page rarely come twice, and need no decoding.
    const plain = PLAIN_VALUE.exec(source);
    if (plain) return [plain[1]!, plain[2]];
    const single = Object.entries(parse(`<a ${source}/>`).attributes)[0]!;
    singles.set(source, single);
    return single;
  }
  return (sources) => {
    const attributes: Record<string, string | undefined> = {};
    for (const source of sources) {
      const [name, value] = singles.get(source) ?? parseSingle(source);
      attributes[name] = value;
    }
    return attributes;
  };
}

/** The attributes of all the tags that differ in nothing but a leading id. They are parsed when first read. */
export class SharedAttributes {
  private parsed: Attributes | undefined = undefined;

  constructor(
    private readonly sources: readonly string[],
    /** Of their text, with the space before each. */
    readonly length: number,
    private readonly parser: AttributesParser,
  ) {}

  get values(): Attributes {
    return (this.parsed ??= this.parser(this.sources));
  }
}
