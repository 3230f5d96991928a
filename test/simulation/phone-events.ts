import { isDoubtful, openShiftAmong } from "@staff-clock/core/scan-table";
import { addMs, DAY_MS } from "@staff-clock/core/time";
import { onAreaExit } from "@staff-clock/mobile/background.ts";
import { scanTag } from "@staff-clock/mobile/outbox/scan-tag.ts";
import { LAPSES_AFTER_MS, startSignIn } from "@staff-clock/server/auth/sign-ins";

const BUS_CARD = "04B05CA4D00001";

export async function scan({ cafe, phone, person, choice, count }, tagUid = cafe.tag.uid) {
  await signIn({ cafe, phone, person });
  if (phone.app.isKilled) return;
  const shown = { workplaceId: cafe.id, intent: buttonPressed(phone.services, choice) };
  await phone.run(async (services) => {
    const { outcome } = await scanTag(services, tagUid, shown);
    count(`phone: showed ${outcome}`);
  });
}

/** The Clock screen offers both buttons if the state is unknown or the shift is doubtful. */
function buttonPressed({ outbox, lastKnown }, choice) {
  const either = choice % 2 === 0 ? "in" : "out";
  const [state] = outbox.predictStates();
  if (!state) return either;
  const openShift = openShiftAmong(state.recentShifts);
  if (!openShift) return "in";
  return isDoubtful(openShift, lastKnown.now()) ? either : "out";
}

export function scanBusCard(step) {
  return scan(step, BUS_CARD);
}

export async function scanTwice(step) {
  await scan(step);
  await scan(step);
}

export async function scanOnTwoPhones(step) {
  await scan({ ...step, phone: step.person.phone });
  await scan({ ...step, phone: step.sparePhone });
}

export async function repeatOldScan({ phone: { network } }) {
  if (network.lastScan) await network.deliver(network.lastScan);
}

export async function leaveWithoutScanning({ phone }) {
  const shiftId = phone.watchedShiftId;
  if (shiftId) await phone.run((services) => onAreaExit(services, shiftId));
}

export function loseNetwork({ phone, choice }) {
  phone.network.usualFate = choice % 4 === 0 ? "wifiPortal" : "offline";
}

export function regainNetwork({ phone }) {
  phone.network.usualFate = "delivered";
  return phone.run(({ sync }) => sync());
}

export function restartApp({ phone }) {
  return phone.restart();
}

export function setPhoneClock({ phone, clockOffMs }) {
  phone.clockOffMs = clockOffMs;
}

export async function signIn({ cafe, phone, person }) {
  phone.holder = person;
  if (phone.services.session.current()?.userId === person.userId) return;
  const fresh = await startSignIn(cafe.server, person.email);
  await phone.run(async (services) => {
    await services.signOut();
    await services.session.start(fresh);
    await services.sync();
  });
}

export function signOut({ phone }) {
  return phone.run((services) => services.signOut());
}

export async function expireSignIn({ cafe, phone }) {
  const token = phone.services.session.current()?.token;
  if (!token) return;
  const { signInId } = await cafe.server.signer.readToken(token);
  const lastUsedAt = addMs(cafe.clock.now(), -LAPSES_AFTER_MS - DAY_MS);
  await cafe.db.updateTable("signIns").set({ lastUsedAt }).where("id", "=", signInId).execute();
}
