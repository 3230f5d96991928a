import { Alert } from "react-native";
import { dialogs } from "../../../../mobile/src/device/native/dialogs.ts";

test("the confirm button answers yes", async () => {
  const dialog = ask();

  dialog.button("Sign out").onPress();

  expect(await dialog.answer).toBe(true);
});

test("the cancel button answers no", async () => {
  const dialog = ask();

  dialog.button("Cancel").onPress();

  expect(await dialog.answer).toBe(false);
});

test("closing the dialog with no button answers no", async () => {
  const dialog = ask();

  dialog.options.onDismiss();

  expect(await dialog.answer).toBe(false);
});

test("only a destructive question marks its confirm button as such", () => {
  expect(ask({ destructive: true }).button("Sign out").style).toBe("destructive");
  expect(ask({ destructive: false }).button("Sign out").style).toBe("default");
});

function ask({ destructive = false } = {}) {
  const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
  const answer = dialogs.confirm({
    title: "Sign out?",
    message: "You will need a new code to sign in.",
    confirmLabel: "Sign out",
    cancelLabel: "Cancel",
    destructive,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, options, button: (label) => buttons.find(({ text }) => text === label) };
}
