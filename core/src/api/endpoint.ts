import * as z from "zod";
import { refusedAs } from "../refusals.ts";
import { dropSeconds } from "../time.ts";

/** One route of the API, in the shape that Fastify registers and the phone calls. */
export interface Endpoint<Params = unknown, Body = unknown, Reply = unknown> {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  url: string;
  schema: {
    summary: string;
    params?: z.ZodType<Params>;
    body?: z.ZodType<Body>;
    response: { 200: z.ZodType<Reply> };
  };
}

// Wide enough for a phone whose clock was reset, and well inside what PostgreSQL stores.
const EARLIEST = new Date("1969-01-01T00:00:00Z");
const LATEST = new Date("2200-01-01T00:00:00Z");
const BAD_TIME = refusedAs("time_invalid");

/** ISO 8601 with any offset on the wire, with or without seconds; a Date in the code. */
export const instantSchema = z.codec(
  z.union(
    [
      z.iso.datetime({ offset: true, ...BAD_TIME }),
      z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute, ...BAD_TIME }),
    ],
    BAD_TIME,
  ),
  z.date(BAD_TIME).min(EARLIEST, BAD_TIME).max(LATEST, BAD_TIME),
  { decode: (text) => new Date(text), encode: (date) => date.toISOString() },
);

/** Shift times are whole minutes. */
export const minuteSchema = instantSchema.overwrite(dropSeconds);

export const idSchema = z.guid().toLowerCase();
/** Chosen by the caller, so that a request repeated after a lost reply makes no twin. */
export const newIdSchema = idSchema.optional();
export const monthSchema = z
  .string(refusedAs("month_invalid"))
  .regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/, refusedAs("month_invalid"));

export const idParams = z.object({ id: idSchema });
export const monthParams = z.object({ id: idSchema, month: monthSchema });
export const emptyReply = z.object({});

export const refusalReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  decidedBy: z.string().optional(),
  otherShift: z
    .object({ id: idSchema, startAt: instantSchema, endAt: instantSchema.nullable() })
    .optional(),
});
