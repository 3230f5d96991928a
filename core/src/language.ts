import * as z from "zod";

export const languageSchema = z.enum(["he", "en"]);
export type Language = z.infer<typeof languageSchema>;

const LEFT_TO_RIGHT_ISOLATE = "\u2066";
const FIRST_STRONG_ISOLATE = "\u2068";
const END_ISOLATE = "\u2069";

/** Keeps a Latin name from flipping the Hebrew sentence around it, and the reverse. */
export function isolateName(name: string): string {
  return `${FIRST_STRONG_ISOLATE}${name}${END_ISOLATE}`;
}

/** Keeps 09:00–17:00 from being drawn reversed in Hebrew text. */
export function leftToRight(text: string): string {
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${END_ISOLATE}`;
}
