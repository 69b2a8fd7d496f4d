import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { i18n } from '@/i18n';

import { ZoomablePhoto } from './ZoomablePhoto';

const { t } = i18n;
const image = () => screen.UNSAFE_getByType(Image);

function layOut() {
  render(<ZoomablePhoto url="/uploads/1" label="Permit" />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });
}

function show(width: number, height: number) {
  layOut();
  fireEvent(image(), 'load', { source: { width, height } });
}

function placement() {
  const { width, height, transform } = StyleSheet.flatten(screen.getByTestId('zoomed').props.style);
  return Object.assign({ width, height }, ...transform);
}

async function gesture(testId: string, ...events: object[]) {
  await act(async () => undefined);
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

test('a double tap and a pinch zoom under the fingers', async () => {
  show(800, 1200);
  await gesture('double-tap', { x: 100, y: 200 });
  expect(placement()).toMatchObject({ scale: 2.5, translateX: -150, translateY: -300 });

  show(800, 1200);
  const pinch = { focalX: 400, focalY: 0, scale: 2 };
  await gesture('pinch', { state: State.BEGAN }, { ...pinch, state: State.ACTIVE }, pinch);
  expect(placement()).toMatchObject({ scale: 2, translateX: -400, translateY: 0 });
});

test('a long document fills the width, starts at its top, and is dragged no further than its end', async () => {
  show(1700, 8500);
  expect(placement()).toMatchObject({ width: 400, height: 2000, translateY: 0 });
  await gesture(
    'drag',
    { state: State.BEGAN },
    { state: State.ACTIVE, translationY: 0 },
    { translationY: -9000 },
  );
  expect(placement()).toMatchObject({ translateY: -1400 });
});

test('a sideways photo is turned, and fitted anew', () => {
  show(1200, 800);
  fireEvent.press(screen.getByRole('button', { name: t('uploads.rotate') }));
  expect(placement()).toMatchObject({ width: 400, height: 600 });
});

test('a photo that failed to load is loaded again', async () => {
  layOut();
  fireEvent(image(), 'error');
  const retry = screen.getByRole('button', { name: t('common.retry') });
  await waitFor(() => expect(retry).toBeEnabled());
  fireEvent.press(retry);
  expect(image().props.source).toEqual({ uri: '/uploads/1' });
});
