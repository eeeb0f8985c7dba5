import { Text } from 'react-native';

import type { HtmlPreviewProps } from '@/services/WebViewPreview';

function SourcePreview({ html, label }: HtmlPreviewProps) {
  return <Text aria-label={label}>{html}</Text>;
}

export function createFakeDocuments() {
  const sharedDocuments: { html: string; fileName: string }[] = [];

  return {
    sharedDocuments,
    HtmlPreview: SourcePreview,
    readFont: async () => 'data:font/ttf;base64,AAAA',
    readImage: jest.fn(async (url: string) => `data:image/png;base64,${btoa(url)}`),
    printPdf: jest.fn(async (html: string, fileName: string) => ({
      file: new File(['%PDF-1.7\n'], fileName, { type: 'application/pdf' }),
      openShareSheet: async () => void sharedDocuments.push({ html, fileName }),
    })),
  };
}
