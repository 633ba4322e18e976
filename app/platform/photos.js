import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { discardFile } from './files';

const OPTIONS = { mediaTypes: ['images'], quality: 1 };

const photoOf = ({ canceled, assets }) => (canceled ? null : assets[0]);

export const photos = {
  async take() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? photoOf(await launchCameraAsync(OPTIONS)) : { isDenied: true };
  },
  // The system's picker hands over one copy, and needs no permission.
  choose: async () => photoOf(await launchImageLibraryAsync(OPTIONS)),
  discard: ({ uri }) => discardFile(uri),
};
