import { tagsApi } from "@staff-clock/core/api/tags";
import type { Server } from "../http/create-http-server.ts";
import type { Services } from "../services.ts";
import { changeTag, listTags, registerTag } from "./tags.ts";

export function addTagRoutes(server: Server, services: Services): void {
  server.route({
    ...tagsApi.list,
    config: { access: { record: "workplace", allow: ["manager"] } },
    handler: ({ params }) => listTags(services, params.id),
  });
  server.route({
    ...tagsApi.register,
    config: { access: { record: "workplace", allow: ["manager"] } },
    handler: ({ params, body }) => registerTag(services, params.id, body),
  });
  server.route({
    ...tagsApi.change,
    config: { access: { record: "tag", allow: ["manager"] } },
    handler: ({ params, body }) => changeTag(services, params.id, body),
  });
}
