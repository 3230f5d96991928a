import type { CorrectionRequest } from "@staff-clock/core/api/requests";
import type { TFunction } from "i18next";

export function isFromHeldScan({ startScan, endScan }: CorrectionRequest): boolean {
  return startScan !== null || endScan !== null;
}

export function kindLabel(t: TFunction, request: CorrectionRequest): string {
  return t(`requests.kind.${isFromHeldScan(request) ? "held_scan" : request.kind}`);
}
