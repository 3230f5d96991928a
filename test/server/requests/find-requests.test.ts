import { aCafeWithShift, aUser } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { ok } from "../../support/server.ts";

async function ownRequestsAYearLater(cafe, { email, memberId }) {
  cafe.clock.set(at("12:00", "2027-10-05"));
  const signedInAgain = await aUser(cafe.server, email);
  return ok(signedInAgain.get(`/members/${memberId}/requests`));
}

test("a request settled a year ago is left to its shift's log", async () => {
  const { cafe, manager, dana, shift } = await aCafeWithShift(at("16:00"));
  await ok(manager.reject(await ok(dana.request(shift, { endAt: at("17:00") }))));

  expect(await ownRequestsAYearLater(cafe, dana)).toEqual([]);
});

test("a rejected missing shift stays listed, since no log shows it", async () => {
  const { cafe, manager, dana } = await aCafeWithShift(at("16:00"));
  await ok(manager.reject(await ok(dana.requestShift(at("18:00"), at("20:00")))));

  expect(await ownRequestsAYearLater(cafe, dana)).toMatchObject([{ state: "rejected" }]);
});
