import type { PdfService } from '@/platform/types';

/** Opens the browser's print dialog, which proposes the document title as the PDF's name. */
export const pdf: PdfService = {
  async sharePdf(html, fileName) {
    const printWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    printWindow?.addEventListener('load', () => {
      printWindow.document.title = fileName;
      printWindow.print();
    });
  },
};
