import { membersApi } from "@staff-clock/core/api/members";
import { callerOf } from "../http/access.ts";
import type { Server } from "../http/create-http-server.ts";
import { emptyAfter } from "../http/empty-reply.ts";
import type { Services } from "../services.ts";
import { acceptInvite } from "./accept-invite.ts";
import { inviteEmployee } from "./invite-employee.ts";
import { findStaffMember, listStaff } from "./list-staff.ts";
import { changeMember, rehireMember, reinviteMember, removeMember } from "./manage-staff.ts";
import { setLocationConsent } from "./set-location-consent.ts";

export function addMemberRoutes(server: Server, services: Services): void {
  server.route({
    ...membersApi.list,
    config: { access: { record: "workplace", allow: ["manager"] } },
    handler: ({ params }) => listStaff(services, { workplaceId: params.id }),
  });
  server.route({
    ...membersApi.get,
    config: { access: { record: "member", allow: ["manager"] } },
    handler: ({ params }) => findStaffMember(services, params.id),
  });
  server.route({
    ...membersApi.invite,
    config: { access: { record: "workplace", allow: ["manager"] } },
    handler: ({ params, body }) => inviteEmployee(services, params.id, body),
  });
  server.route({
    ...membersApi.change,
    config: { access: { record: "member", allow: ["manager"] } },
    handler: ({ params, body }) => changeMember(services, params.id, body),
  });
  server.route({
    ...membersApi.remove,
    config: { access: { record: "member", allow: ["manager"] } },
    handler: ({ params }) => removeMember(services, params.id),
  });
  server.route({
    ...membersApi.rehire,
    config: { access: { record: "member", allow: ["manager"] } },
    handler: ({ params }) => rehireMember(services, params.id),
  });
  server.route({
    ...membersApi.reinvite,
    config: { access: { record: "member", allow: ["manager"] } },
    handler: ({ params }) => reinviteMember(services, params.id),
  });
  server.route({
    ...membersApi.acceptInvite,
    config: { access: "signed_in" },
    handler: (request) => acceptInvite(services, callerOf(request).userId, request.body.code),
  });
  server.route({
    ...membersApi.setLocationConsent,
    config: { access: { record: "member", allow: ["owner"] } },
    handler: ({ params, body }) =>
      emptyAfter(setLocationConsent(services.db, params.id, body.consent)),
  });
}
