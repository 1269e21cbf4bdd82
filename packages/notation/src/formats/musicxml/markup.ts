// The shapes that several MusicXML elements share.

/** Nothing, when there is no content. */
export function wrapped(name: string, content: string): string {
  return content && `<${name}>${content}</${name}>`;
}

/** What is printed, and the attributes of the <sound> that tells a player or metronome what it means. */
export function direction(placement: 'above' | 'below', printed: string, sound = ''): string {
  return `<direction placement="${placement}"><direction-type>${printed}</direction-type>${sound && `<sound ${sound}/>`}</direction>`;
}
