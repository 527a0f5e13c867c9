// Each function resolves with the URIs of temporary files, which is empty if the user cancelled.
import * as ImagePicker from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'], exif: false };

const listUris = (result) => result?.assets?.map((asset) => asset.uri) ?? [];

/** Resolves with whether the camera may be used, asking the user if they have not answered. */
export const requestPermission = async () =>
  (await ImagePicker.requestCameraPermissionsAsync()).granted;

export const takePhoto = async () => listUris(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));

/** The system's photo picker needs no permission. */
export const pickFromLibrary = async (maxCount) =>
  listUris(
    await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    }),
  );

/** Takes the result that arrived after Android destroyed the app behind the camera or picker. */
export const takePendingResult = async () => listUris(await ImagePicker.getPendingResultAsync());
