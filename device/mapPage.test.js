import { render, screen } from '@testing-library/react-native';

import { PageView, loadHtml } from './mapPage';

jest.mock('../assets/map.html', () => 7);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-asset', () => ({
  Asset: { loadAsync: async (moduleId) => [{ localUri: `file:///assets/${moduleId}` }] },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ text: async () => `content of ${uri}` })),
}));

it('reads the page from its local asset file', async () => {
  expect(await loadHtml()).toBe('content of file:///assets/7');
});

it('gives the WebView static HTML and no URL', () => {
  render(<PageView html="<p>" />);

  expect(screen.UNSAFE_getByType('WebView').props.source).toEqual({ html: '<p>' });
});
