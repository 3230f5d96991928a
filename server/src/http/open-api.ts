import swagger from "@fastify/swagger";
import { refusalReplySchema } from "@staff-clock/core/api/endpoint";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

/** Serves /openapi.json, made from the schemas of the routes that are added after this. */
export async function serveOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "NFC Staff Clock", version: "1" },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
    },
    transform(document) {
      const { schema, route } = document;
      const security = route.config?.access === "anyone" ? [] : [{ token: [] }];
      const response = Object.assign({ "4xx": refusalReplySchema }, schema.response);
      return jsonSchemaTransform({ ...document, schema: { ...schema, security, response } });
    },
  });
  server.get("/openapi.json", { schema: { hide: true }, config: { access: "anyone" } }, () =>
    server.swagger(),
  );
}
