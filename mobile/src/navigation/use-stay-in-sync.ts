import { useEffect } from "react";
import { useServices } from "../services-context.ts";

/** Syncs at start and sign-in, on coming to the front, and when the network returns. */
export function useStayInSync(isSignedIn: boolean): void {
  const { device, sync } = useServices();

  useEffect(() => {
    function syncIf(isPossible: boolean): void {
      if (isPossible) void sync();
    }
    syncIf(isSignedIn);
    const stops = [device.onForegroundChange(syncIf), device.network.onChange(syncIf)];
    return () => stops.forEach((stop) => stop());
  }, [device, sync, isSignedIn]);
}
