import type { HapticFeedback, SystemService } from '../../src/services/SystemService';
import { Listeners } from './Listeners';
import type { MemoryFileStore } from './MemoryFileStore';

type AppState = 'foreground' | 'background';

/** A phone whose settings are fields and whose calls are recorded. */
export class FakeSystem implements SystemService {
  languageTags = ['en-GB'];
  country = 'GB';
  /** When false, opening any URL other than a web page is rejected. */
  areNetworkAppsInstalled = true;
  /** The content of the document that the user picks; null cancels the picker. */
  pickedDocument: Uint8Array | null = null;

  clipboardText = '';
  readonly calls: { method: 'copyText' | 'openUrl' | 'openAppSettings'; value?: string }[] = [];
  readonly haptics: HapticFeedback[] = [];
  readonly sharedFiles: { path: string; mimeType: string; bytes: Uint8Array }[] = [];

  private readonly appStateListeners = new Listeners<AppState>();
  private readonly linkListeners = new Listeners<string>();
  private pendingLink: string | null = null;

  constructor(private readonly fileStore: MemoryFileStore) {}

  createUuid(): string {
    return crypto.randomUUID();
  }

  getAppVersion(): string {
    return '1.0.0';
  }

  getLanguageTags(): string[] {
    return this.languageTags;
  }

  getCountry(): string {
    return this.country;
  }

  uses24HourClock(): boolean {
    return true;
  }

  playHaptic(feedback: HapticFeedback): void {
    this.haptics.push(feedback);
  }

  async copyText(text: string): Promise<void> {
    this.calls.push({ method: 'copyText', value: text });
    this.clipboardText = text;
  }

  async openUrl(url: string): Promise<void> {
    this.calls.push({ method: 'openUrl', value: url });
    if (!this.areNetworkAppsInstalled && !url.startsWith('https://'))
      throw new Error(`No app handles ${url}.`);
  }

  async openAppSettings(): Promise<void> {
    this.calls.push({ method: 'openAppSettings' });
  }

  async shareFile(path: string, mimeType: string): Promise<void> {
    this.sharedFiles.push({ path, mimeType, bytes: this.fileStore.getFile(path) });
  }

  async pickDocument(destinationPath: string): Promise<boolean> {
    if (!this.pickedDocument) return false;
    await this.fileStore.appendBytes(destinationPath, this.pickedDocument);
    return true;
  }

  subscribeToLinks(listener: (url: string) => void): () => void {
    if (this.pendingLink) listener(this.pendingLink);
    this.pendingLink = null;
    return this.linkListeners.subscribe(listener);
  }

  subscribeToAppState(listener: (appState: AppState) => void): () => void {
    return this.appStateListeners.subscribe(listener);
  }

  /** A link that arrives before anyone subscribes is delivered to the first subscriber. */
  emitLink(url: string): void {
    if (this.linkListeners.isEmpty) this.pendingLink = url;
    this.linkListeners.emit(url);
  }

  emitAppState(appState: AppState): void {
    this.appStateListeners.emit(appState);
  }
}
