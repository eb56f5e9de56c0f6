import type { ComponentType, Ref } from 'react';
import type { ImageSourcePropType } from 'react-native';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
}

export interface CryptoService {
  createUuid(): string;
  /** Returns the lowercase hexadecimal SHA-256 digest of `text`. */
  computeSha256(text: string): Promise<string>;
}

export type SqlValue = string | number | boolean | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, params: SqlValue[]): Promise<Row | null>;
  closeAsync(): Promise<void>;
}

export interface SqliteService {
  openDatabase(name: string): Promise<SqlConnection>;
  /** Rejects if the database is open or does not exist. */
  deleteDatabase(name: string): Promise<void>;
}

export interface StringStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStore extends StringStore {
  getAllKeys(): Promise<readonly string[]>;
}

export interface AuthBrowser {
  /** The app URL that the backend redirects to after the provider's page. */
  redirectUrl: string;
  /**
   * Resolves with the redirect URL, or null if the browser was dismissed. On Android the redirect
   * can still arrive through `LinkService` after null.
   */
  openSession(authorizationUrl: string): Promise<string | null>;
}

export interface LinkService {
  /** Returns the URL that launched this process, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface NetworkService {
  /** Reports the current state, then each change. `isConnected` can be wrong in both directions. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateService {
  /** Reports changes only; `isActive` is true in the foreground. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface WebSocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called after a failed connection attempt and after `close()`. */
  onClose(): void;
}

export interface WebSocketService {
  /** Opens a ws: or wss: `url` with `token` as its bearer header. */
  connect(url: string, token: string, handlers: WebSocketHandlers): { close(): void };
}

export type HapticPattern = 'light' | 'heavy' | 'success' | 'warning' | 'error';

export interface HapticsService {
  play(pattern: HapticPattern): void;
}

export interface KeepAwakeService {
  /** Keeps the screen on until the returned function is called. */
  activate(): () => void;
}

/** Every `path` is relative to the documents directory, whose location changes on iOS updates. */
export interface FileService {
  getUri(path: string): string;
  /** Moves a temporary file to `path`, creating its parent directories. */
  importFile(temporaryUri: string, path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Returns an empty list if the directory does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Succeeds if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Succeeds if the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Builds a multipart body: `fields` in order, then the JPEG at `path` as the part `file`. */
  createUploadBody(fields: Record<string, string>, path: string): Promise<FormData>;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageFile extends ImageSize {
  uri: string;
}

export interface JpegOptions {
  maxEdge: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageRequest {
  uri: string;
  headers: Record<string, string>;
}

export interface ImageService {
  /** Writes an upright temporary JPEG without metadata. Rejects if `uri` cannot be decoded. */
  convertToJpeg(uri: string, options: JpegOptions): Promise<ImageFile>;
  /** Returns an `Image` source that sends the headers of `request`. */
  getAuthorizedSource(request: ImageRequest): ImageSourcePropType;
}

export interface CameraHandle {
  /** Resolves with the URI of a temporary image file. */
  takePicture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface CameraService {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface LibraryService {
  requestPermission(): Promise<boolean>;
  /** Resolves with temporary file URIs, or an empty list if the user cancels. */
  pickImages(selectionLimit: number): Promise<string[]>;
  /** Returns, once, a selection that finished after Android destroyed the app's activity. */
  getPendingImages(): Promise<string[]>;
}

/** Dates are `YYYY-MM-DD` strings. */
export interface DatePickerProps {
  date: string;
  minimumDate?: string;
  maximumDate?: string;
  onPick(date: string): void;
  onDismiss(): void;
}

export interface DatePickerService {
  /** A `dialog` picker opens its own window when mounted; an `inline` one needs a container. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}

export interface PdfService {
  /** Prints `html` to a PDF named `fileName` and opens the system share sheet for it. */
  sharePdf(html: string, fileName: string): Promise<void>;
}

/** Everything that the app needs from the device. An entry point builds it and passes it to `App`. */
export interface Services {
  /** Has no trailing slash. */
  apiUrl: string;
  appVersion: string;
  clock: Clock;
  crypto: CryptoService;
  sqlite: SqliteService;
  /** Keys match `[\w.-]+`. Reads reject while the Keychain is locked. */
  secureStore: StringStore;
  keyValueStore: KeyValueStore;
  authBrowser: AuthBrowser;
  links: LinkService;
  network: NetworkService;
  appState: AppStateService;
  webSocket: WebSocketService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  files: FileService;
  images: ImageService;
  camera: CameraService;
  library: LibraryService;
  datePicker: DatePickerService;
  pdf: PdfService;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
