import { AppState } from "react-native";
import { onForegroundChange } from "../../../../mobile/src/device/native/foreground.ts";

test("leaving the app and coming back are each reported once", () => {
  expect(reportsFor("active", "inactive", "background", "active")).toEqual([false, true]);
});

test("a system sheet over the app is not reported", () => {
  expect(reportsFor("active", "inactive", "active")).toEqual([]);
});

test("an app that was started in the background reports being opened", () => {
  expect(reportsFor("background", "active")).toEqual([true]);
});

function reportsFor(firstState, ...laterStates) {
  const reports = [];
  AppState.currentState = firstState;
  onForegroundChange((inForeground) => reports.push(inForeground));
  const [, changeTo] = AppState.addEventListener.mock.lastCall;
  for (const state of laterStates) changeTo(state);
  return reports;
}
