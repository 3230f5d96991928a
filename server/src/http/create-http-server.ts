import rateLimit from "@fastify/rate-limit";
import websocket from "@fastify/websocket";
import { Refusal } from "@staff-clock/core/refusals";
import { MINUTE_MS, SECOND_MS } from "@staff-clock/core/time";
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from "fastify";
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from "fastify-type-provider-zod";
import type * as http from "node:http";
import type { Services } from "../services.ts";
import { enforceAccess } from "./access.ts";
import { loggerOptions, logReply, type LogSettings } from "./logging.ts";
import { serveOpenApi } from "./open-api.ts";
import { replyToError } from "./reply-to-error.ts";

export type Server = FastifyInstance<
  http.Server,
  http.IncomingMessage,
  http.ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface HttpSettings {
  log: LogSettings;
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
}

const MAX_BODY_BYTES = 16 * 1024;
const MAX_REQUESTS_A_MINUTE = 600;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

/** Fastify with what every route shares: validation, access, limits and the shape of a refusal. */
export async function createHttpServer(
  services: Services,
  { log, trustProxy }: HttpSettings,
): Promise<Server> {
  const server = Fastify({
    logger: loggerOptions(log),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyToError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(replyToError);
  server.addHook("onResponse", logReply);
  server.setNotFoundHandler(() => {
    throw new Refusal("not_found");
  });

  server.addHook("onRequest", async (_, reply) => {
    // iOS would otherwise keep replies in a cache of its own, which outlives a sign-out.
    reply.header("cache-control", "no-store");
    reply.header("x-content-type-options", "nosniff");
  });
  // A connection that is busy when closing begins would otherwise stay open for another minute.
  server.addHook("preClose", async () => {
    server.server.keepAliveTimeout = 1;
  });

  await server.register(websocket, { options: { maxPayload: MAX_BODY_BYTES } });
  enforceAccess(server, services);
  await server.register(rateLimit, {
    max: MAX_REQUESTS_A_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.caller?.signInId ?? request.ip,
    errorResponseBuilder: () => new Refusal("too_many_requests"),
  });
  await serveOpenApi(server);
  return server;
}
