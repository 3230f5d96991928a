import { isRefusalCode, Refusal, REFUSALS } from "@staff-clock/core/refusals";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

const SERVER_ERROR = 500;

/** A refusal is a 4xx with `{ code, message }`. Anything else is logged, and tells the caller nothing. */
export function replyToError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalIn(error);
  if (!refusal) {
    request.log.error({ err: error }, "request failed");
    reply.code(SERVER_ERROR).send({ code: "server_error", message: "Try again in a moment." });
    return;
  }
  const { code, message, details } = refusal;
  reply.code(REFUSALS[code].status).send({ code, message, ...details });
}

function refusalIn(error: FastifyError | Refusal): Refusal | null {
  if (error instanceof Refusal) return error;

  const [issue] = error.validation ?? [];
  if (issue) {
    const code = issue.message && isRefusalCode(issue.message) ? issue.message : "invalid_input";
    const field = issue.instancePath.split("/")[1];
    return new Refusal(code, field ? { field } : {});
  }

  const status = error.statusCode ?? SERVER_ERROR;
  if (status === REFUSALS.body_too_large.status) return new Refusal("body_too_large");
  return status < SERVER_ERROR ? new Refusal("invalid_input") : null;
}
