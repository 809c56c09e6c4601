import type { FileLocation, FileStore } from '@/services/FileStore';
import { PDF_DIRECTORY_NAME, type PdfExporter } from '@/services/PdfExporter';

/** The file has the name of a PDF and contains the request's HTML. */
export function createPdfExporter(fileStore: FileStore): PdfExporter {
  return {
    async exportPdf({ html, fileName }) {
      const location: FileLocation = {
        directory: 'cache',
        name: `${PDF_DIRECTORY_NAME}/${fileName}.pdf`,
      };
      await fileStore.writeText(location, html);
      return location;
    },
  };
}
