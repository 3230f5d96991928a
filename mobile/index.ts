import { registerRootComponent } from "expo";
import { SplashScreen } from "expo-router";
import { createElement } from "react";
import { onAreaExit, onPeriodicWake } from "./src/background.ts";
import { defineAreaExitTask } from "./src/device/native/geofence.ts";
import { createNativeDevice } from "./src/device/native/native-device.ts";
import { startPeriodicTask } from "./src/device/native/periodic-task.ts";
import { Root } from "./src/root.tsx";
import { createServices } from "./src/services.ts";

const services = createServices(createNativeDevice());

// These run with no screen mounted, and an event for a task that is not yet defined unregisters it.
defineAreaExitTask((shiftId) => onAreaExit(services, shiftId));
startPeriodicTask(() => onPeriodicWake(services));

// StartUp hides it once there is a screen to show.
void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(Root, { services }));
