export type HapticFeedback = 'selection' | 'impact' | 'success';

/** Small operating-system calls. Each `subscribe…` method returns its unsubscribe function. */
export interface SystemService {
  createUuid(): string;
  getAppVersion(): string;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  getCountry(): string;
  uses24HourClock(): boolean;
  playHaptic(feedback: HapticFeedback): void;
  copyText(text: string): Promise<void>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the share sheet for a `FileStore` path. Dismissing the sheet is not an error. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Copies the document that the user picks to a `FileStore` path. False when they cancel. */
  pickDocument(destinationPath: string): Promise<boolean>;
  /** Reports `hookline://` links, including the link that launched the app. */
  subscribeToLinks(listener: (url: string) => void): () => void;
  subscribeToAppState(listener: (appState: 'foreground' | 'background') => void): () => void;
}
