import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfService } from './types';

// In points. Only iOS reads this option; Android takes its margins from the HTML's `@page` rule.
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const pdf: PdfService = {
  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
