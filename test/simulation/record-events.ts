// Each gives the server's reply, or nothing if there was nothing to act on. The times are drawn
// blindly, so many are refused.
import { addMs } from "@staff-clock/core/time";
import { remindOfLongShifts } from "@staff-clock/server/shifts/remind-of-long-shifts";
import { ok } from "../support/server.ts";
import { hire } from "./world.ts";

export function claimExit({ person, unfinishedShift: shift, lengthMs }) {
  return shift && person.claim(shift, addMs(shift.startAt, lengthMs));
}

export function requestCorrection(step) {
  return step.shift && step.person.request(step.shift, otherTimes(step));
}

export function requestMissingShift(step) {
  return step.person.requestShift(...recentTimes(step));
}

export function withdraw({ person, request }) {
  return request && person.post(`/requests/${request.id}/withdrawal`);
}

export function approve({ cafe, request }) {
  return request && cafe.manager.approve(request);
}

export function approveWithOtherTimes({ cafe, request, nudgeMs, lengthMs }) {
  if (!request) return undefined;
  const startAt = addMs(request.proposedStart ?? addMs(request.proposedEnd, -lengthMs), nudgeMs);
  const times = { startAt, endAt: addMs(startAt, lengthMs) };
  return cafe.manager.approve(request, { ...times, reason: "As on the rota" });
}

export function reject({ cafe, request }) {
  return request && cafe.manager.reject(request);
}

export function addShift(step) {
  return step.cafe.manager.add(step.person, ...recentTimes(step));
}

export function addOpenShift({ cafe, person, nudgeMs }) {
  return cafe.manager.add(person, addMs(cafe.clock.now(), nudgeMs));
}

export function editShift(step) {
  return step.shift && step.cafe.manager.edit(step.shift, otherTimes(step));
}

export function closeShift({ cafe, unfinishedShift: shift, lengthMs }) {
  return shift && cafe.manager.edit(shift, { endAt: addMs(shift.startAt, lengthMs) });
}

export function reopenShift({ cafe, shift }) {
  return shift && cafe.manager.edit(shift, { endAt: null });
}

export function voidShift({ cafe, shift }) {
  return shift && cafe.manager.void(shift);
}

export function acceptEdit({ person, unansweredEdit }) {
  return unansweredEdit && person.accept({ id: unansweredEdit.changeId });
}

export function disputeEdit({ person, unansweredEdit }) {
  return unansweredEdit && person.dispute({ id: unansweredEdit.changeId });
}

export async function replyToDispute({ cafe }) {
  const [dispute] = (await cafe.approvals()).disputes;
  return dispute && cafe.manager.post(`/changes/${dispute.id}/reply`, { reason: "It stands" });
}

export function switchTagOff({ cafe }) {
  return cafe.manager.patch(`/tags/${cafe.tag.id}`, { active: false });
}

export function switchTagOn({ cafe }) {
  return cafe.manager.patch(`/tags/${cafe.tag.id}`, { active: true });
}

export function removeMember({ cafe, person }) {
  person.isRemoved = true;
  return cafe.manager.remove(person);
}

export async function rehireMembers({ cafe, people }) {
  for (const person of people.filter(({ isRemoved }) => isRemoved)) {
    await ok(cafe.manager.post(`/members/${person.memberId}/rehire`));
    await person.setConsent("granted");
    person.isRemoved = false;
  }
}

/** A newcomer takes over the job and the phone. */
export async function deleteAccount({ cafe, people, person }) {
  await ok(person.delete("/account"));
  people[people.indexOf(person)] = await hire(cafe, person.phone);
}

export function remindOfForgottenExits({ cafe }) {
  return remindOfLongShifts(cafe.server);
}

function otherTimes({ shift, choice, nudgeMs, lengthMs }) {
  const startAt = addMs(shift.startAt, nudgeMs);
  const endAt = addMs(shift.startAt, lengthMs);
  return [{ startAt }, { endAt }, { startAt, endAt }][choice % 3];
}

function recentTimes({ cafe, agoMs, lengthMs }) {
  const startAt = addMs(cafe.clock.now(), -agoMs);
  return [startAt, addMs(startAt, lengthMs)];
}
