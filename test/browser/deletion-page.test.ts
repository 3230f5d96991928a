import { aCafeWithShift } from "../support/cafe.ts";
import { aBrowserWindow } from "../support/chromium.ts";

/** Gives what the page says in the end. */
async function deleteOnTheWeb(server, { email }, word = "delete") {
  const page = await (await aBrowserWindow()).newPage();
  await page.goto(`${server.url}/delete-account`);
  await page.getByRole("link", { name: "English" }).click();
  await page.getByLabel("E-mail address").fill(` ${email.toUpperCase()}`);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("To confirm, type DELETE").fill(word);
  await page.getByLabel("Code").fill(server.lastCodeFor(email));
  await page.getByRole("button", { name: "Delete my account" }).click();
  return page.getByRole("status").or(page.getByRole("alert")).innerText();
}

test("an employee deletes their account on the web", async () => {
  const { cafe, dana } = await aCafeWithShift();

  expect(await deleteOnTheWeb(cafe.server, dana)).toContain("no longer an account");
  expect((await dana.get("/account")).status).toBe(401);
});

test("without the typed word, nothing is deleted", async () => {
  const { cafe, dana } = await aCafeWithShift();

  expect(await deleteOnTheWeb(cafe.server, dana, "yes")).toContain("Type the word");
  expect((await dana.get("/account")).status).toBe(200);
});

test("the last manager is told to hand over first", async () => {
  const { cafe, manager } = await aCafeWithShift();

  expect(await deleteOnTheWeb(cafe.server, manager)).toContain("make someone else a manager");
});
