export interface Links {
  openInBrowser(url: string): Promise<void>;
  /** This app's page in the phone's settings. */
  openSettings(): Promise<void>;
}
