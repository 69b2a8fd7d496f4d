/** The phone's side of files with a `.web` sibling, where it is too small for a test file of its own. */
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as SystemUI from 'expo-system-ui';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { Animated, Appearance, ScrollView, Text } from 'react-native';
import * as Reanimated from 'react-native-reanimated';

import { RowList } from '@/components/layout/RowList';
import { Motion } from '@/components/ui/Motion';
import { TableScroller } from '@/components/ui/TableScroller';
import { motions } from '@/design-system';
import { fonts } from '@/design-system/fonts';
import { watchConnection } from '@/services/connection';
import { shell } from '@/services/shell';
import { attemptStash } from '@/services/signInAttempt';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

test('connection: an unknown state counts as online, and our own server is the probe', async () => {
  const report = jest.fn();
  watchConnection(report);
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  for (const [isConnected, isInternetReachable] of [
    [null, null],
    [true, false],
    [false, null],
    [true, true],
  ]) {
    listener({ isConnected, isInternetReachable } as never);
  }
  expect(report.mock.calls.flat()).toEqual([true, false, false, true]);

  const [{ reachabilityUrl, reachabilityTest }] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(reachabilityUrl).toBe('/health');
  expect(await reachabilityTest!({ ok: true, status: 200 } as Response)).toBe(true);
});

test("shell: the theme reaches the system's own parts, and a crash renders again", () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();
  for (const appearance of ['dark', 'system'] as const) {
    shell.applyTheme({ appearance, canvas: '#071316', language: 'ko', title: '' });
  }
  expect(setColorScheme.mock.calls.flat()).toEqual(['dark', 'unspecified']);
  expect(SystemUI.setBackgroundColorAsync).toHaveBeenCalledWith('#071316');

  const renderAgain = jest.fn();
  shell.recover(renderAgain);
  expect(renderAgain).toHaveBeenCalled();
});

test('signInAttempt: a number being confirmed is not kept on the device', () => {
  attemptStash.write({ phone: '+821012345678' });
  expect(attemptStash.read()).toEqual({});
});

test('fonts: every family is loaded, from a shipped file that a phone can read', () => {
  const families = Object.values(fonts.families);
  expect(Object.keys(fonts.sources)).toEqual(families);
  expect(readdirSync(path.join(__dirname, '../assets/fonts'))).toEqual(
    expect.arrayContaining(families.map((family) => `${family}.ttf`)),
  );
});

test('RowList: a long list draws only the rows in view, and a new first row among them', async () => {
  const rows = Array.from({ length: 500 }, (_, index) => `row ${index}`);
  const list = (data: string[]) => (
    <RowList data={data} keyExtractor={String} renderItem={({ item }) => <Text>{item}</Text>} />
  );
  render(list(rows));
  await screen.findByText('row 5');
  expect(screen.queryByText('row 100')).toBeNull();

  screen.rerender(list(['new row', ...rows]));
  await screen.findByText('new row');
  expect(screen.UNSAFE_getByType(ScrollView).props.maintainVisibleContentPosition).toBeUndefined();
  await act(async () => undefined);
});

test.each([
  [false, expect.objectContaining({ animationName: motions.slideUp.keyframes })],
  [true, false],
])('Motion: plays unless the user wants less motion (%s)', (isReduced, playing) => {
  jest.mocked(Reanimated.useReducedMotion).mockReturnValue(isReduced);
  render(<Motion animation="slideUp" />);
  expect(screen.UNSAFE_getByType(Reanimated.default.View as never).props.style).toContainEqual(
    playing,
  );
});

test('TableScroller: the pinned column follows the sideways scroll, which is reported', () => {
  const onScrollX = jest.fn();
  render(
    <TableScroller
      label="Quotes"
      width={900}
      head={null}
      foot={null}
      body={(pinLeft) => <Animated.View testID="pinned" style={pinLeft} />}
      onScrollX={onScrollX}
    />,
  );
  fireEvent.scroll(screen.getByLabelText('Quotes'), { nativeEvent: { contentOffset: { x: 120 } } });
  expect(onScrollX).toHaveBeenCalledWith(120);

  // The native driver moves the column, by the value that the scroll event is mapped to.
  const [pinned] = screen.UNSAFE_getAllByType(Animated.View);
  const [{ nativeEvent }] = screen.UNSAFE_getByType(Animated.ScrollView).props.onScroll._argMapping;
  expect(pinned!.props.style.transform[0].translateX).toBe(nativeEvent.contentOffset.x);
});
