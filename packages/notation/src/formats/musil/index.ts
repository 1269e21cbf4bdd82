export { readOtherVoices, type OtherVoice, type OtherVoices } from './otherVoices';
export { readMusil, readMusilInSteps, summarizeMusil, type MusilSummary } from './read';
export { writeMusil } from './write';
