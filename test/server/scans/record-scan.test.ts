import { aCafe, anEmployee, aScan, aUid } from "../../support/cafe.ts";
import { at, iso } from "../../support/clock.ts";
import { ok } from "../../support/server.ts";

test("a scan with no shift open starts one at the whole minute", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  cafe.clock.set(at("08:00:40"));

  const { body } = await dana.scan("in");

  expect(body).toMatchObject({
    outcome: "clocked_in",
    shift: { status: "open", startAt: iso("08:00"), startSource: "tag", endAt: null },
  });
});

test("a scan with a shift open closes it", async () => {
  const dana = await anEmployee(await aCafe());

  await dana.work(at("08:00"), at("16:30:59"));

  const { shifts } = await dana.month();
  expect(shifts).toMatchObject([{ status: "closed", endAt: iso("16:30"), endSource: "tag" }]);
});

test("the clock event keeps the exact instant and the tag", async () => {
  const dana = await anEmployee(await aCafe());
  const shift = await dana.clockIn(at("08:00:40"));

  const { body } = await dana.get(`/shifts/${shift.id}`);

  expect(body.events).toMatchObject([
    { kind: "in", scannedAt: iso("08:00:40"), tagLabel: "Front door", late: false },
  ]);
});

test("a second scan within a minute is ignored", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  await dana.clockIn(at("08:00:30"));
  cafe.clock.set(at("08:01:29"));

  const { body } = await dana.scan("out");

  expect(body).toMatchObject({ outcome: "ignored", shift: { status: "open" } });
});

test("eight scans at the same moment make one shift with one event", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);

  await Promise.all(Array.from({ length: 8 }, () => ok(dana.scan("in"))));

  const { shifts } = await dana.month();
  expect(shifts).toMatchObject([{ status: "open" }]);
  expect((await ok(dana.get(`/shifts/${shifts[0].id}`))).events).toHaveLength(1);
});

test("a scan whose reply was lost, sent again two minutes later, changes nothing", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  const scan = aScan(cafe, "in");
  const first = await dana.post("/scans", scan);
  cafe.clock.set(at("08:02"));

  const second = await dana.post("/scans", { ...scan, sentAt: at("08:02") });

  expect(second).toEqual(first);
  expect((await ok(dana.get(`/shifts/${first.body.shift.id}`))).events).toHaveLength(1);
});

test("racing copies of one scan all get its one outcome", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  const scan = aScan(cafe, "in");

  const replies = await Promise.all(Array.from({ length: 8 }, () => dana.post("/scans", scan)));

  expect(replies.map(({ body }) => body.outcome)).toEqual(Array(8).fill("clocked_in"));
});

test("a refused scan stays refused after its tag is registered", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  const scan = aScan(cafe, "in", { tagUid: aUid() });
  await dana.post("/scans", scan);
  await ok(cafe.manager.post(`${cafe.path}/tags`, { uid: scan.tagUid, label: "Kitchen" }));

  const { body } = await dana.post("/scans", scan);

  expect(body.code).toBe("tag_unknown");
});

test("a colleague's scan id does not reveal their shift", async () => {
  const cafe = await aCafe();
  const [dana, omer] = [await anEmployee(cafe), await anEmployee(cafe, "Omer")];
  const scan = aScan(cafe, "in");
  await ok(dana.post("/scans", scan));

  const { body } = await omer.post("/scans", scan);

  expect(body).toMatchObject({ code: "invalid_input", field: "id" });
});

test("another workplace's tag is refused", async () => {
  const cafe = await aCafe();
  const otherCafe = await aCafe({ server: cafe.server });
  const dana = await anEmployee(cafe);

  const reply = await dana.scan("in", { tagUid: otherCafe.tag.uid });

  expect(reply).toEqual({
    status: 422,
    body: { code: "tag_unknown", message: "This tag isn't registered to your workplace." },
  });
});

test("a switched-off tag is refused", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  await ok(cafe.manager.patch(`/tags/${cafe.tag.id}`, { active: false }));

  expect((await dana.scan("in")).body.code).toBe("tag_switched_off");
});

test("the tag picks the workplace of someone who works in two", async () => {
  const cafe = await aCafe();
  const bar = await aCafe({ server: cafe.server });
  const dana = await anEmployee(cafe);
  await anEmployee(bar, "Dana", dana);

  const { body } = await dana.scan("in", { tagUid: bar.tag.uid });

  expect(body.shift.workplaceId).toBe(bar.id);
});

test("a live scan gets the server's time, whatever the phone's clock says", async () => {
  const dana = await anEmployee(await aCafe());

  const { body } = await dana.scan("in", { deviceTime: at("05:00"), sentAt: at("05:00") });

  expect(body.shift.startAt).toBe(iso("08:00"));
});

test("a stored scan from a phone an hour slow starts at its true time, marked late", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  cafe.clock.set(at("09:05"));

  const { body } = await dana.scan("in", { deviceTime: at("08:00"), sentAt: at("08:05") });

  expect(body.shift).toMatchObject({ startAt: iso("09:00"), startSyncedLate: true });
});

test("a scan is never later than now", async () => {
  const dana = await anEmployee(await aCafe());

  const { body } = await dana.scan("in", { deviceTime: at("11:00"), sentAt: at("08:00") });

  expect(body.shift.startAt).toBe(iso("08:00"));
});

test("starting a new shift gives yesterday's forgotten one no end", async () => {
  const dana = await anEmployee(await aCafe());
  await dana.clockIn(at("16:00"));

  await dana.clockIn(at("08:00", "2026-10-06"));

  const { shifts } = await dana.month();
  expect(shifts).toMatchObject([{ status: "open" }, { status: "pending_exit", endAt: null }]);
});
