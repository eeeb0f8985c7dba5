import { type ReactNode, useMemo } from 'react';
import { WebView } from 'react-native-webview';

export interface HtmlPreviewProps {
  html: string;
  label: string;
}

/** Shows self-contained html, scaled to the view's width, with pinch to zoom. */
export function WebViewPreview({ html, label }: HtmlPreviewProps): ReactNode {
  const source = useMemo(() => ({ html }), [html]);
  return (
    <WebView
      aria-label={label}
      source={source}
      javaScriptEnabled={false}
      textZoom={100}
      dataDetectorTypes={['none']}
    />
  );
}
