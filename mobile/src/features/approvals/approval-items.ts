import { approvalsApi, type Approvals } from "@staff-clock/core/api/approvals";
import type { Change } from "@staff-clock/core/api/changes";
import type { CorrectionRequest } from "@staff-clock/core/api/requests";
import type { Shift } from "@staff-clock/core/api/shifts";
import { useQuery } from "@tanstack/react-query";
import { apiQuery } from "../../api/use-api.ts";
import { useServices } from "../../services-context.ts";
import { isManager, useMembership } from "../workplace/membership.ts";

export type ApprovalItem =
  | { id: string; request: CorrectionRequest }
  | { id: string; dispute: Change }
  | { id: string; shift: Shift };

export function itemsOf({
  requests,
  disputes,
  shiftsNeedingExit,
  shiftsLeftOpen,
}: Approvals): ApprovalItem[] {
  return [
    ...disputes.map((dispute) => ({ id: dispute.id, dispute })),
    ...requests.map((request) => ({ id: request.id, request })),
    ...[...shiftsNeedingExit, ...shiftsLeftOpen].map((shift) => ({ id: shift.id, shift })),
  ];
}

/** For the badge on the tab. */
export function useApprovalCount(): number {
  const me = useMembership();
  const query = apiQuery(useServices().api, approvalsApi.get, { id: me.workplace.id });
  const { data } = useQuery({ ...query, enabled: isManager(me) });
  return data ? itemsOf(data).length : 0;
}
