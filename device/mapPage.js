import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { WebView } from 'react-native-webview';

/** Resolves with the HTML of the bundled map. */
export async function loadHtml() {
  const [asset] = await Asset.loadAsync(require('../assets/map.html'));
  return new File(asset.localUri).text();
}

export function PageView({ html, style }) {
  return (
    <WebView
      source={{ html }}
      // Static HTML needs the wildcard. The page has no links, and its policy forbids all requests.
      originWhitelist={['*']}
      scrollEnabled={false}
      style={style}
    />
  );
}
