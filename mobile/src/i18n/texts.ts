import type { en } from "./en.ts";

type Dual<Key> = Key extends `${infer Stem}_one` ? `${Stem}_two` : never;

type WithDuals<Texts> = {
  [Key in keyof Texts as Key | Dual<Key>]: Texts[Key] extends string
    ? string
    : WithDuals<Texts[Key]>;
};

/** Every English key, and a form for two of everything that is counted. */
export type HebrewTexts = WithDuals<typeof en>;
