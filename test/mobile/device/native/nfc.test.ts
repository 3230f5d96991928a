import { NativeModules, Platform } from "react-native";

const UID = "04A1B2C3D4E580";
const PROMPT = "Hold your phone to the tag";
const ANDROID_RELEASE_MS = 1000;
const CANCELLED = Platform.select({ ios: "NFCError:200", android: "cancelled" });

// Only the native half is replaced, so the library's own JavaScript runs. It looks for the native
// half as it loads.
NativeModules.NfcManager = { addListener() {}, removeListeners() {} };
const { createNfc } = require("../../../../mobile/src/device/native/nfc.ts");

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a tag held to the phone gives its UID", async () => {
  const phone = aPhone();
  const read = await phone.startRead();

  phone.holdTag({ id: UID });

  expect(await read.outcome).toEqual({ result: "read", uid: UID });
});

test("the tag's content is left unread, so a brief touch is enough", async () => {
  const phone = aPhone();
  const read = await phone.startRead();

  phone.holdTag({ id: UID });
  await read.outcome;

  expect(phone.native.getTag).toHaveBeenCalledWith(false, expect.any(Function));
});

test("a tag that gives no UID is unreadable", async () => {
  const phone = aPhone();
  const read = await phone.startRead();

  phone.holdTag({});

  expect(await read.outcome).toEqual({ result: "unreadable" });
});

test("a phone with no NFC hardware says that it is missing", async () => {
  const phone = aPhone({ start: (done) => done("no nfc support") });

  const read = await phone.startRead();

  expect(await read.outcome).toEqual({ result: "missing" });
});

test("aborting cancels the read", async () => {
  const read = await aPhone().startRead();

  read.abort();

  expect(await read.outcome).toEqual({ result: "cancelled" });
});

test("a read that was aborted beforehand never asks for a tag", async () => {
  const phone = aPhone();

  expect(await phone.nfc.readTag(PROMPT, AbortSignal.abort())).toEqual({ result: "cancelled" });
  expect(phone.native.requestTechnology).not.toHaveBeenCalled();
});

test("the reader is released after a read", async () => {
  const phone = aPhone();
  await phone.startRead();

  phone.holdTag({ id: UID });
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.native.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

test("aborting a finished read leaves the next one alone", async () => {
  const phone = aPhone();
  const first = await phone.startRead();
  phone.holdTag({ id: UID });
  await jest.advanceTimersByTimeAsync(ANDROID_RELEASE_MS);
  await phone.startRead();

  first.abort();

  expect(phone.isWaitingForTag()).toBe(true);
});

if (Platform.OS === "ios") {
  describe("on an iPhone", () => {
    test("the system has a sheet of its own and no NFC switch", () => {
      expect(aPhone().nfc).toMatchObject({ hasSystemSheet: true, openSettings: null });
    });

    test("the sheet shows our prompt and accepts any kind of tag", async () => {
      const phone = aPhone();

      await phone.startRead();

      expect(phone.native.requestTechnology).toHaveBeenCalledWith(
        ["Ndef"],
        expect.objectContaining({ alertMessage: PROMPT }),
        expect.any(Function),
      );
    });

    test.each([
      ["the sheet's Cancel button", "cancelled", "NFCError:200"],
      ["a disabled radio", "off", "NFCError:6"],
      ["an unsupported reader", "missing", "NFCError:1"],
      ["the sheet's time limit", "unreadable", "NFCError:201"],
      ["a busy system", "unreadable", "NFCError:203"],
    ])("%s ends the read as %s", async (_cause, result, error) => {
      const phone = aPhone({ requestTechnology: (_techs, _options, done) => done(error) });

      const read = await phone.startRead();

      expect(await read.outcome).toEqual({ result });
    });
  });
}

if (Platform.OS === "android") {
  describe("on Android", () => {
    test("the system has no sheet of its own", () => {
      expect(aPhone().nfc.hasSystemSheet).toBe(false);
    });

    test("reader mode looks for A, B and V tags and skips the NDEF check", async () => {
      const phone = aPhone();

      await phone.startRead();

      expect(phone.native.registerTagEvent).toHaveBeenCalledWith(
        expect.objectContaining({ isReaderModeEnabled: true, readerModeFlags: 0x8b }),
        expect.any(Function),
      );
    });

    test("a phone with NFC switched off says so", async () => {
      const phone = aPhone({ isEnabled: (done) => done(null, false) });

      const read = await phone.startRead();

      expect(await read.outcome).toEqual({ result: "off" });
    });

    test("the NFC settings can be opened", () => {
      const goToNfcSetting = jest.fn();

      aPhone({ goToNfcSetting }).nfc.openSettings();

      expect(goToNfcSetting).toHaveBeenCalled();
    });

    test("a tag of another technology still gives its UID", async () => {
      const phone = aPhone();
      const read = await phone.startRead();

      phone.holdTag({ id: UID }, { technology: null });

      expect(await read.outcome).toEqual({ result: "read", uid: UID });
    });

    test("a read that follows another at once outlives the first one's late clean-up", async () => {
      const phone = aPhone();
      const first = await phone.startRead();
      first.abort();

      await phone.startRead();
      await jest.advanceTimersByTimeAsync(2 * ANDROID_RELEASE_MS);

      expect(phone.isInReaderMode()).toBe(true);
      expect(phone.isWaitingForTag()).toBe(true);
    });

    test("an abort that comes while the reader is being set up is not lost", async () => {
      const phone = aPhone({ hasTagEventRegistration: answerAfter(1) });
      const read = await phone.startRead();
      phone.native.cancelTechnologyRequest.mockImplementationOnce(answerAfter(2));

      read.abort();
      await jest.advanceTimersByTimeAsync(2 * ANDROID_RELEASE_MS);

      expect(phone.isWaitingForTag()).toBe(false);
      expect(await read.outcome).toEqual({ result: "cancelled" });
    });
  });
}

function answerAfter(ms) {
  return (done) => setTimeout(() => done(), ms);
}

function aPhone(overrides = {}) {
  let inReaderMode = false;
  let pendingRequest = null;
  let heldTag = null;

  function answerRequest(error, technology = null) {
    pendingRequest?.(error, technology);
    pendingRequest = null;
  }

  const native = Object.assign(NativeModules.NfcManager, {
    start: (done) => done(),
    isEnabled: (done) => done(null, true),
    hasTagEventRegistration: (done) => done(null, inReaderMode),
    registerTagEvent: jest.fn((_options, done) => {
      inReaderMode = true;
      done();
    }),
    unregisterTagEvent(done) {
      inReaderMode = false;
      done();
    },
    requestTechnology: jest.fn((_techs, _options, done) => {
      pendingRequest = done;
    }),
    cancelTechnologyRequest: jest.fn((done) => {
      answerRequest(CANCELLED);
      done();
    }),
    getTag: jest.fn((_readNdef, done) => done(null, heldTag)),
    ...overrides,
  });
  const nfc = createNfc();

  return {
    nfc,
    native,
    isInReaderMode: () => inReaderMode,
    isWaitingForTag: () => pendingRequest !== null,
    async startRead() {
      const controller = new AbortController();
      const outcome = nfc.readTag(PROMPT, controller.signal);
      await jest.advanceTimersByTimeAsync(0);
      return { outcome, abort: () => controller.abort() };
    },
    holdTag(tag, { technology = "NfcA" } = {}) {
      heldTag = tag;
      answerRequest(null, technology);
    },
  };
}
