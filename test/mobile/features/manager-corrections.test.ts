import { aCafe, aCafeWithEdit, aCafeWithShift, anInvitee } from "../../support/cafe.ts";
import { at, iso } from "../../support/clock.ts";
import { aPhone } from "../../support/phone.tsx";
import { control, fillIn, labelled, openTab, pick, press, see } from "../../support/screen.ts";
import { ok } from "../../support/server.ts";

const ALL_SETTLED = "Nothing is waiting for you";

async function openApprovals(cafe) {
  const phone = await aPhone(cafe.server, cafe.manager);
  await openTab(/^Approvals/);
  return phone;
}

async function aClaimInApprovals() {
  const { cafe, dana, shift } = await aCafeWithShift();
  const claim = await ok(dana.claim(shift, at("17:00")));
  return { cafe, shift, claim, phone: await openApprovals(cafe) };
}

async function openShiftDetail(cafe, shift) {
  const startedByTap = { kind: "request_made", workplaceId: cafe.id, shiftId: shift.id };
  return aPhone(cafe.server, cafe.manager, { startedByTap });
}

test("a request shows before and after", async () => {
  await aClaimInApprovals();

  expect(await labelled("from 08:00–? to 08:00–17:00")).toBeOnTheScreen();
});

test("a request can be approved with other times", async () => {
  const { cafe, shift } = await aClaimInApprovals();

  await press("Other times");
  await pick("End time", "16:30");
  await press("Wrong time", "radio");
  await press("Approve with these times");

  await see(ALL_SETTLED);
  expect(await cafe.shift(shift)).toMatchObject({ endAt: iso("16:30"), endSource: "manager" });
});

test("a request can be rejected with a reason", async () => {
  const { cafe, shift } = await aClaimInApprovals();

  await press("Reject");
  await fillIn("Reason", "You left at four");
  await press("Reject request");

  await see(ALL_SETTLED);
  expect((await cafe.shift(shift)).requests).toMatchObject([
    { decisionReason: "You left at four" },
  ]);
});

test("a manager who comes second is told who decided", async () => {
  const { cafe, claim, phone } = await aClaimInApprovals();
  phone.world.intercept = async ({ path }, send) => {
    if (path.endsWith("/decision")) await cafe.manager.reject(claim);
    return send();
  };

  await press("Approve");

  await see(ALL_SETTLED);
  expect(await see("Maya already decided this request.")).toBeOnTheScreen();
});

test("a dispute can be replied to", async () => {
  const { cafe, dana, shift, edit } = await aCafeWithEdit();
  await ok(dana.dispute(edit));
  await openApprovals(cafe);

  await press("Reply");
  await fillIn("Your reply", "The till closed at three");
  await press("Send reply");

  await see(ALL_SETTLED);
  expect((await cafe.shift(shift)).changes.at(-1).reason).toBe("The till closed at three");
});

test("closing a forgotten shift suggests no time", async () => {
  const { cafe, dana } = await aCafeWithShift();
  await dana.clockIn(at("08:00", "2026-10-06"));
  await openApprovals(cafe);

  await press("Set the exit time");

  expect(await control("End time")).toHaveAccessibilityValue({ text: "Choose a time" });
});

test("someone with no phone is clocked in and out in three taps each", async () => {
  const cafe = await aCafe();
  await anInvitee(cafe, "Yosef");
  const phone = await aPhone(cafe.server, cafe.manager);
  await openTab("Staff");
  await press(/Yosef/);

  await press("Clock in");
  await press("No phone", "radio");
  await press("Save");
  await control("Clock out");
  await phone.takeOutAt(at("16:00"));
  await press("Clock out");
  await press("No phone", "radio");
  await press("Save");

  expect(await labelled("Total hours: 8.00")).toBeOnTheScreen();
});

test("an overlap is refused in the form, naming the other shift", async () => {
  const { cafe, manager, dana, shift } = await aCafeWithShift(at("12:00"));
  await ok(manager.add(dana, at("13:00"), at("17:00")));
  await openShiftDetail(cafe, shift);
  await press("Edit times");

  await pick("End time", "14:00");
  await press("Wrong time", "radio");
  await press("Save");

  expect(await see("This overlaps the shift of Mon 5 Oct, 13:00–17:00.")).toBeOnTheScreen();
});

test("an edit of the start does not undo a scan out made while the form was open", async () => {
  const { cafe, dana, shift } = await aCafeWithShift();
  await openShiftDetail(cafe, shift);
  await press("Edit times");
  await pick("Start time", "07:30");
  await dana.clockOut(at("23:00"));

  await press("Wrong time", "radio");
  await press("Save");

  await see("Maya changed the times");
  expect(await cafe.shift(shift)).toMatchObject({ startAt: iso("07:30"), endAt: iso("23:00") });
});

test("voiding a shift shows in its log", async () => {
  const { cafe, shift } = await aCafeWithShift(at("16:00"));
  await openShiftDetail(cafe, shift);

  await press("Void shift");
  await press("Only a test", "radio");
  await press("Void shift");

  expect(await see("Maya voided the shift")).toBeOnTheScreen();
});

test("On shift now questions a shift that has been open for over 12 hours", async () => {
  const { cafe, manager } = await aCafeWithShift();

  await aPhone(cafe.server, manager);

  expect(await see("Forgot to clock out?")).toBeOnTheScreen();
});

test("a shift added from last month's page starts in that month", async () => {
  const { cafe, manager } = await aCafeWithShift(at("16:00"));
  await aPhone(cafe.server, manager);
  await openTab("Staff");
  await press(/Dana/);
  await press("Previous month");
  await see("September 2026");

  await press("Add shift");

  expect(await see("Wed 30 Sep")).toBeOnTheScreen();
});
