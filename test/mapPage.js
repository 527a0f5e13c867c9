import { Text } from 'react-native';

/** A map adapter that renders the scene's JSON as text. */
export const mapPage = {
  loadHtml: async () => '{{scene}}',
  PageView: ({ html }) => <Text testID="map-scene">{html}</Text>,
};
