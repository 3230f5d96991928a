import { REQUEST_TIMEOUT_MS } from "@staff-clock/mobile/api/api.ts";
import { aCafe, anEmail, anEmployee, anInvitee, aUid, aUser } from "../../support/cafe.ts";
import { JAFFA } from "../../support/device.tsx";
import { eventually } from "../../support/eventually.ts";
import { aPhone } from "../../support/phone.tsx";
import { fillIn, labelled, openTab, press, see, toggle } from "../../support/screen.ts";
import { aServer, ok } from "../../support/server.ts";

describe("signing in", () => {
  test("a mistyped address is refused before anything is sent", async () => {
    const { world } = await aPhone(await aServer());

    await fillIn("E-mail address", "dana@example");
    await press("Send code");

    expect(await see(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(world.requests).toEqual([]);
  });

  test("a server that never answers gives a retry message, and the address stays typed", async () => {
    const server = await aServer();
    const { world } = await aPhone(server);
    world.intercept = () => new Promise(() => {});
    await fillIn("E-mail address", "dana@example.com");
    await press("Send code");
    await eventually(() => expect(world.requests).toHaveLength(1));

    server.clock.advance(REQUEST_TIMEOUT_MS);

    expect(await see(/Can't reach the server/)).toBeOnTheScreen();
    expect(await labelled("E-mail address")).toHaveDisplayValue("dana@example.com");
  });

  test("a wrong code says so", async () => {
    const server = await aServer();
    const email = anEmail();
    await aPhone(server);
    await fillIn("E-mail address", email);
    await press("Send code");
    await labelled("Code");

    await fillIn("Code", server.lastCodeFor(email) === "000000" ? "000001" : "000000");
    await press("Sign in");

    expect(await see("Code invalid or expired")).toBeOnTheScreen();
  });

  test("secure storage that cannot be read is not a sign-out", async () => {
    const cafe = await aCafe();
    const phone = await aPhone(cafe.server, await anEmployee(cafe));
    jest.spyOn(phone.device.secrets, "getItem").mockRejectedValueOnce(new Error("locked"));
    await phone.restart();

    await press("Try again");

    expect(await see("Off shift")).toBeOnTheScreen();
  });
});

describe("creating a workplace", () => {
  async function aNamedWorkplace() {
    const server = await aServer();
    const user = await aUser(server);
    const { world } = await aPhone(server, user);
    await press(/Create a workplace/);
    await fillIn("Workplace name", "Café Nona");
    await fillIn("Your name", "Maya");
    return { user, world };
  }

  test("the pin on the map becomes its centre", async () => {
    const { user } = await aNamedWorkplace();

    await press("Map of the workplace");
    await press("Create workplace");

    await see("No tags yet");
    expect((await ok(user.get("/account"))).memberships[0].workplace).toMatchObject(JAFFA);
  });

  test("it needs a pin", async () => {
    await aNamedWorkplace();

    await press("Create workplace");

    expect(await see(/Place the pin on the map, or use/)).toBeOnTheScreen();
  });

  test("denied location points to the map", async () => {
    const { world } = await aNamedWorkplace();
    world.currentPoint = "denied";

    await press("Use my current location");

    expect(await see(/Location isn't allowed/)).toBeOnTheScreen();
  });

  test("going back asks before it discards what was typed", async () => {
    const { world } = await aNamedWorkplace();

    await press("Back");

    await see("Welcome");
    expect(world.questions).toMatchObject([{ title: "Discard what you entered?" }]);
  });
});

describe("tags", () => {
  async function aManagerOnTags() {
    const cafe = await aCafe();
    const phone = await aPhone(cafe.server, cafe.manager);
    await press("Settings");
    await press(/Add a tag/);
    await see("Front door");
    return { cafe, phone };
  }

  test("a tag that was read is registered under its label", async () => {
    const { cafe, phone } = await aManagerOnTags();
    const uid = aUid();

    await phone.scan({ uid }, "Add tag");
    await fillIn("Where is this tag?", "Kitchen");
    await press("Save tag");

    await see("Kitchen");
    const tags = await ok(cafe.manager.get(`${cafe.path}/tags`));
    expect(tags).toContainEqual(expect.objectContaining({ uid, label: "Kitchen" }));
  });

  test("a tag that is already registered is refused", async () => {
    const { cafe, phone } = await aManagerOnTags();

    await phone.scan(cafe.tag, "Add tag");

    expect(await see("This tag is already registered.")).toBeOnTheScreen();
  });

  test("the switch turns a tag off", async () => {
    const { cafe } = await aManagerOnTags();

    await toggle("Front door is active", false);

    await eventually(async () =>
      expect(await ok(cafe.manager.get(`${cafe.path}/tags`))).toMatchObject([{ active: false }]),
    );
  });
});

describe("invites", () => {
  test("the manager shares a new employee's code", async () => {
    const cafe = await aCafe();
    const { world } = await aPhone(cafe.server, cafe.manager);
    await openTab("Staff");

    await press("Invite employee");
    await fillIn("Employee's name", "Dana");
    await press("Create invite code");
    await press("Share code");

    const [dana] = await ok(cafe.manager.get(`${cafe.path}/members`));
    expect(world.sharedTexts).toEqual([expect.stringContaining(dana.invite.code)]);
  });

  test("a code pasted from a Hebrew chat leads to the Clock", async () => {
    const cafe = await aCafe();
    const { invite } = await anInvitee(cafe);
    await aPhone(cafe.server, await aUser(cafe.server));

    await press(/Join a workplace/);
    await fillIn("Invite code", `\u200F${invite.code.toLowerCase()} `);
    await press("Join");

    expect(await see("Hi, Dana")).toBeOnTheScreen();
  });
});

test("a screen that crashes offers a way back to the start", async () => {
  const server = await aServer();
  const { device } = await aPhone(server, await aUser(server));
  jest.spyOn(console, "error").mockImplementation(() => {});
  device.AreaMap = () => {
    throw new Error("The map crashed.");
  };
  await press(/Create a workplace/);

  await press("Back to the start");

  expect(await see("Welcome")).toBeOnTheScreen();
});
