import { readFile } from "node:fs/promises";
import { aBrowserWindow } from "../support/chromium.ts";
import { aPreview, aTab } from "../support/preview.ts";
import { readWorkbook } from "../support/workbook.ts";

const METRO_COLD_START_MS = 240_000;
const TWO_HOURS_MS = 7_200_000;

test(
  "a café gets from sign-in to the Excel file, with two tabs as two phones",
  async () => {
    const url = await aPreview();
    const window = await aBrowserWindow();
    const [manager, employee] = [await aTab(window, url), await aTab(window, url)];

    await signIn(manager, "owner@example.com");
    await createWorkplace(manager);
    const inviteCode = await invite(manager, "Lior");
    await signIn(employee, "lior@example.com");
    await join(employee, inviteCode);

    await manager.openTab("On shift");
    await manager.read("No one is on shift.");
    await scanInTwoHoursAgo(employee);
    await manager.read("1 person is working");
    await scan(employee);
    await employee.read("Clocked out at");
    await employee.openTab("My shifts");
    await showMonthOfShift(employee);
    await employee.read(/^2\.0\d h$/);

    const { sheets, rowsOf } = await exportReport(manager);
    expect(rowsOf(sheets[0].name)).toMatchObject([
      { Employee: "Lior", Hours: expect.closeTo(2, 1) },
    ]);
  },
  METRO_COLD_START_MS,
);

async function signIn(tab, email) {
  await tab.fillIn("E-mail address", email);
  await tab.press("Send code");
  const mail = await tab.page
    .getByLabel("Last e-mailed code")
    .filter({ hasText: email })
    .innerText();
  await tab.fillIn("Code", mail.match(/\d{6}/)[0]);
  await tab.press("Sign in");
}

async function createWorkplace(tab) {
  await tab.press(/Create a workplace/);
  await tab.fillIn("Workplace name", "Bar Yona");
  await tab.fillIn("Your name", "Yona");
  await tab.press("Use my current location");
  await tab.press("Create workplace");
  await tab.press("Add tag");
  await tab.press("Spare tag A");
  await tab.press("Save tag");
  await tab.page.getByRole("switch", { name: "Entrance is active" }).waitFor();
  await tab.press("Back");
}

async function invite(tab, name) {
  await tab.openTab("Staff");
  await tab.press("Invite employee");
  await tab.fillIn("Employee's name", name);
  await tab.press("Create invite code");
  const code = await tab.read(/^[0-9A-Z]{6}$/);
  await tab.press("Done");
  return code;
}

async function join(tab, code) {
  await tab.press(/Join a workplace/);
  await tab.fillIn("Invite code", code);
  await tab.press("Join");
}

async function scan(tab) {
  await tab.press("Hold phone to tag");
  await tab.press("Spare tag A");
}

/** Ages the scan on its way, as if it had waited in the outbox, so that the test need not wait. */
async function scanInTwoHoursAgo(tab) {
  const deviceTime = new Date(Date.now() - TWO_HOURS_MS);
  const age = (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), deviceTime } });
  await tab.page.route("**/scans", age, { times: 1 });
  await scan(tab);
  await tab.press("Allow");
  await tab.read("On shift since");
}

async function showMonthOfShift(tab) {
  const monthAt = (ms) =>
    new Date(ms).toLocaleString("en", { month: "long", timeZone: "Asia/Jerusalem" });
  if (monthAt(Date.now() - TWO_HOURS_MS) !== monthAt(Date.now())) await tab.press("Previous month");
}

async function exportReport(tab) {
  await tab.openTab("Report");
  await showMonthOfShift(tab);
  const [download] = await Promise.all([
    tab.page.waitForEvent("download"),
    tab.press("Export to Excel"),
  ]);
  return readWorkbook(await readFile(await download.path()));
}
