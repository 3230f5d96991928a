import { aCafe, anEmployee } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { aHeadlessPhone } from "../../support/headless-phone.ts";

export async function danasPhone(options) {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  const phone = await aHeadlessPhone(cafe, dana, options);
  const stored = async () =>
    (await phone.device.outboxStore.readAll()).map((text) => JSON.parse(text));
  const minutesPaid = async () =>
    (await cafe.export()).members[0].shifts.map(({ minutes }) => minutes);
  return { cafe, dana, phone, world: phone.world, stored, minutesPaid };
}

/** In at 08:00, out at 12:00, in at 17:00 and out at 22:00, offline from the given scan on. */
export async function aSplitShift({ offlineFrom }) {
  const made = await danasPhone();
  for (const [time, intent] of [
    ["08:00", "in"],
    ["12:00", "out"],
    ["17:00", "in"],
    ["22:00", "out"],
  ]) {
    if (time === offlineFrom) made.world.setOnline(false);
    await made.phone.scanAt(at(time), intent);
  }
  return made;
}

export async function anOfflineScanIn(options) {
  const made = await danasPhone(options);
  made.world.setOnline(false);
  await made.phone.scanAt(at("09:00"), "in");
  return made;
}
