import type { Change } from "@staff-clock/core/api/changes";
import type { LocationConsent, Member } from "@staff-clock/core/api/members";
import type { MemberPayRules } from "@staff-clock/core/api/pay-rules";
import type { Difference } from "@staff-clock/core/api/reports";
import type { CorrectionRequest } from "@staff-clock/core/api/requests";
import type { Intent, ScanReply } from "@staff-clock/core/api/scans";
import type { Shift, ShiftStatus, TimeSource } from "@staff-clock/core/api/shifts";
import type { Language } from "@staff-clock/core/language";
import type { RefusalCode } from "@staff-clock/core/refusals";
import type { Generated, JSONColumnType } from "kysely";
import type { ExportedTotals } from "../reports/differences.ts";

/** The tables of migrations/, with snake_case names written in camelCase. */
export interface Tables {
  users: {
    id: Generated<string>;
    email: string;
    createdAt: Date;
  };
  signInCodes: {
    id: Generated<number>;
    addressHash: string;
    codeHash: string;
    wrongTries: Generated<number>;
    createdAt: Date;
    usedAt: Date | null;
  };
  signIns: {
    id: Generated<string>;
    userId: string;
    createdAt: Date;
    lastUsedAt: Date;
  };
  phones: {
    pushToken: string;
    signInId: string;
    language: Language;
  };
  pushTickets: {
    id: string;
    pushToken: string;
  };
  workplaces: {
    id: Generated<string>;
    name: string;
    lat: number;
    lng: number;
    radiusM: Generated<number>;
    timezone: Generated<string>;
    createdAt: Date;
  };
  members: {
    id: Generated<string>;
    workplaceId: string;
    userId: string | null;
    turn: Generated<number>;
    formerUserIds: Generated<string[]>;
    displayName: string;
    namesakeNumber: Generated<number>;
    distinctName: Generated<string>;
    payrollNumber: Generated<string>;
    role: Member["role"];
    status: Member["status"];
    locationConsent: Generated<LocationConsent>;
    createdAt: Date;
  };
  invites: {
    code: string;
    workplaceId: string;
    memberId: string;
    expiresAt: Date;
    usedAt: Date | null;
  };
  wrongInviteTries: {
    id: Generated<number>;
    userId: string;
    triedAt: Date;
  };
  tags: {
    id: Generated<string>;
    workplaceId: string;
    uid: string;
    label: string;
    active: Generated<boolean>;
    retired: Generated<boolean>;
    createdAt: Date;
  };
  shifts: {
    id: Generated<string>;
    memberId: string;
    workplaceId: string;
    startAt: Date;
    endAt: Date | null;
    claimedEndAt: Date | null;
    startSource: TimeSource;
    endSource: TimeSource | null;
    startSyncedLate: Generated<boolean>;
    endSyncedLate: Generated<boolean>;
    status: ShiftStatus;
    leftAreaAt: Date | null;
    remindedAt: Date | null;
    createdAt: Date;
  };
  namedShifts: Shift;
  clockEvents: {
    id: Generated<string>;
    shiftId: string;
    kind: Intent;
    tagId: string;
    deviceTime: Date;
    serverTime: Date;
    scannedAt: Date;
  };
  correctionRequests: {
    id: Generated<string>;
    kind: CorrectionRequest["kind"];
    workplaceId: string;
    byMember: string;
    shiftId: string | null;
    proposedStart: Date | null;
    proposedEnd: Date | null;
    startScanId: string | null;
    endScanId: string | null;
    reason: string | null;
    createdAt: Date;
    state: Generated<CorrectionRequest["state"]>;
    decidedBy: string | null;
    decisionReason: string | null;
    decidedAt: Date | null;
  };
  requestDetails: CorrectionRequest & { position: string };
  auditEntries: {
    id: Generated<string>;
    position: Generated<string>;
    changeId: string;
    action: Change["action"];
    shiftId: string;
    workplaceId: string;
    memberId: string;
    actorMember: string;
    field: "start_at" | "end_at" | "status" | null;
    oldValue: string | null;
    newValue: string | null;
    reason: string | null;
    createdAt: Date;
    employeeResponse: Generated<Change["employeeResponse"]>;
    employeeComment: string | null;
    respondedAt: Date | null;
    awaitsAnswer: Generated<boolean>;
  };
  openDisputes: {
    changeId: string;
    shiftId: string;
    workplaceId: string;
  };
  payRuleChanges: {
    id: Generated<number>;
    workplaceId: string;
    memberId: string | null;
    fromMonth: string;
    settings: JSONColumnType<Partial<MemberPayRules>>;
    authorName: string;
    createdAt: Date;
  };
  reportExports: {
    workplaceId: string;
    month: string;
    number: number;
    authorName: string;
    createdAt: Date;
    totals: JSONColumnType<ExportedTotals[]>;
    differences: JSONColumnType<Difference[]>;
  };
  scans: {
    id: string;
    userId: string;
    memberId: string | null;
    tagId: string | null;
    shiftId: string | null;
    intent: Intent;
    deviceTime: Date;
    serverTime: Date;
    scannedAt: Date;
    late: boolean;
    outcome: ScanReply["outcome"] | "refused";
    heldReason: ScanReply["heldReason"];
    refusalCode: RefusalCode | null;
  };
}
