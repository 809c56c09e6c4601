import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import { getExportLocation } from '@/services/FileStore';
import type { PdfExporter } from '@/services/PdfExporter';
import { createColors } from '@/theme/colors';

import { getAbsolutePath, moveFile } from './fileSystem';

/** White, in every theme. The library's default on iOS is beige. */
const PAPER_COLOR = createColors('light', 'violet').card;

// iOS takes the margin from `padding`. This keeps WebKit from adding the document's margin to it.
const IOS_PAGE_STYLE = '<style>@page { margin: 0; }</style>';

export const pdfExporter: PdfExporter = {
  async exportPdf({ html, fileName, pageWidth, pageHeight, pageMargin }) {
    const location = getExportLocation(`${fileName}.pdf`);
    const path = getAbsolutePath(location);
    const { filePath } = await generatePDF({
      html: Platform.OS === 'ios' ? html + IOS_PAGE_STYLE : html,
      // Android reads the dimensions as integers.
      width: Math.round(pageWidth),
      height: Math.round(pageHeight),
      padding: pageMargin,
      bgColor: PAPER_COLOR,
    });
    // The library's `fileName` option is not used, because Android appends random digits to it.
    await moveFile(filePath, path);
    return location;
  },
};
