/**
 * Both methods resolve in the same way whether the user shared or cancelled. Android rejects a
 * call while another share sheet is open.
 */
export interface ShareSheet {
  readonly shareFile: (uri: string, mimeType: string) => Promise<void>;
  readonly shareText: (text: string) => Promise<void>;
}
