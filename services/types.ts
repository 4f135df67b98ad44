// The device capabilities that an entry point hands to the app. Types only, so plain Node can import it.
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { DeviceLocation, MapComponent } from './mapTypes';
import type { Permission } from './permission';

export type Unsubscribe = () => void;

/** Synchronous storage: a value is durable when `set` returns. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface TokenStorage {
  readToken(): string | null;
  writeToken(token: string | null): Promise<void>;
}

/** The tokens of signed-out sessions that the server has not revoked yet. Synchronous, like `KeyValueStorage`. */
export interface RevocationQueue {
  readTokens(): string[];
  writeTokens(tokens: string[]): void;
}

export interface Connectivity {
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppActivity {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface LocalFile {
  uri: string;
  /** Receives the fraction that has been uploaded, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface UploadRequest extends LocalFile {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface Files {
  /** Posts the file as the multipart field `file`. Rejects only where no response arrives. */
  uploadFile: (request: UploadRequest) => Promise<{ status: number; body: string }>;
  /** Resolves to null where the collector cancels. */
  pickSpreadsheet: () => Promise<{ uri: string; name: string } | null>;
}

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface CropRectangle {
  originX: number;
  originY: number;
  width: number;
  height: number;
}

/** The pickers resolve to local URIs, or to none where the collector cancels. */
export interface Photos {
  pickFromGallery(maxCount: number): Promise<string[]>;
  takeWithSystemCamera(): Promise<string[] | 'denied'>;
  convertToJpeg(uri: string, options: { maxDimension: number; crop?: CropRectangle }): Promise<Photo>;
}

export interface ImageCache {
  /** Stores the images on disk for offline use. Resolves to whether every one was stored. */
  prefetch(urls: string[]): Promise<boolean>;
}

export interface Sharing {
  shareCsvFile(fileName: string, content: string): Promise<void>;
  /** Opens the share sheet with a picture of the mounted view. */
  shareViewAsPicture(viewRef: RefObject<View | null>, title: string): Promise<void>;
  shareLink(url: string, title: string): Promise<void>;
}

export interface Browser {
  /** Resolves when the page returns to the app or the collector closes it. */
  openPage(url: string): Promise<void>;
}

export interface SystemSettings {
  open(): Promise<void>;
}

export interface Push {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<void>;
  getDeviceToken(): Promise<{ platform: 'ios' | 'android'; token: string }>;
  /** The listener receives the app link of each tapped notification, also of the one that started the app. */
  subscribeToTaps: (listener: (path: string) => void) => Unsubscribe;
}

export interface CrashReporter {
  reportError(error: unknown): void;
  setUserId(userId: string | null): void;
}

export interface Socket {
  send(text: string): void;
  /** No listener is called afterwards. */
  close(): void;
}

export type OpenSocket = (
  url: string,
  subprotocols: string[],
  listeners: { onText: (text: string) => void; onClose: () => void },
) => Socket;

export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  contactEmail: string;
  now: () => number;
  createId: () => string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  revocationQueue: RevocationQueue;
  connectivity: Connectivity;
  appActivity: AppActivity;
  openSocket: OpenSocket;
  files: Files;
  photos: Photos;
  imageCache: ImageCache;
  sharing: Sharing;
  browser: Browser;
  systemSettings: SystemSettings;
  /** Rejects where no app on the device opens `url`. */
  openUrl: (url: string) => Promise<unknown>;
  deviceLocation: DeviceLocation;
  Map: MapComponent;
  push: Push;
  crashReporter: CrashReporter;
}
