import AsyncStorage from '@react-native-async-storage/async-storage';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

/** Enough to read the small print of a certificate. */
const LONGEST_SIDE = 2400;

/** Android may kill the app while the picker is open; this remembers what the photos were for. */
const PURPOSE_KEY = 'picking-photos-for';

function urisOf({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

/** Asks for permission if need be, then opens the picker. Cancelling gives no photos. */
export async function pickPhotos(purpose: string, limit: number): Promise<string[] | 'refused'> {
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) return 'refused';
  await AsyncStorage.setItem(PURPOSE_KEY, purpose);
  const picked = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  await AsyncStorage.removeItem(PURPOSE_KEY);
  return urisOf(picked);
}

/** The photos that were picked for this purpose just before the app was killed. */
export async function recoverPhotos(purpose: string): Promise<string[]> {
  if ((await AsyncStorage.getItem(PURPOSE_KEY)) !== purpose) return [];
  await AsyncStorage.removeItem(PURPOSE_KEY);
  const pending = await ImagePicker.getPendingResultAsync();
  return pending && 'assets' in pending ? urisOf(pending) : [];
}

/** iOS hands over HEIC, which the server cannot read, and any camera's photo is needlessly large. */
export async function toJpeg(uri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  const { width, height } = await editor.renderAsync();
  if (Math.max(width, height) > LONGEST_SIDE) {
    editor.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await editor.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  return saved.uri;
}
