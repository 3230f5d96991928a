import { randomBytes, randomUUID } from "node:crypto";
import { at } from "./clock.ts";
import { aServer, ok, requestsTo } from "./server.ts";

export const TEL_AVIV = { lat: 32.0809, lng: 34.7806 };

export function anEmail() {
  return `dana+${randomBytes(6).toString("hex")}@example.com`;
}

export function aUid() {
  return `04${randomBytes(6).toString("hex")}`.toUpperCase();
}

/** Someone who has signed in, and belongs to no workplace yet. */
export async function aUser(server, email = anEmail()) {
  await ok(server.post("/auth/request-code", { email }));
  const code = server.lastCodeFor(email);
  const signIn = await ok(server.post("/auth/verify-code", { email, code }));
  return { email, ...signIn, ...requestsTo(server.app, signIn.token) };
}

/** A workplace with one tag and its manager, Maya. Starts a server unless it is given one. */
export async function aCafe({ server, user, name = "Café Nona" } = {}) {
  server ??= await aServer();
  user ??= await aUser(server);
  const { id } = await ok(user.post("/workplaces", { name, managerName: "Maya", ...TEL_AVIV }));
  const path = `/workplaces/${id}`;
  const tag = await ok(user.post(`${path}/tags`, { uid: aUid(), label: "Front door" }));
  const cafe = { id, path, tag, server, clock: server.clock, db: server.db };

  const [member] = await ok(user.get(`${path}/members`));
  return {
    ...cafe,
    manager: asMember(cafe, user, member.id),
    openShifts: () => ok(user.get(`${path}/open-shifts`)),
    approvals: () => ok(user.get(`${path}/approvals`)),
    shift: (shift) => ok(user.get(`/shifts/${shift.id}`)),
    report: (month = "2026-10") => ok(user.get(`${path}/reports/${month}`)),
    export: (month = "2026-10") => ok(user.post(`${path}/reports/${month}/exports`)),
  };
}

/** A name on the staff whose invite nobody has used. */
export function anInvitee(cafe, displayName = "Dana") {
  return ok(cafe.manager.post(`${cafe.path}/members`, { displayName }));
}

export async function anEmployee(cafe, displayName = "Dana", user) {
  user ??= await aUser(cafe.server);
  const { id, invite } = await anInvitee(cafe, displayName);
  await ok(user.post("/invites/accept", { code: invite.code }));
  return asMember(cafe, user, id);
}

/** Dana's shift of 5 October from 08:00: closed if given an end. It is now 23:00. */
export async function aCafeWithShift(endAt) {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  const shift = endAt ? await dana.work(at("08:00"), endAt) : await dana.clockIn(at("08:00"));
  cafe.clock.set(at("23:00"));
  return { cafe, manager: cafe.manager, dana, shift };
}

/** The same, until 16:00, after which the manager moved its end to 15:00. */
export async function aCafeWithEdit() {
  const made = await aCafeWithShift(at("16:00"));
  await ok(made.manager.edit(made.shift, { endAt: at("15:00"), reason: "Left early" }));
  const [edit] = (await made.cafe.shift(made.shift)).changes;
  return { ...made, edit };
}

/** The body of a live scan of the café's tag. */
export function aScan(cafe, intent, changes) {
  const now = cafe.clock.now();
  const tagUid = cafe.tag.uid;
  return { id: randomUUID(), tagUid, intent, deviceTime: now, sentAt: now, ...changes };
}

function asMember(cafe, user, memberId) {
  const reason = "Forgot to scan";
  const scan = (intent, changes) => user.post("/scans", aScan(cafe, intent, changes));

  async function scanAt(time, intent) {
    cafe.clock.set(time);
    return (await ok(scan(intent))).shift;
  }

  return {
    ...user,
    memberId,
    scan,
    clockIn: (time = cafe.clock.now()) => scanAt(time, "in"),
    clockOut: (time) => scanAt(time, "out"),
    async work(start, end) {
      await scanAt(start, "in");
      return scanAt(end, "out");
    },
    claim: (shift, endAt, more) => user.post(`/shifts/${shift.id}/exit-claim`, { endAt, ...more }),
    request: (shift, times) => user.post(`/shifts/${shift.id}/requests`, { reason, ...times }),
    requestShift: (startAt, endAt) =>
      user.post(`/members/${memberId}/requests`, { startAt, endAt, reason }),
    accept: (change) => user.post(`/changes/${change.id}/response`, { response: "accepted" }),
    dispute: (change, comment = "I stayed later") =>
      user.post(`/changes/${change.id}/response`, { response: "disputed", comment }),

    approve: (request, more) =>
      user.post(`/requests/${request.id}/decision`, { approve: true, ...more }),
    reject: (request, more) =>
      user.post(`/requests/${request.id}/decision`, { approve: false, reason, ...more }),
    edit: (shift, times) => user.patch(`/shifts/${shift.id}`, { reason, ...times }),
    add: (member, startAt, endAt = null) =>
      user.post(`/members/${member.memberId}/shifts`, { startAt, endAt, reason }),
    void: (shift) => user.post(`/shifts/${shift.id}/void`, { reason }),

    setConsent: (consent) => ok(user.put(`/members/${memberId}/location-consent`, { consent })),
    leaveArea: (shift, deviceTime = cafe.clock.now()) =>
      ok(user.post(`/shifts/${shift.id}/area-exit`, { deviceTime, sentAt: cafe.clock.now() })),
    change: (member, change) => user.patch(`/members/${member.memberId}`, change),
    remove: (member) => user.delete(`/members/${member.memberId}`),
    inbox: () => ok(user.get(`/members/${memberId}/inbox`)),
    month: (month = "2026-10") => ok(user.get(`/members/${memberId}/months/${month}`)),
  };
}
