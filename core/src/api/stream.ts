import * as z from "zod";
import { SECOND_MS } from "../time.ts";
import { shiftSchema } from "./shifts.ts";

export const STREAM_URL = "/workplaces/:id/stream";
export const HEARTBEAT_MS = 20 * SECOND_MS;

/**
 * The standard WebSocket API sends no headers, and a URL ends up in logs.
 * So a client offers two subprotocols: this word, then its token.
 */
export const STREAM_PROTOCOL = "bearer";

export const streamMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("open_shifts"), shifts: z.array(shiftSchema) }),
  z.object({ type: z.literal("heartbeat") }),
]);
export type StreamMessage = z.infer<typeof streamMessageSchema>;
