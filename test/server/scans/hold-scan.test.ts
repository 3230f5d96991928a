import { aCafe, aCafeWithShift, anEmployee, aScan } from "../../support/cafe.ts";
import { at, iso } from "../../support/clock.ts";
import { ok } from "../../support/server.ts";

const TWO_DAYS_ON = at("12:00", "2026-10-07");

async function twoDaysOn(made) {
  const cafe = made?.cafe ?? (await aCafe());
  const dana = made?.dana ?? (await anEmployee(cafe));
  cafe.clock.set(TWO_DAYS_ON);
  const sendOld = (intent, time) => ok(dana.scan(intent, { deviceTime: at(time) }));
  const pending = async () => (await cafe.approvals()).requests;
  return { cafe, dana, sendOld, pending };
}

test("a held scan is a request that says why it was held", async () => {
  const { sendOld, pending } = await twoDaysOn();

  await sendOld("in", "08:00:40");

  expect(await pending()).toMatchObject([
    {
      kind: "missing_shift",
      proposedStart: iso("08:00"),
      proposedEnd: null,
      startScan: { heldReason: "too_old" },
    },
  ]);
});

test("a held scan that is sent again is still one request", async () => {
  const { cafe, dana, pending } = await twoDaysOn();
  const scan = aScan(cafe, "in", { deviceTime: at("08:00") });
  const first = await dana.post("/scans", scan);

  expect(await dana.post("/scans", scan)).toEqual(first);
  expect(await pending()).toHaveLength(1);
});

test("a double tap that is held is one request", async () => {
  const { sendOld, pending } = await twoDaysOn();

  await sendOld("in", "08:00:00");
  await sendOld("in", "08:00:05");

  expect(await pending()).toHaveLength(1);
});

test("an approved pair of held scans is marked as such, and as late", async () => {
  const { cafe, sendOld, pending } = await twoDaysOn();
  await sendOld("in", "08:00");
  await sendOld("out", "12:00");

  await ok(cafe.manager.approve((await pending())[0]));

  expect((await cafe.export()).members[0].shifts).toMatchObject([
    { minutes: 240, notes: ["start_synced_late", "end_synced_late", "held_scan"] },
  ]);
});

test("half a shift cannot be approved until a manager supplies the other time", async () => {
  const { cafe, sendOld, pending } = await twoDaysOn();
  await sendOld("out", "12:00");

  const { body } = await cafe.manager.approve((await pending())[0]);

  expect(body).toMatchObject({ code: "time_required", field: "startAt" });
});

test("an employee's request for the rest of a held scan's shift replaces it", async () => {
  const { dana, sendOld, pending } = await twoDaysOn();
  await sendOld("out", "12:00");

  await ok(dana.requestShift(at("08:00"), at("12:00")));

  expect(await pending()).toMatchObject([{ startScan: null, endScan: { heldReason: "too_old" } }]);
});

test("a held exit does not stretch a shift that a scan already ended", async () => {
  const { sendOld, pending } = await twoDaysOn(await aCafeWithShift(at("12:00")));

  await sendOld("out", "22:00");

  expect(await pending()).toMatchObject([{ kind: "missing_shift", proposedEnd: iso("22:00") }]);
});

test("a second held exit does not replace the first", async () => {
  const { sendOld, pending } = await twoDaysOn(await aCafeWithShift());

  await sendOld("out", "12:00");
  await sendOld("out", "22:00");

  expect(await pending()).toMatchObject([
    { kind: "exit_claim", proposedEnd: iso("12:00") },
    { kind: "missing_shift" },
  ]);
});

test("a late scan of a tag that was switched off meanwhile is held", async () => {
  const { cafe, manager, dana } = await aCafeWithShift();
  await ok(manager.patch(`/tags/${cafe.tag.id}`, { active: false }));

  const { body } = await dana.scan("out", { deviceTime: at("16:00") });

  expect(body).toMatchObject({ outcome: "held", heldReason: "tag_switched_off" });
});

test("a held pair stops a shift that a manager opened, so that no later scan makes it 14 hours", async () => {
  const { cafe, dana, sendOld } = await twoDaysOn();
  const shift = await ok(cafe.manager.add(dana, at("08:00")));

  await sendOld("in", "08:05");
  await sendOld("out", "12:00");

  expect((await cafe.shift(shift)).status).toBe("pending_exit");
});

test("a scan that claims to be centuries old is held like any other", async () => {
  const { dana, pending } = await twoDaysOn();

  await ok(dana.scan("in", { deviceTime: new Date("1970-01-01"), sentAt: new Date("2199-01-01") }));

  expect(await pending()).toHaveLength(1);
});
