import { underLock } from "@staff-clock/server/members/under-lock";
import { editShift } from "@staff-clock/server/shifts/manager-edits";
import { aCafeWithShift } from "../../support/cafe.ts";
import { at, iso } from "../../support/clock.ts";
import { eventually } from "../../support/eventually.ts";

function untilSomeoneWaitsForALock(db) {
  return eventually(() =>
    db
      .selectFrom("pgStatActivity")
      .select("pid")
      .where("waitEventType", "=", "Lock")
      .where("datname", "=", db.fn("current_database"))
      .executeTakeFirstOrThrow(),
  );
}

/** Dana's scan reads her shift as open, and the manager's close commits before it can write. */
async function scanOutWhileManagerCloses({ cafe, manager, dana, shift }, endAt) {
  let scan;
  await underLock(cafe.server, dana.memberId, async (locked) => {
    await editShift(locked, manager.memberId, shift.id, { endAt, reason: "Left early" });
    scan = dana.scan("out");
    await untilSomeoneWaitsForALock(cafe.db);
  });
  return scan;
}

test("a scan that races a manager's close does not overwrite it", async () => {
  const scene = await aCafeWithShift();

  await scanOutWhileManagerCloses(scene, at("15:00"));

  expect(await scene.cafe.shift(scene.shift)).toMatchObject({ endAt: iso("15:00") });
});

test("a scan that loses the race to a manager's close is held for approval", async () => {
  const { body } = await scanOutWhileManagerCloses(await aCafeWithShift(), at("15:00"));

  expect(body).toMatchObject({ outcome: "held", heldReason: "not_on_shift" });
});
