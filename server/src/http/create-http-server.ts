import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import websocket from "@fastify/websocket";
import { Refusal } from "@staff-clock/core/refusals";
import { MINUTE_MS, SECOND_MS } from "@staff-clock/core/time";
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from "fastify";
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from "fastify-type-provider-zod";
import type * as http from "node:http";
import type { Services } from "../services.ts";
import { enforceAccess } from "./access.ts";
import { loggerOptions, type LogSettings } from "./logging.ts";
import { replyToError } from "./reply-to-error.ts";

export type Server = FastifyInstance<
  http.Server,
  http.IncomingMessage,
  http.ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const MAX_BODY_BYTES = 16 * 1024;
const MAX_REQUESTS_A_MINUTE = 600;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

/** Fastify with what every route shares: validation, access, limits and the shape of a refusal. */
export async function createHttpServer(services: Services, log: LogSettings): Promise<Server> {
  const server = Fastify({
    logger: loggerOptions(log),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyToError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(replyToError);
  server.setNotFoundHandler(() => {
    throw new Refusal("not_found");
  });

  await server.register(helmet);
  await server.register(websocket, { options: { maxPayload: MAX_BODY_BYTES } });
  enforceAccess(server, services);
  await server.register(rateLimit, {
    max: MAX_REQUESTS_A_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.caller?.signInId ?? request.ip,
    errorResponseBuilder: () => new Refusal("too_many_requests"),
  });
  return server;
}
