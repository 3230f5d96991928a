import { aCafeWithEdit, aCafeWithShift } from "../support/cafe.ts";
import { at, iso } from "../support/clock.ts";
import { aPhone } from "../support/phone.tsx";
import { control, fillIn, openTab, pick, press, see } from "../support/screen.ts";
import { ok } from "../support/server.ts";

describe("check 8: a forgotten exit at 17:00", () => {
  test("makes the shift pending when the employee submits it", async () => {
    const { cafe, dana, shift } = await aCafeWithShift();
    await aPhone(cafe.server, dana);

    await press("I already left");
    await pick("End time", "17:00");
    await press("Send for approval");

    await see("Your request awaits approval");
    expect(await cafe.shift(shift)).toMatchObject({
      status: "pending_exit",
      claimedEndAt: iso("17:00"),
    });
  });

  test("closes the shift at 17:00 when the manager approves", async () => {
    const { cafe, manager, dana, shift } = await aCafeWithShift();
    await ok(dana.claim(shift, at("17:00")));
    await aPhone(cafe.server, manager);

    await openTab("Approvals, 1");
    await press("Approve");

    await see("Nothing is waiting for you");
    expect(await cafe.shift(shift)).toMatchObject({
      status: "closed",
      endAt: iso("17:00"),
      endSource: "employee_claim",
    });
  });
});

describe("check 9: the manager changes a closed shift's end", () => {
  async function aChangedEnd() {
    const made = await aCafeWithShift(at("16:00"));
    await aPhone(made.cafe.server, made.manager);
    await openTab("Report");
    await press(/Dana/);
    await press(/Mon 5 Oct/);
    await press("Edit times");
    await pick("End time", "15:00");
    return made;
  }

  test("with no reason, saving is blocked", async () => {
    const { cafe, shift } = await aChangedEnd();

    await press("Save");

    expect(await see("Give a reason of at least 3 characters.")).toBeOnTheScreen();
    expect((await cafe.shift(shift)).endAt).toBe(iso("16:00"));
  });

  test("with a reason, an audit entry is made", async () => {
    const { cafe, shift } = await aChangedEnd();

    await fillIn("Reason", "-10 min");
    await press("Save");

    await see("Maya changed the times");
    const entries = cafe.db.selectFrom("auditEntries").selectAll().where("shiftId", "=", shift.id);
    expect(await entries.execute()).toMatchObject([
      { field: "end_at", oldValue: iso("16:00"), newValue: iso("15:00"), reason: "-10 min" },
    ]);
  });

  test("the employee sees Accept and Dispute", async () => {
    const { cafe, dana } = await aCafeWithEdit();
    await aPhone(cafe.server, dana);

    await press("A change awaits your answer");

    expect(await control("Accept")).toBeOnTheScreen();
    expect(await control("Dispute")).toBeOnTheScreen();
  });
});

describe("check 10: the employee disputes an edit", () => {
  test("the times are unchanged", async () => {
    const { cafe, dana, shift } = await aCafeWithEdit();
    await aPhone(cafe.server, dana);
    await press("A change awaits your answer");

    await press("Dispute");
    await fillIn("What's wrong?", "I stayed until four");
    await press("Send dispute");

    await see("“I stayed until four”");
    expect((await cafe.shift(shift)).endAt).toBe(iso("15:00"));
  });

  test("the entry is flagged in Approvals", async () => {
    const { cafe, manager, dana, edit } = await aCafeWithEdit();
    await aPhone(cafe.server, manager);
    await openTab("Approvals");

    await ok(dana.dispute(edit, "I stayed until four"));

    expect(await see("“I stayed until four”")).toBeOnTheScreen();
  });
});
