import type { View } from 'react-native';

export type CaptureTarget = View;

/** A method that creates a file resolves with its URI in the cache directory. */
export interface DocumentRenderer {
  /** Creates a JPEG of `view`, with the pixel size that its layout has on this device. */
  readonly captureImage: (view: CaptureTarget) => Promise<string>;
  /** Resolves with the image at `uri` as a base64 JPEG that is small enough to inline in HTML. */
  readonly encodePhoto: (uri: string) => Promise<string>;
  /** Creates an A4 PDF with page margins. */
  readonly renderPdf: (html: string) => Promise<string>;
  /** Opens the system's print preview. Resolves in the same way on print and on cancel. */
  readonly printPdf: (uri: string) => Promise<void>;
}
