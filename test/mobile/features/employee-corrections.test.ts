import { aCafe, aCafeWithEdit, aCafeWithShift, anEmployee } from "../../support/cafe.ts";
import { at, iso } from "../../support/clock.ts";
import { eventually } from "../../support/eventually.ts";
import { aPhone } from "../../support/phone.tsx";
import { labelled, openTab, pick, press, see } from "../../support/screen.ts";
import { ok } from "../../support/server.ts";

async function onForgottenExit(startAt, now) {
  const cafe = await aCafe();
  cafe.clock.set(startAt);
  const dana = await anEmployee(cafe);
  await dana.clockIn();
  cafe.clock.set(now);
  await aPhone(cafe.server, dana);
  await press("I already left");
  return cafe;
}

async function sendForApproval(cafe) {
  await press("Send for approval");
  await eventually(async () => expect((await cafe.approvals()).requests).toHaveLength(1));
  return (await cafe.approvals()).requests[0];
}

describe("Forgotten exit", () => {
  test("sends no time that the employee did not pick", async () => {
    await onForgottenExit(at("08:00"), at("19:00"));

    await pick("End date", "2026-10-05");
    await press("Send for approval");

    expect(await see("Choose a time.")).toBeOnTheScreen();
  });

  test("bounds the picker by the start and now, on the workplace's clock", async () => {
    await onForgottenExit(at("08:00"), at("19:00"));

    await press("End time");

    expect((await labelled("Picker")).props).toMatchObject({
      min: new Date("2026-10-05T08:00Z"),
      max: new Date("2026-10-05T19:00Z"),
    });
  });

  test("takes 02:00 after an evening start as the next day, and shows the length", async () => {
    await onForgottenExit(at("15:00"), at("09:00", "2026-10-06"));

    await pick("End time", "02:00");

    expect(await see("Length: 11 h")).toBeOnTheScreen();
  });

  test("refuses a time that has not come", async () => {
    await onForgottenExit(at("08:00"), at("19:00"));

    await pick("End time", "19:30");
    await press("Send for approval");

    expect(await see("This time hasn't come yet.")).toBeOnTheScreen();
  });

  test("offers both ways a time that came twice", async () => {
    const cafe = await onForgottenExit(at("20:00", "2026-10-24"), at("07:00", "2026-10-25"));

    await pick("End time", "01:30");
    await press("Second (winter time)", "radio");

    expect((await sendForApproval(cafe)).proposedEnd).toBe("2026-10-24T23:30:00.000Z");
  });

  test("refuses a time that the clocks skipped", async () => {
    await onForgottenExit(at("20:00", "2026-03-26"), at("07:00", "2026-03-27"));

    await pick("End time", "02:30");

    expect(await see(/this time didn't exist/)).toBeOnTheScreen();
  });

  test("opens from the Clock's banner for a shift that needs an exit time", async () => {
    const { cafe, dana } = await aCafeWithShift();
    await dana.clockIn(at("08:00", "2026-10-06"));
    await aPhone(cafe.server, dana);

    await press("Mon 5 Oct needs an exit time");

    expect(await see(/Your shift began Mon 5 Oct, 08:00/)).toBeOnTheScreen();
  });
});

test("“I was leaving” claims the real start, with the scan as the end", async () => {
  const cafe = await aCafe();
  cafe.clock.set(at("16:00"));
  const phone = await aPhone(cafe.server, await anEmployee(cafe));
  await phone.scan(cafe.tag);

  await press("I was leaving");
  await pick("Start time", "08:00");

  expect(await sendForApproval(cafe)).toMatchObject({
    proposedStart: iso("08:00"),
    proposedEnd: iso("16:00"),
  });
});

test("“Not right?” requests a correction of only the time that was changed", async () => {
  const { cafe, dana } = await aCafeWithShift();
  cafe.clock.set(at("16:00"));
  const phone = await aPhone(cafe.server, dana);
  await phone.scan(cafe.tag);

  await press("Not right?");
  await pick("Start time", "07:30");
  await press("Forgot to scan", "radio");

  expect(await sendForApproval(cafe)).toMatchObject({
    proposedStart: iso("07:30"),
    proposedEnd: null,
  });
});

test("a missing shift is requested from My shifts", async () => {
  const { cafe, dana } = await aCafeWithShift(at("16:00"));
  await aPhone(cafe.server, dana);
  await openTab("My shifts");

  await press("Missing shift");
  await pick("Start date", "2026-10-02");
  await pick("Start time", "09:00");
  await pick("End time", "14:00");
  await press("Phone was dead", "radio");

  expect(await sendForApproval(cafe)).toMatchObject({
    proposedStart: iso("09:00", "2026-10-02"),
    proposedEnd: iso("14:00", "2026-10-02"),
  });
});

test("a rejection shows on the Clock, and leads to its reason", async () => {
  const { cafe, manager, dana, shift } = await aCafeWithShift();
  await ok(
    manager.reject(await ok(dana.claim(shift, at("17:00"))), { reason: "You left at four" }),
  );
  await aPhone(cafe.server, dana);

  await press("Your request about Mon 5 Oct was rejected");

  expect(await see("Maya: “You left at four”")).toBeOnTheScreen();
});

test("accepting an edit is shown in the log", async () => {
  const { cafe, dana } = await aCafeWithEdit();
  await aPhone(cafe.server, dana);
  await press("A change awaits your answer");

  await press("Accept");

  expect(await see("Accepted Mon 5 Oct, 23:00")).toBeOnTheScreen();
});

test("a refusal of the time that a form does not draw is shown all the same", async () => {
  const { cafe, dana } = await aCafeWithShift(at("12:00"));
  const phone = await aPhone(cafe.server, dana);
  await phone.scan(cafe.tag);
  await press("I was leaving");

  await pick("Start time", "07:00");
  await press("Send for approval");

  expect(await see(/This overlaps the shift of/)).toBeOnTheScreen();
});
