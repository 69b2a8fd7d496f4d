import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Provider } from 'react-redux';
import { z } from 'zod';

import { PendingTile } from '@/components/business/uploads/PendingTile';
import { UploadPrompts } from '@/components/business/uploads/UploadPrompts';
import { AddPhotoTile } from '@/components/ui';
import { i18n } from '@/i18n';
import { createStore, type Store } from '@/store/createStore';
import { draftChanged } from '@/store/slices/drafts';
import { signedIn, signedOut } from '@/store/slices/session';

import { images } from './support/images';
import { network, type Call, type Reply } from './support/network';
import { useDraft } from '@/hooks/forms/useDraft';
import { useUploads } from '@/hooks/uploads/useUploads';

const { t } = i18n;
const DRAFT = { name: 'move', version: 1, schema: z.array(z.string()) };

function Field({ kind }: { kind: 'photo' | 'document' }) {
  const { draft = [], save } = useDraft(DRAFT);
  const uploads = useUploads({
    draft: DRAFT.name,
    field: 'files',
    kind,
    room: 5 - draft.length,
    onUploaded: (url) => save((urls = []) => [...urls, url]),
  });
  return (
    <>
      <AddPhotoTile label="Add" onPress={uploads.add} />
      {uploads.pending.map((upload) => (
        <PendingTile key={upload.id} upload={upload} label="File" uploads={uploads} />
      ))}
      <UploadPrompts uploads={uploads} />
    </>
  );
}

let store: Store;
let calls: (Call & { answer: (reply: Reply) => void })[];

const pass = (seconds = 0) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const signInAs = (id: string) => store.dispatch(signedIn({ token: id, user: { id } } as never));
const savedUrls = () => store.getState().drafts.byName.move?.value;
const sentFiles = () => calls.map(({ body }) => body.formData![0]!.uri);
const meters = () => screen.queryAllByLabelText(t('uploads.sending', { name: 'File' }));
const retryButton = () =>
  screen.queryByRole('button', { name: t('uploads.retry', { name: 'File' }) });

async function open(kind: 'photo' | 'document' = 'photo') {
  render(<Field kind={kind} />, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await pass();
}

async function pick(source: 'camera' | 'library' | 'files', ...assets: object[]) {
  const pickers = {
    camera: ImagePicker.launchCameraAsync,
    library: ImagePicker.launchImageLibraryAsync,
    files: getDocumentAsync,
  };
  jest.mocked(pickers[source]).mockResolvedValue({ canceled: false, assets } as never);
  fireEvent.press(screen.getByRole('button', { name: 'Add' }));
  fireEvent.press(screen.getByText(t(`uploads.source.${source}`)));
  await pass();
}

async function answer(status: number, body: object) {
  calls.at(-1)!.answer({ status, text: JSON.stringify(body) });
  await pass();
}

const photo = (name: string, mimeType = 'image/heic') => ({ uri: `file:///${name}`, mimeType });

beforeEach(() => {
  jest.useFakeTimers();
  store = createStore();
  signInAs('a');
  calls = [];
  Object.assign(images, { size: { width: 4032, height: 3024 }, saved: [], mostUnreleased: 0 });
  jest
    .spyOn(network, 'send')
    .mockImplementation((call) => new Promise((answer) => calls.push({ ...call, answer })));
});

afterEach(async () => {
  act(() => void store.dispatch(signedOut()));
  await pass(2);
});

test('photos are converted one at a time, released, and kept in the order of their picking', async () => {
  await open();
  await pick('library', photo('1'), photo('2'), photo('3'));
  for (const url of ['/1', '/2', '/3']) await answer(200, { url });

  expect(savedUrls()).toEqual(['/1', '/2', '/3']);
  expect(images.saved).toEqual(Array(3).fill({ width: 2400, height: 1800, format: 'jpeg' }));
  expect(images).toMatchObject({ unreleased: 0, mostUnreleased: 3 });
});

test('an upload outlasts its screen, counts towards the limit, and lands in the draft', async () => {
  await open();
  await pick('library', photo('1'), photo('2'));
  await answer(503, {});
  screen.unmount();

  await open();
  expect([meters().length, retryButton()]).toEqual([1, expect.anything()]);
  await pick('library', ...['3', '4', '5', '6'].map((name) => photo(name)));
  expect(store.getState().uploads).toHaveLength(5);
  fireEvent.press(retryButton()!);
  screen.unmount();

  for (const url of ['/2', '/3', '/4', '/5', '/1']) await answer(200, { url });
  expect(savedUrls()).toEqual(['/2', '/3', '/4', '/5', '/1']);
});

test("an upload neither lands in the next account's draft nor travels with its token", async () => {
  await open();
  await pick('library', photo('1'), photo('2'));
  act(() => void signInAs('b'));
  await answer(200, { url: '/1' });

  expect(savedUrls()).toBeUndefined();
  expect(calls.map(({ headers }) => headers.authorization)).toEqual(['Bearer a']);
  expect(meters()).toEqual([]);
});

test('discarding the draft stops its uploads', async () => {
  await open();
  await pick('library', photo('1'));
  act(() => void store.dispatch(draftChanged({ ownerId: 'a', name: DRAFT.name })));
  await pass(1);
  expect(calls[0]!.signal.aborted).toBe(true);
  expect(savedUrls()).toBeUndefined();
});

test('an upload may take minutes, but times out after 15 s without progress', async () => {
  await open();
  await pick('library', photo('1'));
  for (let sent = 1; sent < 10; sent++) {
    await pass(14);
    act(() => calls[0]!.onProgress(sent, 10));
  }
  expect(meters()).toHaveLength(1);

  await pass(15);
  expect(screen.getByText(t('problems.timeout'))).toBeOnTheScreen();
  expect(retryButton()).toBeOnTheScreen();
});

test('a saved document goes untouched, and a refused PDF says why and offers no Retry', async () => {
  await open('document');
  await pick('library', photo('scan.png', 'image/png'));
  await answer(200, { url: '/1' });
  await pick('files', photo('permit.jpg', 'image/jpeg'));
  await answer(200, { url: '/2' });
  await pick('files', photo('locked.pdf', 'application/pdf'));
  await answer(415, { code: 'pdf_locked' });

  expect(images.saved).toEqual([]);
  expect(screen.getByText(t('problems.pdf_locked'))).toBeOnTheScreen();
  expect(retryButton()).toBeNull();

  await pick('files', { ...photo('huge.pdf', 'application/pdf'), size: 16 * 1024 ** 2 });
  expect(screen.queryByText(t('problems.pdf_locked'))).toBeNull();
  expect(screen.getByText(t('problems.upload_too_large'))).toBeOnTheScreen();
  expect(sentFiles()).toEqual(['file:///scan.png', 'file:///permit.jpg', 'file:///locked.pdf']);
});

test('a long screenshot that must be shrunk keeps its width and its transparency', async () => {
  images.size = { width: 1440, height: 16_000 };
  await open('document');
  await pick('library', { ...photo('long.png', 'image/png'), fileSize: 20e6 });
  expect(images.saved).toEqual([{ width: 1080, height: 12_000, format: 'png' }]);
});

test.each(['photo', 'document'] as const)(
  'a refused camera is explained, and a %s still comes from the library',
  async (kind) => {
    jest
      .mocked(ImagePicker.requestCameraPermissionsAsync)
      .mockResolvedValueOnce({ granted: false } as never);
    await open(kind);
    await pick('camera', photo('never'));
    expect(screen.getByText(t(`uploads.whyWanted.${kind}`))).toBeOnTheScreen();

    await pick('library', photo('1'));
    expect(sentFiles()).toEqual(['file:///1']);
    expect(screen.queryByText(t('uploads.cameraRefused'))).toBeNull();
  },
);

test('a photo picked just before Android killed the app is uploaded afterwards', async () => {
  await open();
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockReturnValue(new Promise(() => undefined));
  fireEvent.press(screen.getByRole('button', { name: 'Add' }));
  fireEvent.press(screen.getByText(t('uploads.source.library')));
  await pass();
  screen.unmount();

  jest
    .mocked(ImagePicker.getPendingResultAsync)
    .mockResolvedValueOnce({ assets: [photo('1')] } as never);
  await open();
  expect(sentFiles()).toEqual(['file:///1']);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
