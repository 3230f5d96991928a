import { createSmtpMailer } from "@staff-clock/server/auth/mailer";
import { aCafe, anEmail, anEmployee, aUid } from "../support/cafe.ts";
import { at } from "../support/clock.ts";
import { eventually } from "../support/eventually.ts";
import { aPhone } from "../support/phone.tsx";
import { fillIn, openTab, press, see } from "../support/screen.ts";
import { aServer } from "../support/server.ts";
import { anSmtpServer } from "../support/smtp.ts";
import { readWorkbook } from "../support/workbook.ts";

test("check 1: a new user creates a workplace and manages it, with a 150 m radius and no one on shift", async () => {
  const smtp = await anSmtpServer();
  await aPhone(await aServer({ mailer: createSmtpMailer(smtp.url, "clock@example.com") }));

  await fillIn("E-mail address", anEmail());
  await press("Send code");
  await see(/We sent a 6-digit code/);
  await fillIn("Code", smtp.mails[0].text.match(/\d{6}/)[0]);
  await press("Sign in");
  await press(/Create a workplace/);
  await fillIn("Workplace name", "Café Nona");
  await fillIn("Your name", "Maya");
  await press("Use my current location");
  await press("Create workplace");
  await see("No tags yet");
  await press("Back");

  expect(await see("No one is on shift.")).toBeOnTheScreen();
  await press("Settings");
  expect(await see("Manager · Radius 150 m")).toBeOnTheScreen();
});

describe("check 2: an employee scans the tag", () => {
  test("their phone confirms it, and a shift is open", async () => {
    const cafe = await aCafe();
    const phone = await aPhone(cafe.server, await anEmployee(cafe));

    await phone.scan(cafe.tag);

    expect(await see("Clocked in at 08:00")).toBeOnTheScreen();
    expect(await cafe.openShifts()).toMatchObject([{ displayName: "Dana" }]);
  });

  test("the shift appears on the manager's list within 5 s", async () => {
    const cafe = await aCafe();
    const dana = await anEmployee(cafe);
    await aPhone(cafe.server, cafe.manager);
    await see("No one is on shift.");

    await dana.clockIn();

    expect(await see("Dana", 5000)).toBeOnTheScreen();
  });
});

describe("check 3: the employee scans again after 2 minutes", () => {
  test("the shift is closed by the tag", async () => {
    const cafe = await aCafe();
    const dana = await anEmployee(cafe);
    await dana.clockIn(at("08:00"));
    cafe.clock.set(at("08:02"));
    const phone = await aPhone(cafe.server, dana);

    await phone.scan(cafe.tag);

    expect(await see("Clocked out at 08:02")).toBeOnTheScreen();
    expect((await dana.month()).shifts).toMatchObject([{ status: "closed", endSource: "tag" }]);
  });

  test("the shift disappears from On shift now", async () => {
    const cafe = await aCafe();
    const dana = await anEmployee(cafe);
    await dana.clockIn(at("08:00"));
    await aPhone(cafe.server, cafe.manager);
    await see("Dana");

    await dana.clockOut(at("08:02"));

    expect(await see("No one is on shift.")).toBeOnTheScreen();
  });
});

test("check 4: a second scan within 10 s is ignored, and the shift stays open", async () => {
  const cafe = await aCafe();
  const phone = await aPhone(cafe.server, await anEmployee(cafe));
  await phone.scan(cafe.tag);
  await see("Clocked in at 08:00");
  cafe.clock.set(at("08:00:10"));

  await phone.scan(cafe.tag);

  expect(await see("Already scanned")).toBeOnTheScreen();
  expect(await cafe.openShifts()).toHaveLength(1);
});

test("check 5: an unregistered tag shows the error, and makes no shift", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  const phone = await aPhone(cafe.server, dana);

  await phone.scan({ uid: aUid() });

  expect(await see("This tag isn't registered to your workplace.")).toBeOnTheScreen();
  expect((await dana.month()).shifts).toEqual([]);
});

test("check 11: the export of 2 closed shifts and 1 open has 2 rows, their total and a warning", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  await dana.work(at("08:00"), at("16:00"));
  await dana.work(at("09:00", "2026-10-06"), at("13:30", "2026-10-06"));
  await dana.clockIn(at("08:00", "2026-10-07"));
  const { world } = await aPhone(cafe.server, cafe.manager);

  await openTab("Report");
  await see("Still open");
  await press("Export to Excel");

  await eventually(() => expect(world.sharedFiles).toHaveLength(1));
  const { rowsOf } = await readWorkbook(world.sharedFiles[0].bytes);
  expect(rowsOf("2026-10")).toMatchObject([{ Hours: 8 }, { Hours: 4.5 }]);
  expect(rowsOf("Totals")[0]).toMatchObject({ Employee: "Dana", "Days worked": 2, Hours: 12.5 });
  expect(rowsOf("Warnings and rules")).toContainEqual({
    Topic: "Warning",
    Name: "Dana",
    Date: new Date("2026-10-07T08:00Z"),
    Details: "The shift is still open, and is not counted",
  });
});
