import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { ComponentType } from 'react';

import type { UploadFile } from './uploadFile';
import { type HtmlPreviewProps, WebViewPreview } from './WebViewPreview';

const A4_SIZE_POINTS = { width: 595, height: 842 };
const PDF_MIME_TYPE = 'application/pdf';
const JPEG_QUALITY = 0.8;

export interface ImageEncoding {
  format: 'jpeg' | 'png';
  maxEdgePixels: number;
}

interface PrintedPdf {
  file: UploadFile;
  /** Resolves when the sheet closes, whether or not the file was sent. */
  openShareSheet(): Promise<void>;
}

export interface DocumentService {
  HtmlPreview: ComponentType<HtmlPreviewProps>;
  /** Returns the bundled TrueType font assetId as a data URI. */
  readFont(assetId: number): Promise<string>;
  /** Returns the image at the absolute url as a data URI. */
  readImage(url: string, encoding: ImageEncoding): Promise<string>;
  printPdf(html: string, fileName: string): Promise<PrintedPdf>;
}

export const expoDocuments: DocumentService = {
  HtmlPreview: WebViewPreview,

  async readFont(assetId) {
    const asset = await Asset.fromModule(assetId).downloadAsync();
    return `data:font/ttf;base64,${await new File(asset.localUri ?? asset.uri).base64()}`;
  },

  async readImage(url, { format, maxEdgePixels }) {
    const source = await Image.loadAsync(url, {
      maxWidth: maxEdgePixels,
      maxHeight: maxEdgePixels,
    });
    const image = await ImageManipulator.manipulate(source).renderAsync();
    const { base64 } = await image.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    return `data:image/${format};base64,${base64}`;
  },

  async printPdf(html, fileName) {
    // Without textZoom, Android applies the phone's font scale and the pages overflow.
    const { uri } = await printToFileAsync({ html, textZoom: 100, ...A4_SIZE_POINTS });
    // A directory per print, because an earlier file with this name may still be uploading.
    const directory = new Directory(Paths.cache, 'documents', randomUUID());
    directory.create({ intermediates: true });
    const file = new File(directory, fileName);
    await new File(uri).move(file);
    return {
      file: { uri: file.uri, name: fileName, type: PDF_MIME_TYPE },
      openShareSheet: () => shareAsync(file.uri, { mimeType: PDF_MIME_TYPE, UTI: 'com.adobe.pdf' }),
    };
  },
};
