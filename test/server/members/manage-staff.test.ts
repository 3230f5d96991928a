import {
  aCafe,
  aCafeWithEdit,
  aCafeWithShift,
  anEmployee,
  anInvitee,
  aUser,
} from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { eventually } from "../../support/eventually.ts";
import { aPushPhone } from "../../support/push.ts";
import { ok } from "../../support/server.ts";
import { watchStream } from "../../support/stream.ts";

const namesOnStaff = async (cafe) =>
  (await ok(cafe.manager.get(`${cafe.path}/members`))).map((member) => member.displayName);
const reinvite = async (cafe, id) => (await ok(cafe.manager.post(`/members/${id}/invite`))).invite;

async function aSecondManager(cafe) {
  const omer = await anEmployee(cafe, "Omer");
  await ok(cafe.manager.change(omer, { role: "manager" }));
  return omer;
}

test("namesakes are told apart, even when they are invited at once", async () => {
  const cafe = await aCafe();

  await Promise.all([anInvitee(cafe), anInvitee(cafe), anInvitee(cafe)]);

  expect(await namesOnStaff(cafe)).toEqual(["Dana", "Dana (2)", "Dana (3)", "Maya"]);
});

test("a namesake who is renamed loses the number", async () => {
  const cafe = await aCafe();
  await anEmployee(cafe);

  await ok(cafe.manager.change(await anEmployee(cafe), { displayName: "Dana Levi" }));

  expect(await namesOnStaff(cafe)).toEqual(["Dana", "Dana Levi", "Maya"]);
});

test("a fresh invite code ends the old one", async () => {
  const cafe = await aCafe();
  const { id, invite } = await anInvitee(cafe);
  const user = await aUser(cafe.server);

  await reinvite(cafe, id);

  expect((await user.post("/invites/accept", invite)).body.code).toBe("invite_invalid");
});

describe("a fresh code that another login uses", () => {
  async function aMovedMember() {
    const { cafe, dana, shift } = await aCafeWithShift();
    const newLogin = await aUser(cafe.server);
    await ok(newLogin.post("/invites/accept", await reinvite(cafe, dana.memberId)));
    return { cafe, dana, shift, newLogin };
  }

  test("moves the member's records to that login", async () => {
    const { dana, shift, newLogin } = await aMovedMember();

    expect((await newLogin.get(`/shifts/${shift.id}`)).status).toBe(200);
    expect((await dana.get(`/shifts/${shift.id}`)).status).toBe(404);
  });

  test("holds a scan that the old login's phone was still keeping", async () => {
    const { dana } = await aMovedMember();

    expect((await dana.scan("out", { deviceTime: at("16:00") })).body.outcome).toBe("held");
  });

  test("still holds that scan after the records move a second time", async () => {
    const { cafe, dana } = await aMovedMember();
    const thirdLogin = await aUser(cafe.server);
    await ok(thirdLogin.post("/invites/accept", await reinvite(cafe, dana.memberId)));

    expect((await dana.scan("out", { deviceTime: at("16:00") })).body.outcome).toBe("held");
  });

  test("is told to the old address", async () => {
    const { cafe, dana } = await aMovedMember();

    const told = { to: dana.email, subject: expect.stringContaining("Your records were moved") };
    await eventually(() => expect(cafe.server.mails.at(-1)).toMatchObject(told));
  });
});

describe("removal", () => {
  test("closes no shift", async () => {
    const { cafe, manager, dana } = await aCafeWithShift();

    await ok(manager.remove(dana));

    expect(await cafe.openShifts()).toHaveLength(1);
  });

  test("stops scans at once", async () => {
    const { manager, dana } = await aCafeWithShift();

    await ok(manager.remove(dana));

    expect((await dana.scan("out")).body.code).toBe("member_removed");
  });

  test("leaves the right to dispute an edit", async () => {
    const { manager, dana, edit } = await aCafeWithEdit();

    await ok(manager.remove(dana));

    expect((await dana.dispute(edit)).status).toBe(200);
  });

  test("ends an unused invite", async () => {
    const cafe = await aCafe();
    const { id, invite } = await anInvitee(cafe);
    const user = await aUser(cafe.server);

    await ok(cafe.manager.remove({ memberId: id }));

    expect((await user.post("/invites/accept", invite)).body.code).toBe("invite_invalid");
  });
});

test("a rehired member clocks in as the same member", async () => {
  const { manager, dana } = await aCafeWithShift(at("16:00"));
  await ok(manager.remove(dana));

  await ok(manager.post(`/members/${dana.memberId}/rehire`));

  expect((await dana.clockIn()).memberId).toBe(dana.memberId);
});

test("a former member cannot join again as a second member", async () => {
  const { cafe, manager, dana } = await aCafeWithShift();
  await ok(manager.remove(dana));

  const { body } = await dana.post("/invites/accept", (await anInvitee(cafe)).invite);

  expect(body.code).toBe("former_member");
});

test("someone who has not joined cannot be made a manager", async () => {
  const cafe = await aCafe();
  const { id } = await anInvitee(cafe);

  expect((await cafe.manager.change({ memberId: id }, { role: "manager" })).body.code).toBe(
    "not_active",
  );
});

test.each([
  ["demoted", (manager) => manager.change(manager, { role: "employee" })],
  ["removed", (manager) => manager.remove(manager)],
])("the last manager cannot be %s", async (_, act) => {
  expect((await act((await aCafe()).manager)).body.code).toBe("last_manager");
});

test("two managers who remove each other at once leave one", async () => {
  const cafe = await aCafe();
  const omer = await aSecondManager(cafe);

  const replies = await Promise.all([cafe.manager.remove(omer), omer.remove(cafe.manager)]);

  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});

test("a demoted manager's stream closes at once", async () => {
  const cafe = await aCafe();
  const omer = await aSecondManager(cafe);
  const stream = await watchStream(cafe, omer);

  await ok(cafe.manager.change(omer, { role: "employee" }));

  await eventually(() => expect(stream.isClosed()).toBe(true));
});

test("a removed manager gets no more of the managers' pushes", async () => {
  const { cafe, manager, dana, shift } = await aCafeWithShift();
  const omer = await aSecondManager(cafe);
  const phone = await aPushPhone(cafe.server, omer);
  await ok(manager.remove(omer));

  await ok(dana.claim(shift, at("17:00")));

  expect(await phone.received()).toEqual([]);
});

test("an invite code that a removed manager has seen stops working", async () => {
  const cafe = await aCafe();
  const omer = await aSecondManager(cafe);
  const { invite } = await ok(omer.post(`/members/${cafe.manager.memberId}/invite`));
  const hisOtherLogin = await aUser(cafe.server);

  await ok(cafe.manager.remove(omer));

  expect((await hisOtherLogin.post("/invites/accept", invite)).body.code).toBe("invite_invalid");
});

test("a name that only looks the same gets a number too", async () => {
  const cafe = await aCafe();
  await anInvitee(cafe, "Dana Levi");

  expect((await anInvitee(cafe, "dana\u00A0Levi")).displayName).toMatch(/\(2\)$/);
});
