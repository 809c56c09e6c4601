/** Incoming `oncemore://` links and links that leave the app. */
export interface Links {
  /** The link that started the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` for each link that arrives later. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
  /** Opens `url` in the system browser or in the app that handles it. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
