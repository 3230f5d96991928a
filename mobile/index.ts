import { registerRootComponent } from "expo";
import { createElement } from "react";
import { createNativeDevice } from "./src/device/native/native-device.ts";
import { Root } from "./src/root.tsx";
import { createServices } from "./src/services.ts";

const services = createServices(createNativeDevice());

registerRootComponent(() => createElement(Root, { services }));
