export { impliedJumpEnds, routesOf, signsLeadingNowhere, type LostSign, type Route } from './jumps';
export { createMixer } from './mixer';
export { pitfallsOf, type Pitfall } from './pitfalls';
export { playingOrder } from './playingOrder';
export { renditionFrom, type Rendition } from './rendition';
export { passagesByMeasure } from './repeats';
export { SAMPLE_PITCHES, SAMPLE_RATE, sampleFor, type SamplePitch, type Samples } from './samples';
export { barsOf, tonesOf, type Bar, type Tone } from './timeline';
