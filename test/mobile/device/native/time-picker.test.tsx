import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { NativeModules, Platform, useColorScheme } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { createStore } from "zustand/vanilla";
import { he } from "../../../../mobile/src/i18n/he.ts";
import { createI18n } from "../../../../mobile/src/i18n/i18n.ts";

const VALUE = at("2026-03-10 17:30");
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

// Only the native half is replaced, so the library's own JavaScript runs. It looks for the native
// half as it loads.
NativeModules.RNCDatePicker = {};
NativeModules.RNCTimePicker = {};
NativeModules.RNCMaterialDatePicker = {};
NativeModules.RNCMaterialTimePicker = {};
const { TimePicker } = require("../../../../mobile/src/device/native/time-picker.tsx");

if (Platform.OS === "ios") {
  describe("on an iPhone", () => {
    test("a sheet shows the label, and a wheel at the value in UTC", async () => {
      await aPicker({ mode: "time" });

      expect(screen.getByRole("heading", { name: "Clock-out" })).toBeOnTheScreen();
      expect(wheel().props).toMatchObject({
        displayIOS: "spinner",
        mode: "time",
        date: VALUE.getTime(),
        timeZoneName: "UTC",
      });
    });

    test.each([
      ["en", "en_GB@calendar=gregorian;hours=h23"],
      ["he", "he_IL@calendar=gregorian;hours=h23"],
    ])("in %s the wheel is asked for Gregorian dates and 24 hours", async (language, locale) => {
      await aPicker({ mode: "time" }, language);

      expect(wheel().props.locale).toBe(locale);
    });

    test.each(["light", "dark"])("the wheel follows the %s theme", async (theme) => {
      useColorScheme.mockReturnValue(theme);

      await aPicker({ mode: "time" });

      expect(wheel().props.themeVariant).toBe(theme);
    });

    test("only Done picks, and it picks where the wheel stopped", async () => {
      const picker = await aPicker({ mode: "time" });

      await turnWheel(at("2026-03-10 18:30"));
      await turnWheel(at("2026-03-10 18:45"));
      await press("Done");

      expect(picker.endings).toEqual([at("2026-03-10 18:45")]);
    });

    test("Done picks the shown minute when the wheel never moved", async () => {
      const picker = await aPicker({ mode: "time", value: at("2026-03-10 17:30:42") });

      await press("Done");

      expect(picker.endings).toEqual([at("2026-03-10 17:30")]);
    });

    test.each([
      ["min", at("2026-03-10 18:00")],
      ["max", at("2026-03-10 16:00")],
    ])("a value beyond %s is shown and picked as that limit", async (name, limit) => {
      const picker = await aPicker({ mode: "time", [name]: limit });

      await press("Done");

      expect(wheel().props.date).toBe(limit.getTime());
      expect(picker.endings).toEqual([limit]);
    });

    test("a time keeps its date, although max is on an earlier day", async () => {
      const picker = await aPicker({ mode: "time", max: at("2026-03-09 08:00") });

      await press("Done");

      expect(picker.endings).toEqual([VALUE]);
    });

    test("a date keeps its time, although max is earlier on that day", async () => {
      const picker = await aPicker({ mode: "date", max: at("2026-03-12 08:00") });

      await turnWheel(at("2026-03-12 17:30"));
      await press("Done");

      expect(picker.endings).toEqual([at("2026-03-12 17:30")]);
    });

    test.each([
      ["date", at("2026-03-12 17:30")],
      ["time", at("2026-03-10 08:00")],
    ])("a %s wheel changes only the part that it shows", async (mode, expected) => {
      const picker = await aPicker({ mode });

      await turnWheel(at("2026-03-12 08:00"));
      await press("Done");

      expect(picker.endings).toEqual([expected]);
    });

    test("a date wheel runs from min's day to max's", async () => {
      await aPicker({ mode: "date", min: at("2026-03-01 23:00"), max: at("2026-03-12 01:00") });

      expect(wheel().props).toMatchObject({
        minimumDate: at("2026-03-01 17:30").getTime(),
        maximumDate: at("2026-03-12 17:30").getTime(),
      });
    });

    test("with min after max the wheel has no limits", async () => {
      await aPicker({ mode: "date", min: at("2026-03-12 08:00"), max: at("2026-03-01 08:00") });

      expect(wheel().props.minimumDate).toBeUndefined();
      expect(wheel().props.maximumDate).toBeUndefined();
    });

    test("the wheel stays where it was turned when the parent renders again", async () => {
      const picker = await aPicker({ mode: "time" });
      await turnWheel(at("2026-03-10 18:45"));

      await picker.update({ value: new Date(VALUE) });

      expect(wheel().props.date).toBe(at("2026-03-10 18:45").getTime());
    });

    test("Cancel picks nothing", async () => {
      const picker = await aPicker({ mode: "time" });

      await turnWheel(at("2026-03-10 18:45"));
      await press("Cancel");

      expect(picker.endings).toEqual(["cancelled"]);
    });
  });
}

if (Platform.OS === "android") {
  describe("on Android", () => {
    test("the clock opens at the value, in UTC and with 24 hours", async () => {
      const clock = aDialog("RNCTimePicker");

      await aPicker({ mode: "time" });

      expect(clock.options()).toMatchObject({
        value: VALUE.getTime(),
        timeZoneName: "UTC",
        is24Hour: true,
      });
    });

    test("the buttons are in the app's language", async () => {
      const clock = aDialog("RNCTimePicker");

      await aPicker({ mode: "time" }, "he");

      expect(clock.options().dialogButtons).toMatchObject({
        positive: { label: he.common.done },
        negative: { label: he.common.cancel },
      });
    });

    test("a chosen time is picked", async () => {
      const clock = aDialog("RNCTimePicker");
      const picker = await aPicker({ mode: "time" });

      await clock.answer("timeSetAction", at("2026-03-10 18:45"));

      expect(picker.endings).toEqual([at("2026-03-10 18:45")]);
    });

    test("the calendar gets its days in the phone's zone, where it reads its limits", async () => {
      const calendar = aDialog("RNCDatePicker");

      await aPicker({ mode: "date", min: at("2026-03-01 00:10"), max: at("2026-03-12 23:50") });

      expect(calendar.options()).toMatchObject({
        value: onPhone("2026-03-10 12:00").getTime(),
        minimumDate: onPhone("2026-03-01 12:00").getTime(),
        maximumDate: onPhone("2026-03-12 12:00").getTime(),
        timeZoneName: undefined,
      });
    });

    test("a date keeps its time, even in the hour that the phone's zone skips", async () => {
      const calendar = aDialog("RNCDatePicker");
      const picker = await aPicker({ mode: "date", value: at("2026-01-31 02:30") });

      await calendar.answer("dateSetAction", onPhone("2026-03-08 12:00"));

      expect(picker.endings).toEqual([at("2026-03-08 02:30")]);
    });

    test("with min after max the calendar has no limits", async () => {
      const calendar = aDialog("RNCDatePicker");

      await aPicker({ mode: "date", min: at("2026-03-12 08:00"), max: at("2026-03-01 08:00") });

      expect(calendar.options()).toMatchObject({ minimumDate: undefined, maximumDate: undefined });
    });

    test("the dialog is left alone when the parent renders again", async () => {
      const clock = aDialog("RNCTimePicker");
      const picker = await aPicker({ mode: "time" });

      await picker.update({
        value: at("2026-03-10 17:31"),
        max: at("2026-03-10 17:31"),
        onPick() {},
        onCancel() {},
      });

      expect(clock.native.open).toHaveBeenCalledTimes(1);
      expect(clock.native.dismiss).not.toHaveBeenCalled();
    });

    test("the answer goes to the parent's latest callback", async () => {
      const clock = aDialog("RNCTimePicker");
      const picker = await aPicker({ mode: "time" });
      const onPick = jest.fn();
      await picker.update({ onPick });

      await clock.answer("timeSetAction", VALUE);

      expect(onPick.mock.calls).toEqual([[VALUE]]);
    });

    test("dismissing the dialog cancels", async () => {
      const clock = aDialog("RNCTimePicker");
      const picker = await aPicker({ mode: "time" });

      await clock.answer("dismissedAction");

      expect(picker.endings).toEqual(["cancelled"]);
    });

    test("a dialog that cannot open cancels", async () => {
      const { native } = aDialog("RNCTimePicker");
      native.open.mockRejectedValue(new Error("not attached to an Activity"));
      native.dismiss.mockRejectedValue(new Error("not attached to an Activity"));

      const picker = await aPicker({ mode: "time" });

      expect(picker.endings).toEqual(["cancelled"]);
    });

    test("unmounting closes the dialog without calling back", async () => {
      const clock = aDialog("RNCTimePicker");
      const picker = await aPicker({ mode: "time" });

      await screen.unmount();

      expect(clock.native.dismiss).toHaveBeenCalledTimes(1);
      expect(picker.endings).toEqual([]);
    });
  });
}

async function aPicker(options, language = "en") {
  const endings = [];
  const props = {
    label: "Clock-out",
    value: VALUE,
    onPick: (value) => endings.push(value),
    onCancel: () => endings.push("cancelled"),
    ...options,
  };
  const noChoice = createStore(() => null);
  const i18n = createI18n(language, noChoice);
  const wrapper = ({ children }) => (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </I18nextProvider>
  );
  await render(<TimePicker {...props} />, { wrapper });
  return { endings, update: (changes) => screen.rerender(<TimePicker {...props} {...changes} />) };
}

function aDialog(moduleName) {
  const { promise, resolve } = Promise.withResolvers();
  const native = Object.assign(NativeModules[moduleName], {
    open: jest.fn(() => promise),
    dismiss: jest.fn(async () => resolve({ action: "dismissedAction" })),
  });
  return {
    native,
    options: () => native.open.mock.lastCall[0],
    answer: (action, date) => act(async () => resolve({ action, timestamp: date?.getTime() })),
  };
}

function wheel() {
  return screen.getByLabelText("Clock-out");
}

function turnWheel(date) {
  return fireEvent(wheel(), "change", { nativeEvent: { timestamp: date.getTime() } });
}

function press(name) {
  return fireEvent.press(screen.getByRole("button", { name }));
}

function at(wallClock) {
  return new Date(`${wallClock}Z`);
}

function onPhone(wallClock) {
  return new Date(wallClock);
}
