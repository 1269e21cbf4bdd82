// The instruments, as a list's options.
import { INSTRUMENTS } from '@shafu/notation/model';

export const INSTRUMENT_OPTIONS = INSTRUMENTS.map(({ id, nameJa }) => ({ value: id, label: nameJa }));
