import { Asset } from 'expo-asset';

export async function loadHtml() {
  const response = await fetch(Asset.fromModule(require('../../assets/map.html')).uri);
  return response.text();
}

export function PageView({ html }) {
  return (
    <iframe title="Map" sandbox="allow-scripts" srcDoc={html} style={{ flex: 1, border: 0 }} />
  );
}
