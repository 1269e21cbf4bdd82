export { impliedJumpEnds, routesOf, signsLeadingNowhere, type LostSign, type Route } from './jumps';
export { createMixer } from './mixer';
export { pitfallsOf, type Pitfall } from './pitfalls';
export { journeyThrough, playingOrder, type Journey } from './playingOrder';
export { renditionFrom, type Rendition } from './rendition';
export { passagesByMeasure } from './repeats';
export { SAMPLE_PITCHES, SAMPLE_RATE, sampleFor, type SamplePitch, type Samples } from './samples';
export { momentWithin, ticksOf, timelineOf, type PlayedMeasure } from './timeline';
export { tonesOf, velocityWithin, type Tone } from './tones';
