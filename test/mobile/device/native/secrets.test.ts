import { getItemAsync, setItemAsync } from "expo-secure-store";
import { secrets } from "../../../../mobile/src/device/native/secrets.ts";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test("a secret is stored so that it can be read while the phone is locked", async () => {
  await secrets.setItem("session", "token");

  expect(setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: "after first unlock",
  });
});

test("a failed read rejects, and does not pass for an empty store", async () => {
  getItemAsync.mockRejectedValueOnce(new Error("User interaction is not allowed."));

  await expect(secrets.getItem("session")).rejects.toThrow("not allowed");
});
