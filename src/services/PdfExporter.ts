import type { ExportLocation } from './FileStore';

export interface PdfRequest {
  /**
   * A complete HTML document. Its CSS `@page` rule declares the same size and margin. iOS does not
   * repeat a `<thead>` across pages, and backgrounds need `print-color-adjust: exact`.
   */
  html: string;
  /** The file name without a directory or extension. */
  fileName: string;
  /** Page dimensions in points. */
  pageWidth: number;
  pageHeight: number;
  pageMargin: number;
}

export interface PdfExporter {
  /** Renders the PDF offline and returns its location, for `ShareSheet.shareFile`. */
  exportPdf(request: PdfRequest): Promise<ExportLocation>;
}
