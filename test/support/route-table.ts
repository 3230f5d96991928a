import { aCafeWithEdit, anEmail, aScan, aUid, TEL_AVIV } from "./cafe.ts";
import { at } from "./clock.ts";
import { ok } from "./server.ts";

// The employee and the removed member are both Dana, whose records the routes name.
const SIGNED_IN = [
  "stranger",
  "colleague",
  "employee",
  "removed member",
  "other manager",
  "manager",
];
export const CALLERS = ["nobody", ...SIGNED_IN];
const MANAGER = ["manager"];
const EMPLOYEE = ["employee"];
const OWNER = ["employee", "removed member"];
const BOTH = [...OWNER, ...MANAGER];

const reason = "For the test";
const times = { startAt: at("18:00"), endAt: at("19:00"), reason };

/** Every route, who may call it, and a body that it accepts. Those that end a login come last. */
export function routeTable(cafe) {
  return [
    ["GET /health", CALLERS],
    ["POST /auth/request-code", CALLERS, { email: anEmail(), language: "en" }],
    ["POST /auth/verify-code", CALLERS, { email: anEmail(), code: "123456" }],
    ["GET /account", SIGNED_IN],
    ["PUT /account/push-token", SIGNED_IN, { pushToken: "token", language: "en" }],
    ["GET /clock", SIGNED_IN],
    ["POST /scans", SIGNED_IN, aScan(cafe, "out", { deviceTime: at("22:00"), serverAheadMs: 0 })],
    ["POST /invites/accept", SIGNED_IN, { code: "ABCDEF" }],
    ["POST /workplaces", SIGNED_IN, { name: "Bar", managerName: "Yona", ...TEL_AVIV }],
    ["GET /workplaces/{id}/set-up", MANAGER],
    ["GET /workplaces/{id}/open-shifts", MANAGER],
    ["GET /workplaces/{id}/approvals", MANAGER],
    ["GET /workplaces/{id}/reports/{month}", MANAGER],
    ["POST /workplaces/{id}/reports/{month}/exports", MANAGER],
    ["GET /workplaces/{id}/pay-rules/{month}", MANAGER],
    ["PATCH /workplaces/{id}/pay-rules", MANAGER, { fromMonth: "2026-10", restStartsAt: "16:00" }],
    ["GET /workplaces/{id}/members", MANAGER],
    ["POST /workplaces/{id}/members", MANAGER, { displayName: "Noa" }],
    ["GET /workplaces/{id}/tags", MANAGER],
    ["POST /workplaces/{id}/tags", MANAGER, { uid: aUid(), label: "Kitchen" }],
    ["PATCH /tags/{id}", MANAGER, { label: "Gate", active: true }],
    ["GET /requests/{id}", BOTH],
    ["POST /requests/{id}/withdrawal", EMPLOYEE],
    ["POST /requests/{id}/decision", MANAGER, { approve: true, ...times }],
    ["POST /changes/{id}/response", OWNER, { response: "disputed", comment: reason }],
    ["POST /changes/{id}/reply", MANAGER, { reason }],
    ["GET /shifts/{id}", BOTH],
    ["POST /shifts/{id}/area-exit", EMPLOYEE, { deviceTime: at("12:00"), sentAt: at("12:00") }],
    ["POST /shifts/{id}/exit-claim", EMPLOYEE, times],
    ["POST /shifts/{id}/requests", EMPLOYEE, times],
    ["PATCH /shifts/{id}", MANAGER, times],
    ["POST /shifts/{id}/void", MANAGER, { reason }],
    ["GET /members/{id}", MANAGER],
    ["GET /members/{id}/inbox", OWNER],
    ["GET /members/{id}/months/{month}", BOTH],
    ["GET /members/{id}/reports/{month}", BOTH],
    ["GET /members/{id}/pay-rules/{month}", BOTH],
    ["PATCH /members/{id}/pay-rules", MANAGER, { fromMonth: "2026-10", restDay: 5 }],
    ["GET /members/{id}/requests", OWNER],
    ["POST /members/{id}/requests", EMPLOYEE, times],
    ["POST /members/{id}/shifts", MANAGER, times],
    ["PUT /members/{id}/location-consent", OWNER, { consent: "declined" }],
    ["PATCH /members/{id}", MANAGER, { displayName: "Dana L", role: "employee" }],
    ["POST /members/{id}/invite", MANAGER],
    ["DELETE /members/{id}", MANAGER],
    ["POST /members/{id}/rehire", MANAGER],
    ["POST /auth/sign-out", SIGNED_IN],
    ["DELETE /account", SIGNED_IN],
  ].map(([route, allowed, body]) => ({ route, allowed, body }));
}

/** A café with one record of each kind, and the request that a route makes about them. */
export async function aCafeWithEveryRecord() {
  const { cafe, dana, shift, edit } = await aCafeWithEdit();
  const request = await ok(dana.request(shift, { startAt: at("07:00") }));
  const ids = {
    workplaces: cafe.id,
    tags: cafe.tag.id,
    members: dana.memberId,
    shifts: shift.id,
    requests: request.id,
    changes: edit.id,
  };

  function requestFor(route, { id, month = "2026-10" } = {}) {
    const [method, path] = route.split(" ");
    const url = path
      .replace("{id}", () => id ?? ids[path.split("/")[1]])
      .replace("{month}", () => month);
    return { method, url };
  }
  return { cafe, dana, requestFor };
}
