import { ServicesContext } from "@staff-clock/mobile/services-context.ts";
import { createServices } from "@staff-clock/mobile/services.ts";
import { act, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { aDevice } from "./device.tsx";
import { press } from "./screen.ts";

/** The real app, open on a phone. With a user, it is signed in and past the consent screen. */
export async function aPhone(server, user, { consent = "declined", ...options } = {}) {
  if (consent !== "unasked") await user?.setConsent?.(consent);
  const { device, world } = aDevice(server, options);
  if (user) await createServices(device).session.start({ token: user.token, userId: user.userId });

  const phone = {
    device,
    world,
    services: await openApp(device),
    /** Keeps only what is on disk. */
    async restart() {
      await screen.unmount();
      phone.services = await openApp(device);
    },
    /** Time passes with the phone in a pocket, and then the app is brought back. */
    async takeOutAt(time) {
      await act(() => world.setForeground(false));
      server.clock.set(time);
      await act(() => world.setForeground(true));
    },
    scan({ uid }, button = "Hold phone to tag") {
      world.nextRead = { result: "read", uid };
      return press(button);
    },
  };
  return phone;
}

async function openApp(device) {
  const services = createServices(device);
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  const rendering = renderRouter("mobile/src/app", { wrapper });
  // renderRouter turns fake timers on, and the real server cannot run on them.
  jest.useRealTimers();
  await rendering;
  // Real replies arrive between the test's steps too, where no act() can wrap them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return services;
}
