import { payRulesApi } from "@staff-clock/core/api/pay-rules";
import type { Server } from "../http/create-http-server.ts";
import { emptyAfter } from "../http/empty-reply.ts";
import { findMember } from "../members/find-member.ts";
import type { Services } from "../services.ts";
import { changePayRules, readPayRules } from "./pay-rules.ts";

export function addPayRuleRoutes(server: Server, { db }: Services): void {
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
    handler: ({ params, body }) => emptyAfter(changePayRules(db, { workplaceId: params.id }, body)),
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
    async handler({ params, body }) {
      const { workplaceId } = await findMember(db, params.id);
      return emptyAfter(changePayRules(db, { workplaceId, memberId: params.id }, body));
    },
  });
}
