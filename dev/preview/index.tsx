import "@expo/metro-runtime";
import { Root } from "@staff-clock/mobile/root.tsx";
import { createServices } from "@staff-clock/mobile/services.ts";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createBrowserDevice } from "./browser-device.ts";
import { Controls } from "./controls.tsx";
import "./preview.css";

const services = createServices(createBrowserDevice());
// Made once, since a new element would restart the app at each change of language.
const app = <Root services={services} />;

function Preview(): ReactNode {
  const { i18n } = useTranslation(undefined, { i18n: services.i18n });
  // A browser mirrors only under this prop, which React Native's types do not have.
  const mirroring = { dir: i18n.dir() };
  return (
    <div className="preview">
      <main className="phone">
        <View {...mirroring} style={{ flex: 1 }}>
          {app}
        </View>
      </main>
      <Controls services={services} />
    </div>
  );
}

registerRootComponent(Preview);
