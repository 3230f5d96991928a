import type { Geofence } from "@staff-clock/mobile/device/device.ts";
import { surroundings } from "./surroundings.ts";

export const browserGeofence: Geofence = {
  checkAccess: async () => "ready",
  requestAccess: async () => console.info("A phone would now ask for location permission."),
  openSettings: async (problem) => console.info(`A phone would open its settings: ${problem}`),
  watchedShiftId: async () => surroundings.getState().watchedShiftId,
  watch: async ({ shiftId }) => surroundings.setState({ watchedShiftId: shiftId }),
  stop: async () => surroundings.setState({ watchedShiftId: null }),
  // The only exits here are those of the "Leave the area" button.
  isOutside: async () => true,
};
