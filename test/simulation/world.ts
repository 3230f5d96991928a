import { aCafe, anEmployee } from "../support/cafe.ts";
import { aFailingPhone } from "./phone.ts";

export const STAFF_SIZE = 3;

/** A café whose staff each have a phone, and share a spare one. */
export async function aWorld(server, count) {
  const cafe = await aCafe({ server });
  // `storedScans` is the truth about every scan that reached a disk; `replies` are this step's.
  const world = { cafe, count, storedScans: new Map(), replies: [] };

  const people = [];
  while (people.length < STAFF_SIZE) people.push(await hire(cafe, await aFailingPhone(world)));
  const sparePhone = await aFailingPhone(world);
  const phones = [...people.map(({ phone }) => phone), sparePhone];
  return { ...world, people, phones, sparePhone, records: await readRecords(world) };
}

/** All are namesakes, so that nothing can tell them apart by name. */
export async function hire(cafe, phone) {
  const employee = await anEmployee(cafe, "Dana");
  await employee.setConsent("granted");
  return { ...employee, phone };
}

/** Straight from the tables, so that no code under test comes between. */
export async function readRecords({ cafe, storedScans }) {
  const rowsOf = (table) => cafe.db.selectFrom(table).where("workplaceId", "=", cafe.id);
  const [shifts, requests, auditEntries, scans] = await Promise.all([
    rowsOf("shifts")
      .select(["id", "memberId", "status", "startAt", "endAt", "claimedEndAt"])
      .orderBy("startAt")
      .orderBy("createdAt")
      .execute(),
    rowsOf("correctionRequests")
      .select(["id", "byMember as memberId", "shiftId", "proposedStart", "proposedEnd"])
      .select(["startScanId", "endScanId"])
      .where("state", "=", "pending")
      .orderBy("position")
      .execute(),
    cafe.db
      .selectFrom("auditEntries")
      .select(["changeId", "memberId", "shiftId", "field", "newValue", "awaitsAnswer"])
      .where("shiftId", "in", rowsOf("shifts").select("id"))
      .orderBy("position")
      .execute(),
    cafe.db
      .selectFrom("scans")
      .select(["id", "userId", "memberId", "shiftId", "scannedAt"])
      .select(["outcome", "heldReason", "refusalCode"])
      .where((scan) => scan("id", "=", scan.fn.any(scan.val([...storedScans.keys()]))))
      .execute(),
  ]);
  return { shifts, requests, auditEntries, scans };
}
