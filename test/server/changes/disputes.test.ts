import { aCafeWithEdit, aCafeWithShift } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { ok } from "../../support/server.ts";

test("an edit of both times awaits one answer", async () => {
  const { manager, dana, shift } = await aCafeWithShift(at("16:00"));

  await ok(manager.edit(shift, { startAt: at("09:00"), endAt: at("15:00") }));

  expect((await dana.inbox()).unansweredEdits).toHaveLength(1);
});

test("an accepted edit leaves the inbox", async () => {
  const { dana, edit } = await aCafeWithEdit();

  await ok(dana.accept(edit));

  expect((await dana.inbox()).unansweredEdits).toEqual([]);
});

test("an edit is answered once", async () => {
  const { dana, edit } = await aCafeWithEdit();
  await ok(dana.accept(edit));

  expect((await dana.dispute(edit)).body.code).toBe("already_answered");
});

test("a reply takes a dispute off Approvals, and both stay in the log", async () => {
  const { cafe, manager, dana, shift, edit } = await aCafeWithEdit();
  await ok(dana.dispute(edit, "I stayed later"));

  await ok(manager.post(`/changes/${edit.id}/reply`, { reason: "The till closed at 15:00" }));

  expect((await cafe.approvals()).disputes).toEqual([]);
  expect((await cafe.shift(shift)).changes).toMatchObject([
    { employeeResponse: "disputed", employeeComment: "I stayed later" },
    { action: "replied", reason: "The till closed at 15:00" },
  ]);
});

test("a reply is in the employee's inbox, in case its push is lost", async () => {
  const { manager, dana, edit } = await aCafeWithEdit();
  await ok(dana.dispute(edit));

  await ok(manager.post(`/changes/${edit.id}/reply`, { reason: "See the till" }));

  expect((await dana.inbox()).replies).toMatchObject([{ reason: "See the till" }]);
});

test("another edit takes a dispute off Approvals", async () => {
  const { cafe, manager, dana, shift, edit } = await aCafeWithEdit();
  await ok(dana.dispute(edit));

  await ok(manager.edit(shift, { endAt: at("16:00") }));

  expect((await cafe.approvals()).disputes).toEqual([]);
});

describe("PostgreSQL itself", () => {
  const rewrite = ({ db }, edit, columns) =>
    db.updateTable("auditEntries").set(columns).where("changeId", "=", edit.id).execute();

  test.each([
    { reason: "Something nicer" },
    { newValue: "something else", employeeResponse: "accepted" },
  ])("refuses to change an audit entry with %j", async (columns) => {
    const { cafe, edit } = await aCafeWithEdit();

    await expect(rewrite(cafe, edit, columns)).rejects.toThrow("never changes");
  });

  test("refuses a second response", async () => {
    const { cafe, dana, edit } = await aCafeWithEdit();
    await ok(dana.dispute(edit));

    await expect(rewrite(cafe, edit, { employeeResponse: "accepted" })).rejects.toThrow(
      "never changes",
    );
  });
});
