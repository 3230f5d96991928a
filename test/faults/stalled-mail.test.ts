import { eventually } from "../support/eventually.ts";
import { aDeployedCafe, requestCode, STAFF_SIZE } from "./support/cafe.ts";
import { startScanLoad } from "./support/scan-load.ts";

test("scans are answered while sign-ins wait on a stalled mail server", async () => {
  const cafe = await aDeployedCafe();
  const mailsBefore = cafe.smtp.mails.length;
  const resume = cafe.smtp.stall();
  const signIns = Promise.all(cafe.staff.map(() => requestCode(cafe)));
  await eventually(() => expect(cafe.smtp.mails.length).toBe(mailsBefore + STAFF_SIZE));

  const { resends } = await startScanLoad(cafe, { scansEach: 4 }).done;
  resume();

  expect(resends).toBe(0);
  // Had the scans waited for the mail to time out, these would have failed.
  expect((await signIns).filter(({ status }) => status !== 200)).toEqual([]);
});

test("a sign-in gives up on a mail server that stays stalled", async () => {
  const cafe = await aDeployedCafe();
  const resume = cafe.smtp.stall();

  const reply = await requestCode(cafe);
  resume();

  expect(reply).toMatchObject({ status: 500, body: { code: "server_error" } });
});
