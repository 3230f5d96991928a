import { scanTag } from "@staff-clock/mobile/outbox/scan-tag.ts";
import { createServices } from "@staff-clock/mobile/services.ts";
import { aDevice } from "./device.tsx";

/** The app with no screens, signed in and up to date. */
export async function aHeadlessPhone(cafe, user, options) {
  const { device, world } = aDevice(cafe.server, options);
  const phone = {
    device,
    world,
    services: null,
    /** Keeps only what is on disk. */
    async restart() {
      phone.services = createServices(device);
      await phone.services.load();
    },
    async signIn({ token, userId }) {
      await phone.services.session.start({ token, userId });
      await phone.services.sync();
    },
    scanAt(time, intent, uid = cafe.tag.uid) {
      cafe.clock.set(time);
      return scanTag(phone.services, uid, { workplaceId: cafe.id, intent });
    },
    reconnectAt(time) {
      cafe.clock.set(time);
      world.setOnline(true);
      return phone.services.sync();
    },
  };
  await phone.restart();
  await phone.signIn(user);
  return phone;
}
