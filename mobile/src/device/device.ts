import type { Channel, NotificationData } from "@staff-clock/core/api/notifications";
import type { Point } from "@staff-clock/core/api/workplaces";
import type { Cancel, Clock } from "@staff-clock/core/clock";
import type { ComponentType } from "react";

/** What the app needs from a phone. Only an entry point chooses the implementations. */
export interface Device {
  clock: Clock;
  randomId: () => string;
  /** The phone's first language as a two-letter code, such as "he". */
  languageCode: string;
  network: Network;
  /** Calls back with true when the app comes to the front, and with false when it leaves. */
  onForegroundChange: (listener: (inForeground: boolean) => void) => Cancel;
  secrets: KeyValueStore;
  storage: KeyValueStore;
  outboxStore: OutboxStore;
  nfc: Nfc;
  location: Location;
  geofence: Geofence;
  notifications: Notifications;
  haptics: Haptics;
  sharing: Sharing;
  dialogs: Dialogs;
  AreaMap: ComponentType<AreaMapProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

export interface Network {
  /** With no trailing slash. */
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  openSocket: (url: string, protocols: string[]) => WebSocket;
  /** May repeat a value, and may give no first one. */
  onChange: (listener: (online: boolean) => void) => Cancel;
}

/** A read that fails rejects. Null always means that nothing is stored. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** An ordered list on disk. A write has reached the disk when its promise resolves. */
export interface OutboxStore {
  /** Oldest first. */
  readAll: () => Promise<string[]>;
  /** Appends the entry, or replaces the one with this id where it stands. */
  put: (id: string, entry: string) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

export type NfcProblem = "off" | "missing" | "unreadable";
export type TagRead = { result: "read"; uid: string } | { result: "cancelled" | NfcProblem };

export interface Nfc {
  /** iOS shows its own sheet during a read. On Android the app draws one. */
  hasSystemSheet: boolean;
  /** Never rejects. Aborting the signal cancels the read. The UID is upper-case hex. */
  readTag: (prompt: string, signal: AbortSignal) => Promise<TagRead>;
  /** Null where NFC has no switch in the phone's settings. */
  openSettings: (() => void) | null;
}

export interface Location {
  /** Asks for permission if need be. Never rejects, and gives up rather than wait long for a fix. */
  findCurrentPoint: () => Promise<Point | "denied" | "approximate" | "unavailable">;
}

/** The circle around a workplace, watched for one shift. */
export interface Area extends Point {
  shiftId: string;
  radiusM: number;
}

/** "denied" covers a permission that holds only while the app is in use. */
export type LocationAccess = "ready" | "denied" | "approximate" | "location_off";

/** The phone's own position never comes out of this. */
export interface Geofence {
  /** Never prompts. */
  checkAccess: () => Promise<LocationAccess>;
  /** The system's prompts: while in use, then in the background. */
  requestAccess: () => Promise<void>;
  /** Opens the place in the phone's settings where this can be mended. */
  openSettings: (problem: Exclude<LocationAccess, "ready">) => Promise<void>;
  /** As the system has it, so it outlasts a restart. */
  watchedShiftId: () => Promise<string | null>;
  /** Replaces whatever is watched. */
  watch: (area: Area) => Promise<void>;
  stop: () => Promise<void>;
  /** Takes one fresh fix, within a few seconds. False unless it is surely outside. Never rejects. */
  isOutside: (area: Area) => Promise<boolean>;
}

export interface Reminder {
  title: string;
  body: string;
  data: NotificationData;
}

export interface Notifications {
  /** Names Android's channels, then asks for permission if it has never been asked. */
  setUp: (channelNames: Record<Channel, string>) => Promise<void>;
  isAllowed: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Shows it at once, on the reminders channel. Needs no network. */
  remind: (reminder: Reminder) => Promise<void>;
  /** Rejects with no network, or in a build that has no project id. */
  getPushToken: () => Promise<string>;
  /** A push arrived while the app was open. */
  onReceive: (listener: () => void) => Cancel;
  /** Gives each tapped notification's data once, that of the tap which started the app included. */
  onTap: (listener: (data: unknown) => void) => Cancel;
}

export type Haptic = "clocked_in" | "clocked_out" | "saved" | "refused";

export interface Haptics {
  play: (haptic: Haptic) => void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Both resolve whether or not anything was sent. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
}

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive: boolean;
}

export interface Dialogs {
  confirm: (question: Question) => Promise<boolean>;
}

/** Fills its parent. With no pin yet it shows Israel. A tap places the pin, and a drag moves it. */
export interface AreaMapProps {
  pin: Point | null;
  radiusM: number;
  /** Written #RRGGBB. */
  color: string;
  label: string;
  onMovePin: (pin: Point) => void;
}

/**
 * Open for as long as it is mounted, and ends with one call of `onPick` or `onCancel`. Its Dates
 * are wall-clock values, read and written in UTC, so that it never shifts or skips an hour.
 */
export interface TimePickerProps {
  /** A date picker keeps the value's time, and a time picker keeps its date. */
  mode: "date" | "time";
  label: string;
  value: Date;
  min?: Date;
  max?: Date;
  onPick: (value: Date) => void;
  onCancel: () => void;
}
