// A browser's own decoder reads every encoding that the font parser needs.
export function provideTextDecoder(): void {}
