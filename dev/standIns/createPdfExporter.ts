import { type FileStore, getExportLocation } from '@/services/FileStore';
import type { PdfExporter } from '@/services/PdfExporter';

/** The file has the name of a PDF and contains the request's HTML. */
export function createPdfExporter(fileStore: FileStore): PdfExporter {
  return {
    async exportPdf({ html, fileName }) {
      const location = getExportLocation(`${fileName}.pdf`);
      await fileStore.writeText(location, html);
      return location;
    },
  };
}
