import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

export type PickSource = 'camera' | 'library' | 'files';

/** A picker does not always know a file's type or size. */
export type PickedFile = { uri: string; source: PickSource; mimeType?: string; bytes?: number };

export const PDF_TYPE = 'application/pdf';

/** Android may kill the app while a picker is open; this remembers what the photos were for. */
const PURPOSE_KEY = 'picking-photos-for';

function filesOf({ assets }: ImagePicker.ImagePickerResult, source: PickSource): PickedFile[] {
  return (assets ?? []).map(({ uri, mimeType, fileSize }) => ({
    uri,
    source,
    mimeType,
    bytes: fileSize,
  }));
}

// The system's own library and file pickers hand over only what is picked, and need no permission.
const pickers: Record<PickSource, (limit: number) => Promise<PickedFile[] | 'refused'>> = {
  async camera() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'refused';
    return filesOf(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }), 'camera');
  },
  async library(limit) {
    const picked = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    return filesOf(picked, 'library');
  },
  async files() {
    const { assets } = await getDocumentAsync({ type: ['image/*', PDF_TYPE], base64: false });
    return (assets ?? []).map(({ uri, mimeType, size }) => ({
      uri,
      source: 'files',
      mimeType,
      bytes: size,
    }));
  },
};

/** Opens a picker. Cancelling gives no files. */
export async function pickFiles(
  source: PickSource,
  limit: number,
  purpose: string,
): Promise<PickedFile[] | 'refused'> {
  await AsyncStorage.setItem(PURPOSE_KEY, purpose);
  try {
    return await pickers[source](limit);
  } finally {
    await AsyncStorage.removeItem(PURPOSE_KEY);
  }
}

/** The photos that were picked for this purpose just before the app was killed. */
export async function recoverFiles(purpose: string): Promise<PickedFile[]> {
  if ((await AsyncStorage.getItem(PURPOSE_KEY)) !== purpose) return [];
  await AsyncStorage.removeItem(PURPOSE_KEY);
  const pending = await ImagePicker.getPendingResultAsync();
  return pending && 'assets' in pending ? filesOf(pending, 'library') : [];
}
