// Joins a section's words to the pictures that its controls have on screen.
import type { Face } from '../editor/panel/faces';

export interface HelpTopic {
  readonly title: string;
  readonly explanation: string;
  readonly faces: readonly Face[];
}

export interface HelpSection {
  readonly title: string;
  readonly topics: readonly HelpTopic[];
}

interface SectionWords<Name extends string> {
  readonly title: string;
  readonly topics: Record<Name, readonly [title: string, explanation: string]>;
}

export function helpSection<Name extends string>(
  words: SectionWords<Name>,
  faces: Record<NoInfer<Name>, readonly Face[]>,
): HelpSection {
  const topics = (Object.keys(words.topics) as Name[]).map((name) => {
    const [title, explanation] = words.topics[name];
    return { title, explanation, faces: faces[name] };
  });
  return { title: words.title, topics };
}
