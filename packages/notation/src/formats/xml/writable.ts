// A model object while a reader is still filling it in.
export type Writable<Fields> = { -readonly [Name in keyof Fields]: Fields[Name] };
