import { codeInMessage, Refusal, REFUSALS } from "@staff-clock/core/refusals";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

const SERVER_ERROR = 500;

export function replyToError(error: FastifyError, _: FastifyRequest, reply: FastifyReply): void {
  reply.send(describeError(error, reply));
}

/** Sets the reply's status. A refusal is a 4xx; anything else is logged, and gives nothing away. */
export function describeError(
  error: FastifyError,
  reply: FastifyReply,
): { code: string; message: string } {
  const refusal = refusalIn(error);
  if (!refusal) {
    reply.log.error({ err: error }, "request failed");
    reply.code(SERVER_ERROR);
    return { code: "server_error", message: "Try again in a moment." };
  }
  const { code, message, details } = refusal;
  reply.code(REFUSALS[code].status);
  return { code, message, ...details };
}

function refusalIn(error: FastifyError | Refusal): Refusal | null {
  if (error instanceof Refusal) return error;

  const [issue] = error.validation ?? [];
  if (issue) {
    const { keys: unknownFields } = issue.params;
    const field = Array.isArray(unknownFields)
      ? unknownFields.join()
      : issue.instancePath.split("/")[1];
    return new Refusal(codeInMessage(issue.message), field ? { field } : {});
  }

  const status = error.statusCode ?? SERVER_ERROR;
  if (status === REFUSALS.body_too_large.status) return new Refusal("body_too_large");
  return status < SERVER_ERROR ? new Refusal("invalid_input") : null;
}
