import type { AxiosAdapter } from 'axios';
import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

/** The subset of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

export type Clock = { getNow(): Date };

/** `undetermined` means that a request shows the system prompt; `denied` needs system settings. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export type NotificationRepeat = 'none' | 'daily' | 'weekly';

export type Notifier = {
  /**
   * Schedules a notification and replaces any that has the same `id`. A `daily` one repeats at the
   * local time of `fireAt`, and a `weekly` one on its local weekday and time.
   */
  schedule(id: string, fireAt: Date, title: string, repeat: NotificationRepeat): Promise<void>;
  cancel(id: string): Promise<void>;
  permission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
};

export type Position = { lat: number; lon: number };

export type LocationProvider = {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Resolves to `null` without permission, with location services off, or after a timeout. */
  getPosition(): Promise<Position | null>;
};

export type TokenStore = {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
};

export type PickedFile = { name: string; sizeBytes: number; readText(): Promise<string> };

/** Each `share` method resolves when the share sheet closes, whether or not the file was sent. */
export type FileExchange = {
  /** Prints `html` on A4 paper without margins. */
  sharePdf(fileName: string, html: string): Promise<void>;
  shareJson(fileName: string, json: string): Promise<void>;
  /** Captures the mounted view as a PNG. The view needs `collapsable={false}`. */
  shareViewImage(fileName: string, viewRef: RefObject<View | null>): Promise<void>;
  /** Resolves to `null` when the picker is dismissed. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the app's own copies of the files that were shared or picked. */
  deleteCopies(): void;
};

export type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** `confirm` resolves to `false` when the dialog is cancelled or dismissed. */
export type Dialogs = { confirm(options: ConfirmOptions): Promise<boolean> };

export type Haptics = { playImpact(): void; playSuccess(): void };

export type KeepAwake = { activate(): void; deactivate(): void };

export type NetworkMonitor = {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};

export type RegionalSettings = {
  uses24HourClock: boolean;
  distanceUnit: 'km' | 'mi';
  /** ISO 3166-1 alpha-2 code. */
  countryCode: string | null;
};

export type SystemServices = {
  appVersion: string;
  getRegionalSettings(): RegionalSettings;
  openAppSettings(): Promise<void>;
  hideSplashScreen(): void;
  /** Themes what the system draws: dialogs, pickers, the keyboard and the window background. */
  applyAppearance(themeMode: 'system' | 'light' | 'dark', backgroundColor: string): void;
};

export type ApiConnection = {
  baseUrl: string;
  /** Replaces axios's network transport when set. */
  adapter?: AxiosAdapter;
};

type ClubPin = Position & { id: string; name: string };

/** The map fills its parent and frames `origin` with the nearest pins. */
export type ClubMapProps = {
  origin: Position;
  /** Nearest first. */
  pins: readonly ClubPin[];
  selectedPinId: string | null;
  onSelectPin(pinId: string): void;
};

/** A labelled field. `date` mode keeps the time of `value`, and `time` mode keeps its day. */
export type DateTimeFieldProps = {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  errorMessage?: string;
  onChange(value: Date): void;
};

/** Everything that differs between the phone, the browser preview and tests. */
export type AppServices = {
  storage: KeyValueStorage;
  clock: Clock;
  createId(): string;
  notifier: Notifier;
  location: LocationProvider;
  tokenStore: TokenStore;
  files: FileExchange;
  dialogs: Dialogs;
  haptics: Haptics;
  keepAwake: KeepAwake;
  network: NetworkMonitor;
  system: SystemServices;
  apiConnection: ApiConnection;
  /** `null` where the build has no map, as on Android without a Google Maps key. */
  ClubMap: ComponentType<ClubMapProps> | null;
  DateTimeField: ComponentType<DateTimeFieldProps>;
};
