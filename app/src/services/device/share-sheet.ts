export interface ShareSheet {
  /** Offers the text as a UTF-8 file. False if the member closes the sheet. */
  shareCsv(fileName: string, text: string): Promise<boolean>;
  shareText(message: string): Promise<void>;
}
