import { HEARTBEAT_MS } from "@staff-clock/core/api/stream";
import { aCafe, anEmployee } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { eventually } from "../../support/eventually.ts";
import { aServer, ok } from "../../support/server.ts";
import { watchStream } from "../../support/stream.ts";

test("the stream opens with who is on shift", async () => {
  const cafe = await aCafe();
  await (await anEmployee(cafe)).clockIn();

  const stream = await watchStream(cafe, cafe.manager);

  expect(stream.namesOnShift()).toEqual(["Dana"]);
});

test("a scan through one server reaches a manager who is connected to another", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  const stream = await watchStream(cafe, cafe.manager, { url: (await aServer()).url });

  await dana.clockIn();

  await eventually(() => expect(stream.namesOnShift()).toEqual(["Dana"]));
});

test("a clock-out takes the shift off the stream", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  await dana.clockIn(at("08:00"));
  const stream = await watchStream(cafe, cafe.manager);

  await dana.clockOut(at("16:00"));

  await eventually(() => expect(stream.namesOnShift()).toEqual([]));
});

test.each([
  ["a tag's switch", ({ manager, tag }) => manager.patch(`/tags/${tag.id}`, { active: false })],
  ["an export", (cafe) => cafe.export()],
])("%s wakes the managers' screens", async (_, change) => {
  const cafe = await aCafe();
  const stream = await watchStream(cafe, cafe.manager);
  const heardBefore = stream.messages.length;

  await change(cafe);

  await eventually(() => expect(stream.messages.length).toBeGreaterThan(heardBefore));
});

test("a quiet stream still sends heartbeats", async () => {
  const cafe = await aCafe();
  const stream = await watchStream(cafe, cafe.manager);

  cafe.clock.advance(HEARTBEAT_MS);

  await eventually(() => expect(stream.messages).toContainEqual({ type: "heartbeat" }));
});

test("a phone that stops answering is dropped", async () => {
  const cafe = await aCafe();
  const stream = await watchStream(cafe, cafe.manager, { autoPong: false });

  cafe.clock.advance(HEARTBEAT_MS);
  cafe.clock.advance(HEARTBEAT_MS);

  await eventually(() => expect(stream.isClosed()).toBe(true));
});

test("signing out closes the stream at once", async () => {
  const cafe = await aCafe();
  const stream = await watchStream(cafe, cafe.manager);

  await ok(cafe.manager.post("/auth/sign-out"));

  await eventually(() => expect(stream.isClosed()).toBe(true));
});
