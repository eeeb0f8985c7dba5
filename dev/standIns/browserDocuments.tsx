/** Documents in the browser preview, which has no WebView, PDF file or share sheet. */
import { Asset } from 'expo-asset';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DocumentService } from '@/services/documents';
import type { HtmlPreviewProps } from '@/services/WebViewPreview';

const EMPTY_PDF = '%PDF-1.7\n%%EOF\n';

/** An iframe ignores the viewport meta tag, so this scales it as a WebView would. */
function IframePreview({ html, label }: HtmlPreviewProps): ReactNode {
  const [layout, setLayout] = useState({ width: 1, height: 1 });
  const viewportWidth = Number(/content="width=(\d+)/.exec(html)?.[1]);
  const scale = layout.width / viewportWidth;
  return (
    <View style={styles.frame} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <iframe
        title={label}
        srcDoc={html}
        sandbox="allow-same-origin"
        style={{
          position: 'absolute',
          left: 0,
          border: 0,
          width: viewportWidth,
          height: layout.height / scale || 0,
          transform: `scale(${scale})`,
          transformOrigin: 'top left',
        }}
      />
    </View>
  );
}

async function fetchDataUri(url: string): Promise<string> {
  // A response cached for an <img> has no CORS header.
  const response = await fetch(url, { cache: 'no-store' });
  if (!response.ok) throw new Error(`url=${url} returned status=${response.status}`);
  const blob = await response.blob();
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.readAsDataURL(blob);
  });
}

async function openPrintDialog(html: string): Promise<void> {
  const printWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  printWindow?.addEventListener('load', () => printWindow.print());
}

export const browserDocuments: DocumentService = {
  HtmlPreview: IframePreview,
  readFont: (assetId) => fetchDataUri(Asset.fromModule(assetId).uri),
  readImage: (url) => fetchDataUri(url),
  printPdf: async (html, fileName) => ({
    file: new File([EMPTY_PDF], fileName, { type: 'application/pdf' }),
    openShareSheet: () => openPrintDialog(html),
  }),
};

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
