import type { ConsentAnswer } from "@staff-clock/core/api/members";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useServices } from "../../services-context.ts";

export function useAnswerConsent(memberId: string): UseMutationResult<void, Error, ConsentAnswer> {
  const { device, outbox, sync } = useServices();
  return useMutation({
    async mutationFn(consent: ConsentAnswer) {
      await outbox.add({ ...outbox.stamp(), kind: "consent", memberId, consent });
      // Not awaited: Android's last step is in its Settings, and the user may never come back.
      if (consent === "granted") void device.geofence.requestAccess().then(sync, sync);
    },
  });
}
