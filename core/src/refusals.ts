import type { ZodType } from "zod";

/** Every way the server says no. Codes are stable: installed apps translate them. */
export const REFUSALS = {
  invalid_input: { status: 400, message: "The request is malformed." },
  body_too_large: { status: 413, message: "The request is over 16 KB." },
  too_many_requests: { status: 429, message: "Too many requests. Wait a little and try again." },
  signed_out: { status: 401, message: "Sign in first." },
  not_allowed: { status: 403, message: "Your role does not allow this." },
  not_found: { status: 404, message: "Not found." },

  email_invalid: { status: 400, message: "This is not an e-mail address." },
  code_malformed: { status: 400, message: "A sign-in code has 6 digits." },
  code_invalid: { status: 400, message: "Code invalid or expired" },
  too_many_codes: { status: 429, message: "Too many codes were sent. Try again in an hour." },
  too_many_tries: { status: 429, message: "Too many wrong codes. Try again later." },

  name_required: { status: 400, message: "A name is required." },
  name_too_long: { status: 400, message: "A name has at most 80 characters." },
  location_invalid: { status: 400, message: "This is not a point on the map." },
  month_invalid: { status: 400, message: "A month is written like 2026-10." },
  setting_invalid: { status: 400, message: "This setting cannot have that value." },
  payroll_number_too_long: { status: 400, message: "A payroll number has at most 20 characters." },
  time_invalid: { status: 400, message: "A time is written like 2026-10-05T08:00:00+03:00." },

  invite_malformed: { status: 400, message: "An invite code has 6 letters and digits." },
  invite_invalid: { status: 400, message: "This invite code is wrong, used or expired." },
  already_member: { status: 409, message: "You already belong to this workplace." },
  former_member: { status: 409, message: "You worked here before. Ask to be rehired instead." },
  last_manager: { status: 409, message: "Make someone else a manager first." },
  not_active: { status: 409, message: "This person is not on the active staff." },
  not_confirmed: { status: 400, message: "Type the word that confirms the deletion." },

  uid_invalid: { status: 400, message: "A tag's UID is 4 to 10 bytes in hex." },
  tag_unsuitable: { status: 400, message: "This tag has no steady UID. Use NTAG213 or NTAG215." },
  tag_duplicate: { status: 409, message: "This tag is already registered." },

  tag_unknown: { status: 422, message: "This tag isn't registered to your workplace." },
  tag_switched_off: { status: 422, message: "This tag is switched off." },
  member_removed: { status: 403, message: "You are no longer on this workplace's staff." },

  end_not_after_start: { status: 422, message: "A shift must end after it starts." },
  time_in_future: { status: 422, message: "This time is in the future." },
  shift_too_long: { status: 422, message: "A shift lasts at most 24 hours." },
  shift_overlaps: { status: 409, message: "These times overlap another shift." },
  time_required: { status: 422, message: "This time is required." },
  nothing_changed: { status: 422, message: "These are the shift's times already." },
  shift_voided: { status: 409, message: "This shift was voided." },
  shift_closed: { status: 409, message: "This shift is already closed." },
  cannot_stay_open: { status: 409, message: "There is an open or later shift, so give an end." },

  reason_required: { status: 400, message: "A reason of at least 3 characters is required." },
  reason_too_long: { status: 400, message: "A reason or comment has at most 500 characters." },
  request_decided: { status: 409, message: "This request is already decided." },
  request_superseded: { status: 409, message: "This request was replaced or withdrawn." },
  already_answered: { status: 409, message: "This is not waiting for an answer." },
} as const;

export type RefusalCode = keyof typeof REFUSALS;

export function isRefusalCode(code: string): code is RefusalCode {
  return Object.hasOwn(REFUSALS, code);
}

export interface RefusalDetails {
  /** The input that caused it, so that a form can show the message beside that field. */
  field?: string;
  otherShift?: { id: string; startAt: Date; endAt: Date | null };
  /** The name of the manager who got there first. */
  decidedBy?: string;
}

/** Thrown on the server to refuse a request, and on the phone when that reply arrives. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, details: RefusalDetails = {}) {
    super(REFUSALS[code].message);
    this.code = code;
    this.details = details;
  }
}

/** A schema's error message is a refusal code, so one rule serves the form and the server. */
export function refusedAs(code: RefusalCode): { error: RefusalCode } {
  return { error: code };
}

export function codeInMessage(message = ""): RefusalCode {
  return isRefusalCode(message) ? message : "invalid_input";
}

export function parseOrRefuse<Clean>(
  schema: ZodType<Clean>,
  typed: unknown,
  details?: RefusalDetails,
): Clean {
  const result = schema.safeParse(typed);
  if (result.success) return result.data;
  throw new Refusal(codeInMessage(result.error.issues[0]?.message), details);
}
