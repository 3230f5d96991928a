import { aCafe, aCafeWithEdit, aCafeWithShift, anEmployee } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { eventually } from "../../support/eventually.ts";
import { aPhone } from "../../support/phone.tsx";
import { control, fillIn, labelled, openTab, press, see, seeNo } from "../../support/screen.ts";
import { ok } from "../../support/server.ts";
import { readWorkbook } from "../../support/workbook.ts";

describe("on Staff, a manager can", () => {
  async function managingDana() {
    const { cafe, manager, dana } = await aCafeWithShift(at("16:00"));
    await aPhone(cafe.server, manager);
    await openTab("Staff");
    await press(/Dana/);
    await press("Manage");
    return () => ok(manager.get(`/members/${dana.memberId}`));
  }

  test("rename someone", async () => {
    await managingDana();

    await fillIn("Employee's name", "Dana Levi");
    await press("Save");

    expect(await control("Dana Levi", "heading")).toBeOnTheScreen();
  });

  test.each([
    [["Make a manager"], { role: "manager" }],
    [["Make a manager", "Make an employee"], { role: "employee" }],
    [["Remove from staff"], { status: "removed" }],
    [["Remove from staff", "Rehire"], { status: "active" }],
    [["New invite code"], { invite: { code: expect.any(String) } }],
  ])("press %j", async (buttons, result) => {
    const readDana = await managingDana();

    for (const button of buttons) await press(button);

    await eventually(async () => expect(await readDana()).toMatchObject(result));
  });
});

test("a manager who is demoted loses the manager's screens at once", async () => {
  const { cafe, manager, dana } = await aCafeWithShift(at("16:00"));
  await ok(manager.change(dana, { role: "manager" }));
  await aPhone(cafe.server, dana);
  await see("No one is on shift.");

  await ok(manager.change(dana, { role: "employee" }));

  expect(await see("Off shift")).toBeOnTheScreen();
});

async function aRemovedMembersPhone() {
  const { cafe, manager, dana } = await aCafeWithEdit();
  await ok(manager.remove(dana));
  await aPhone(cafe.server, dana);
}

test("a removed member can still answer an edit", async () => {
  await aRemovedMembersPhone();

  expect(await control("A change awaits your answer")).toBeOnTheScreen();
});

test("a removed member is told so in place of the clock button", async () => {
  await aRemovedMembersPhone();

  expect(await see("You're no longer on this workplace's staff.")).toBeOnTheScreen();
  await seeNo("Hold phone to tag");
});

test("an employee exports their own month", async () => {
  const { cafe, dana } = await aCafeWithShift(at("16:00"));
  const { world } = await aPhone(cafe.server, dana);
  await openTab("My shifts");

  await press("Export to Excel");

  await eventually(() => expect(world.sharedFiles).toHaveLength(1));
  const { rowsOf } = await readWorkbook(world.sharedFiles[0].bytes);
  expect(rowsOf("2026-10")).toMatchObject([{ Employee: "Dana", Hours: 8 }]);
});

describe("with two workplaces", () => {
  async function danaWhoAlsoRunsABar() {
    const { cafe, dana } = await aCafeWithShift(at("16:00"));
    const bar = await aCafe({ server: cafe.server, user: dana, name: "Bar Yona" });
    return { bar, phone: await aPhone(cafe.server, dana) };
  }

  test("Settings switches between them, and between their roles", async () => {
    await danaWhoAlsoRunsABar();

    await press("Settings");
    await press(/Bar Yona/);

    expect(await see("On shift now")).toBeOnTheScreen();
  });

  test("the other one's tag switches to it", async () => {
    const { bar, phone } = await danaWhoAlsoRunsABar();

    await phone.scan(bar.tag);
    await press("Decline");

    expect(await see("Bar Yona")).toBeOnTheScreen();
  });
});

describe("deleting the account", () => {
  async function openDeletion() {
    await press("Settings");
    await press(/Delete account/);
  }

  async function confirmDeletion(word = "delete ") {
    await fillIn("To confirm, type DELETE", word);
    await press("Delete my account");
  }

  test("needs the typed word", async () => {
    const cafe = await aCafe();
    await aPhone(cafe.server, await anEmployee(cafe));
    await openDeletion();

    await confirmDeletion("yes");

    expect(await see("Type the word exactly as shown.")).toBeOnTheScreen();
  });

  test("leads the last manager through handing over", async () => {
    const { cafe, manager } = await aCafeWithShift(at("16:00"));
    await aPhone(cafe.server, manager);
    await openDeletion();

    await press("Dana");
    await seeNo(/only manager/);
    await confirmDeletion();

    await labelled("E-mail address");
    expect((await manager.get("/account")).status).toBe(401);
  });

  test("offers a lone manager the reports first", async () => {
    const cafe = await aCafe();
    await aPhone(cafe.server, cafe.manager);
    await openDeletion();

    await press("Export the reports first");

    expect(await see("Monthly report")).toBeOnTheScreen();
  });

  test("waits until every stored scan has been sent", async () => {
    const cafe = await aCafe();
    const dana = await anEmployee(cafe);
    const phone = await aPhone(cafe.server, dana);
    phone.world.intercept = ({ path }, send) =>
      path === "/scans" ? Promise.reject(new Error("lost")) : send();
    await phone.scan(cafe.tag);
    await see("Saved, will sync");

    await openDeletion();

    expect(await labelled("Delete my account")).toBeDisabled();
  });
});
