import { Platform } from "react-native";
import NfcManager, { NfcAdapter, NfcError, NfcTech } from "react-native-nfc-manager";
import type { Nfc, TagRead } from "../device.ts";

// The kinds of tag that an iPhone looks for, so that an unsuitable one is refused and not ignored.
const ANDROID_READER_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A |
  NfcAdapter.FLAG_READER_NFC_B |
  NfcAdapter.FLAG_READER_NFC_V |
  NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK;

export function createNfc(): Nfc {
  let readerReleased = Promise.resolve();

  return {
    hasSystemSheet: Platform.OS === "ios",
    openSettings: Platform.OS === "android" ? () => void NfcManager.goToNfcSetting() : null,
    readTag(prompt, signal) {
      // Android takes a second to release the reader. Only the next read waits for that.
      const read = readerReleased.then(() => readOneTag(prompt, signal));
      readerReleased = read.then(() => NfcManager.cancelTechnologyRequest());
      return read;
    },
  };
}

async function readOneTag(prompt: string, signal: AbortSignal): Promise<TagRead> {
  try {
    await NfcManager.start();
  } catch {
    return { result: "missing" };
  }

  try {
    if (!(await NfcManager.isEnabled())) return { result: "off" };
    await waitForTag(prompt, signal);
    const tag = await NfcManager.getTag({ readNdef: false });
    return tag?.id ? { result: "read", uid: tag.id } : { result: "unreadable" };
  } catch (error) {
    return explainFailure(error);
  }
}

async function waitForTag(prompt: string, signal: AbortSignal): Promise<void> {
  if (signal.aborted) throw new NfcError.UserCancel();

  let waiting = true;
  async function cancel(): Promise<void> {
    // Android loses a cancel that comes while the request is still being set up.
    while (waiting) await NfcManager.cancelTechnologyRequest();
  }

  signal.addEventListener("abort", () => void cancel());
  try {
    await requestTag(prompt);
  } finally {
    waiting = false;
  }
}

function requestTag(prompt: string): Promise<unknown> {
  if (Platform.OS === "ios") {
    // On iOS, Ndef matches every kind of tag, blank ones too.
    return NfcManager.requestTechnology(NfcTech.Ndef, { alertMessage: prompt });
  }
  return NfcManager.requestTechnology(NfcTech.NfcA, {
    isReaderModeEnabled: true,
    readerModeFlags: ANDROID_READER_FLAGS,
  });
}

function explainFailure(error: unknown): TagRead {
  if (error instanceof NfcError.UserCancel) return { result: "cancelled" };
  if (error instanceof NfcError.RadioDisabled) return { result: "off" };
  if (error instanceof NfcError.UnsupportedFeature) return { result: "missing" };
  return { result: "unreadable" };
}
