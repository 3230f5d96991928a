import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@staff-clock/core/time";
import * as fc from "fast-check";
import { FATES } from "./network.ts";
import * as phone from "./phone-events.ts";
import * as record from "./record-events.ts";
import { STAFF_SIZE } from "./world.ts";

const between = (min, max) => fc.integer({ min, max });
const weighted = (...pairs) =>
  fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const sometimes = (arbitrary) => weighted([1, arbitrary], [5, fc.constant(null)]);
const each = (weight, ...events) => [weight * events.length, fc.constantFrom(...events)];

const anyEvent = weighted(
  each(70, phone.scan),
  each(18, phone.regainNetwork),
  each(8, phone.loseNetwork, phone.leaveWithoutScanning, record.claimExit, record.approve),
  each(8, record.switchTagOn, record.rehireMembers),
  each(4, phone.restartApp, phone.setPhoneClock, phone.repeatOldScan, phone.scanOnTwoPhones),
  each(4, record.requestCorrection, record.requestMissingShift, record.reject, record.editShift),
  each(2, phone.scanTwice, phone.scanBusCard, phone.signOut, phone.expireSignIn),
  each(2, record.withdraw, record.approveWithOtherTimes, record.remindOfForgottenExits),
  each(2, record.addShift, record.addOpenShift, record.closeShift, record.reopenShift),
  each(2, record.voidShift, record.acceptEdit, record.disputeEdit, record.replyToDispute),
  each(1, record.switchTagOff, record.removeMember, record.deleteAccount),
);

/** Every step draws every value, and its event reads those that it needs. */
export const anyStep = fc.record({
  event: anyEvent,
  afterMs: weighted(
    [30, between(SECOND_MS, 2 * MINUTE_MS)],
    [68, between(2 * MINUTE_MS, 2 * HOUR_MS)],
    [2, between(8 * HOUR_MS, 30 * HOUR_MS)],
  ),
  who: fc.nat(STAFF_SIZE - 1),
  onSparePhone: sometimes(fc.constant(true)),
  fate: sometimes(fc.constantFrom(...Object.keys(FATES))),
  killedAfterWrites: sometimes(weighted([3, fc.nat(3)], [1, fc.nat(12)])),
  choice: fc.nat(11),
  lengthMs: weighted([4, between(0, 6 * HOUR_MS)], [1, between(-HOUR_MS, 30 * HOUR_MS)]),
  nudgeMs: between(-3 * HOUR_MS, HOUR_MS),
  agoMs: between(0, 2 * DAY_MS),
  clockOffMs: fc.constantFrom(0, 7 * MINUTE_MS, HOUR_MS, -HOUR_MS, 2 * DAY_MS, -400 * DAY_MS),
});
