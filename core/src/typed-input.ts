import * as z from "zod";
import { refusedAs } from "./refusals.ts";

export const SIGN_IN_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 6;
/** Crockford's base 32: no I, L, O or U. */
export const INVITE_SYMBOLS = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const DELETION_WORDS = { en: "DELETE", he: "מחיקה" };

const MAX_EMAIL_LENGTH = 254;
const MAX_NAME_LENGTH = 80;
const MAX_PAYROLL_NUMBER_LENGTH = 20;
const MIN_REASON_LENGTH = 3;
const MAX_REASON_LENGTH = 500;

// Spaces, and the invisible marks that chat apps put around text copied from a Hebrew message.
const BLANK = /[\s\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069]/;
// These would turn the text that follows a name around, on screen and in the workbook.
const DIRECTION_SWITCHES = /[\u202A-\u202E\u2066-\u2069]/g;
// Line breaks, and what PostgreSQL or a spreadsheet cannot store.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u2028\u2029\uFFFE\uFFFF]+/gu;
const SEPARATORS = /[-:.\u05BE\u2010-\u2015]/g;
const ARABIC_DIGITS = "٠١٢٣٤٥٦٧٨٩";

const SIGN_IN_CODE = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);
const INVITE_CODE = new RegExp(`^[${INVITE_SYMBOLS}]{${INVITE_CODE_LENGTH}}$`);
// Chat apps copy a whole message. Ours ends with a colon and the code.
const INVITATION_BEFORE_ITS_CODE = /^.{20,}:/s;
const UID = /^([0-9A-F]{2}){4,10}$/;
const UID_THAT_CHANGES_AT_EACH_READ = /^08.{6}$/;
const UID_THAT_IOS_AND_ANDROID_READ_REVERSED = /^.{16}$/;

export const emailSchema = z
  .string(refusedAs("email_invalid"))
  .overwrite((typed) => withoutBlanks(typed).toLowerCase())
  .max(MAX_EMAIL_LENGTH, { ...refusedAs("email_invalid"), abort: true })
  .regex(z.regexes.email, refusedAs("email_invalid"));

export const signInCodeSchema = z
  .string(refusedAs("code_malformed"))
  .overwrite(cleanCode)
  .regex(SIGN_IN_CODE, refusedAs("code_malformed"));

export const inviteCodeSchema = z
  .string(refusedAs("invite_malformed"))
  .overwrite((typed) => cleanCode(typed.replace(INVITATION_BEFORE_ITS_CODE, "")))
  .regex(INVITE_CODE, refusedAs("invite_malformed"));

export const uidSchema = z
  .string(refusedAs("uid_invalid"))
  .overwrite((typed) => cleanCode(typed).replaceAll("0X", ""))
  .regex(UID, refusedAs("uid_invalid"));

export const steadyUidSchema = uidSchema.refine(isSteady, refusedAs("tag_unsuitable"));

export const nameSchema = z
  .string(refusedAs("name_required"))
  .overwrite(cleanText)
  .min(1, refusedAs("name_required"))
  .max(MAX_NAME_LENGTH, refusedAs("name_too_long"));

/** Text, since it may start with zeros. Empty means none. */
export const payrollNumberSchema = z
  .string()
  .overwrite(cleanText)
  .max(MAX_PAYROLL_NUMBER_LENGTH, refusedAs("payroll_number_too_long"));

/** A reason where none is required. */
export const remarkSchema = z
  .string(refusedAs("reason_required"))
  .overwrite(cleanText)
  .max(MAX_REASON_LENGTH, refusedAs("reason_too_long"));

export const reasonSchema = remarkSchema.min(MIN_REASON_LENGTH, refusedAs("reason_required"));

export const deletionWordSchema = z
  .string()
  .overwrite((typed) => withoutBlanks(typed).toUpperCase())
  .refine((word) => Object.values(DELETION_WORDS).includes(word), refusedAs("not_confirmed"));

function isSteady(uid: string): boolean {
  if (UID_THAT_CHANGES_AT_EACH_READ.test(uid)) return false;
  return !UID_THAT_IOS_AND_ANDROID_READ_REVERSED.test(uid);
}

function cleanCode(typed: string): string {
  return withoutBlanks(typed)
    .toUpperCase()
    .replace(SEPARATORS, "")
    .replace(/[٠-٩]/g, (digit) => String(ARABIC_DIGITS.indexOf(digit)))
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}

function cleanText(typed: string): string {
  const text = typed.replace(DIRECTION_SWITCHES, "").replace(UNPRINTABLE, " ");
  const characters = Array.from(text);
  const first = characters.findIndex(isVisible);
  const last = characters.findLastIndex(isVisible);
  return characters.slice(first, last + 1).join("");
}

export function withoutBlanks(typed: string): string {
  return Array.from(typed.normalize("NFKC")).filter(isVisible).join("");
}

function isVisible(character: string): boolean {
  return !BLANK.test(character);
}
