import { payRulesApi } from "@staff-clock/core/api/pay-rules";
import { actorOf } from "../http/access.ts";
import type { Server } from "../http/create-http-server.ts";
import { emptyAfter } from "../http/empty-reply.ts";
import { findMember } from "../members/find-member.ts";
import type { Services } from "../services.ts";
import { changePayRules } from "./change-pay-rules.ts";
import { readPayRules } from "./pay-rules.ts";

export function addPayRuleRoutes(server: Server, services: Services): void {
  const { db } = services;
  server.route({
    ...payRulesApi.get,
    config: { access: { record: "workplace", allow: ["manager"] } },
    async handler({ params }) {
      const rulesIn = await readPayRules(db, params.id);
      return rulesIn(params.month);
    },
  });
  server.route({
    ...payRulesApi.change,
    config: { access: { record: "workplace", allow: ["manager"] } },
    handler: (request) => emptyAfter(changePayRules(services, actorOf(request), request.body)),
  });
  server.route({
    ...payRulesApi.getForMember,
    config: { access: { record: "member", allow: ["owner", "manager"] } },
    async handler({ params }) {
      const { workplaceId } = await findMember(db, params.id);
      const rulesIn = await readPayRules(db, workplaceId);
      return rulesIn(params.month, params.id);
    },
  });
  server.route({
    ...payRulesApi.changeForMember,
    config: { access: { record: "member", allow: ["manager"] } },
    handler: (request) =>
      emptyAfter(changePayRules(services, actorOf(request), request.body, request.params.id)),
  });
}
