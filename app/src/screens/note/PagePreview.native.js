import { WebView } from 'react-native-webview';

// Inline HTML needs every origin allowed. The note holds no link and no script.
const ANY_ORIGIN = ['*'];

export default function PagePreview({ html }) {
  return (
    <WebView
      source={{ html }}
      originWhitelist={ANY_ORIGIN}
      javaScriptEnabled={false}
      textZoom={100}
      aria-label="Preview of the note"
    />
  );
}
