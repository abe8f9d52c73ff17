import type { BillingFactory } from './billing/types';
import type { LiveUpdateService } from './live/types';
import type { PushService } from './push/types';

/** Keeps the session token between launches. */
export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
  /** The tokens of sessions that were signed out here, but not yet revoked on the server. */
  getEndedTokens(): Promise<string[]>;
  setEndedTokens(tokens: string[]): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Milliseconds since the epoch, where the platform knows it. */
  modifiedAt?: number | null;
  /** The value for a FormData field: a Blob, or React Native's reference to a file on disk. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export interface SavedFile {
  name: string;
  mimeType: string;
  content: ReadableStream<Uint8Array>;
}

export interface FileService {
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Like pickFile, for several files. Resolves to an empty list when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  saveFile(file: SavedFile): Promise<void>;
  /** Deletes the copies that saveFile left in the app's own storage. */
  deleteSavedFiles(): void;
}

/** Everything that an entry point provides to the app. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
  files: FileService;
  createBilling: BillingFactory;
  push: PushService;
  liveUpdates: LiveUpdateService;
  /** Whether screens are separate downloads, which must be fetched before going offline. */
  shouldPreloadModules: boolean;
}
