import type { FastifyLoggerOptions, FastifyReply, FastifyRequest } from "fastify";

export type LogSettings = Pick<FastifyLoggerOptions, "level" | "stream">;

// A mail server's complaint quotes the address that it refused.
const EMAIL_ADDRESS = /[^\s/<@]{1,64}@[^\s>]+/g;

/** Logs hold a route's pattern and an error's stack, and nothing about the person who called. */
export function loggerOptions(settings: LogSettings): FastifyLoggerOptions {
  return {
    ...settings,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: withoutAddresses(error.message),
        stack: withoutAddresses(error.stack),
      }),
    },
  };
}

/** One line for each request, where Fastify would write two. */
export async function logReply(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info({ req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
}

function withoutAddresses(text = ""): string {
  return text.replace(EMAIL_ADDRESS, "[address]");
}
