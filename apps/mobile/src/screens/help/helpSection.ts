// Joins a section's words to the pictures that its controls have on screen.
import type { ControlPicture } from './pictures';

export interface HelpTopic {
  readonly title: string;
  readonly explanation: string;
  readonly pictures: readonly ControlPicture[];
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
  pictures: Record<NoInfer<Name>, readonly ControlPicture[]>,
): HelpSection {
  const topics = (Object.keys(words.topics) as Name[]).map((name) => {
    const [title, explanation] = words.topics[name];
    return { title, explanation, pictures: pictures[name] };
  });
  return { title: words.title, topics };
}
