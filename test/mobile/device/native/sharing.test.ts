import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { sharing } from "../../../../mobile/src/device/native/sharing.ts";

// expo-file-system runs as it is, on the in-memory disk that it ships for Jest.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
const URL_THAT_ANDROID_ACCEPTS = /^file:\/\/[\w\-.~!$&'()*+,;=:@%/]+$/;

afterEach(() => jest.restoreAllMocks());

test("text goes to the share sheet as a message", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });

  await sharing.shareText("Your code is K7M2QX");

  expect(share).toHaveBeenCalledWith({ message: "Your code is K7M2QX" });
});

test("a file is shared by its file URL and its type", async () => {
  await shareFile({ mimeType: XLSX });

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:\/\//), {
    mimeType: XLSX,
  });
});

test("a second export under the same name replaces the first", async () => {
  await shareFile({ bytes: Uint8Array.of(1, 2, 3) });

  const file = await shareFile({ bytes: Uint8Array.of(4) });

  expect(Array.from(await file.bytes())).toEqual([4]);
});

test("a file that could not be written is not shared", async () => {
  shareAsync.mockClear();
  jest.spyOn(File.prototype, "write").mockRejectedValue(new Error("No space left on device"));

  await expect(shareFile({})).rejects.toThrow("No space");
  expect(shareAsync).not.toHaveBeenCalled();
});

test("a name keeps its Hebrew, spaces, # and %", async () => {
  const file = await shareFile({ name: "קפה #1 100% 2026-10.xlsx" });

  expect(file.name).toBe("קפה #1 100% 2026-10.xlsx");
});

test("a slash in a name does not make a folder", async () => {
  const file = await shareFile({ name: "Café 24/7.xlsx" });

  expect(file.name).toBe("Café 24-7.xlsx");
});

test("any punctuation in a name gives a URL that Android accepts", async () => {
  const file = await shareFile({ name: "קפה !\"#$%&'()*+,/:;<=>?@[\\]^`{|}~.xlsx" });

  expect(file.uri).toMatch(URL_THAT_ANDROID_ACCEPTS);
});

async function shareFile({ name = "hours.xlsx", mimeType = XLSX, bytes = Uint8Array.of(1) }) {
  await sharing.shareFile({ name, mimeType, bytes });
  const [url] = shareAsync.mock.lastCall;
  return new File(url);
}
