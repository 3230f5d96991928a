import { shiftsApi, type Shift } from "@staff-clock/core/api/shifts";
import { oneAtATime } from "@staff-clock/core/one-at-a-time";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { watchWorkplace } from "../../api/stream.ts";
import { apiQuery } from "../../api/use-api.ts";
import { useServices } from "../../services-context.ts";

/** Keeps a manager's screens current while the app is in front and online. */
export function LiveUpdates({ workplaceId }: { workplaceId: string }): null {
  const { device, api, session, queryClient, refresh } = useServices();
  const token = useStore(session.store)?.token;
  const [inForeground, setInForeground] = useState(true);
  const [online, setOnline] = useState(true);
  useEffect(() => device.onForegroundChange(setInForeground), [device]);
  useEffect(() => device.network.onChange(setOnline), [device]);

  useEffect(() => {
    if (!token || !inForeground || !online) return undefined;

    const { queryKey } = apiQuery(api, shiftsApi.listOpen, { id: workplaceId });
    // The list comes with every change in the workplace, so other screens may be stale too.
    // In turn, or a rush of scans would keep cancelling their reads.
    const refreshInTurn = oneAtATime(refresh);
    function onOpenShifts(shifts: Shift[]): void {
      queryClient.setQueryData(queryKey, shifts);
      void refreshInTurn();
    }
    // The server also hangs up on someone who is no longer a manager.
    const onDrop = (): void => void refresh();
    return watchWorkplace(device, { workplaceId, token, onOpenShifts, onDrop });
  }, [device, api, queryClient, refresh, workplaceId, token, inForeground, online]);

  return null;
}
