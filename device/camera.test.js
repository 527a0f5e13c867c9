import * as ImagePicker from 'expo-image-picker';

import { pickFromLibrary, requestPermission, takePendingResult, takePhoto } from './camera';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/1.jpg' }] };

it('reports a denied permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await requestPermission()).toBe(false);
});

it('returns no URIs when the camera is cancelled', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await takePhoto()).toEqual([]);
});

it('limits the library selection', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);

  await pickFromLibrary(4);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 4 }),
  );
});

it.each([
  [PICKED, ['file:///cache/1.jpg']],
  [null, []],
  [{ code: 'E_FAILED', message: 'Failed' }, []],
])('converts the pending result %j to URIs', async (result, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await takePendingResult()).toEqual(expected);
});
