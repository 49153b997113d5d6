export interface Lifecycle {
  /** False in the background and behind a locked screen. */
  isForeground(): boolean;
  onForegroundChange(listener: (foreground: boolean) => void): () => void;
  /** The link that launched the app, if one did. */
  launchLink(): Promise<string | null>;
  onLink(listener: (url: string) => void): () => void;
}
