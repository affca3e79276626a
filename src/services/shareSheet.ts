/** Both methods resolve in the same way whether the user shared or cancelled. */
export interface ShareSheet {
  readonly shareFile: (uri: string, mimeType: string) => Promise<void>;
  readonly shareText: (text: string) => Promise<void>;
}
