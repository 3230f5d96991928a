import { aCafe, aCafeWithShift, anEmployee } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { aPushPhone } from "../../support/push.ts";
import { ok } from "../../support/server.ts";

const change = (cafe, body) => cafe.manager.patch(`${cafe.path}/pay-rules`, body);

test("a change applies from its month, and earlier months keep their figures", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  await dana.work(at("08:00"), at("17:00"));
  await dana.work(at("08:00", "2026-11-02"), at("17:00", "2026-11-02"));

  await ok(change(cafe, { fromMonth: "2026-11", daysPerWeek: 5 }));

  expect((await cafe.report("2026-10")).minutesByRate.regular).toBe(480);
  expect((await cafe.report("2026-11")).minutesByRate.regular).toBe(516);
});

test("a change from an earlier month overrides only what it names in later ones", async () => {
  const cafe = await aCafe();
  await ok(change(cafe, { fromMonth: "2026-11", daysPerWeek: 5, shortDay: 2 }));

  await ok(change(cafe, { fromMonth: "2026-09", shortDay: 0 }));

  expect(await ok(cafe.manager.get(`${cafe.path}/pay-rules/2026-12`))).toMatchObject({
    daysPerWeek: 5,
    shortDay: 0,
  });
});

test("a member's rest day is theirs alone", async () => {
  const cafe = await aCafe();
  const staff = [await anEmployee(cafe), await anEmployee(cafe, "Omer")];
  for (const each of staff) await each.work(at("08:00", "2026-10-09"), at("12:00", "2026-10-09"));

  await ok(
    cafe.manager.patch(`/members/${staff[1].memberId}/pay-rules`, {
      fromMonth: "2026-10",
      restDay: 5,
    }),
  );

  expect((await cafe.report()).members).toMatchObject([
    { minutesByRate: { regular: 240 } },
    { minutesByRate: { rest150: 240 } },
  ]);
});

test.each([
  ["fromMonth", "2026-13"],
  ["daysPerWeek", 7],
  ["shortDay", "Thursday"],
  ["restStartsAt", "25:00"],
  ["dayPerWeek", 5],
])("%s: %j is refused by name", async (field, value) => {
  const reply = await change(await aCafe(), { fromMonth: "2026-10", [field]: value });

  expect(reply).toMatchObject({ status: 400, body: { field } });
});

test("a change made before a month began is not flagged in it", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);

  await ok(change(cafe, { fromMonth: "2026-10", daysPerWeek: 5 }));

  expect((await dana.month("2026-11")).payRuleChanges).toEqual([]);
});

test("a colleague's month does not show a change of someone's rest day", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  const omer = await anEmployee(cafe, "Omer");

  await ok(
    cafe.manager.patch(`/members/${dana.memberId}/pay-rules`, { fromMonth: "2026-10", restDay: 5 }),
  );

  expect((await omer.month()).payRuleChanges).toEqual([]);
});

test.each([
  ["2026-10", ["Pay rules changed"]],
  ["2026-11", []],
])("after October's work, a change from %s pushes %j", async (fromMonth, titles) => {
  const { cafe, dana } = await aCafeWithShift(at("16:00"));
  const phone = await aPushPhone(cafe.server, dana);

  await ok(change(cafe, { fromMonth, daysPerWeek: 5 }));

  expect((await phone.received()).map(({ title }) => title)).toEqual(titles);
});
