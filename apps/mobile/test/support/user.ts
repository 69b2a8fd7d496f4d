import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

type Name = string | RegExp;

/** Waits only to catch hangs; a busy machine must never fail a test. */
export const WAIT = { timeout: 30_000, interval: 100 };

/** Matches a name that begins with this text, such as a card's title before its detail. */
export const startingWith = (text: string) =>
  new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

/** A dialog or a sheet covers everything else. */
function inReach() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return modal ? within(modal) : screen;
}

/** Taps the last control of this name, once it takes taps. */
export const tap = (name: Name, role = 'button') =>
  waitFor(() => {
    const control = inReach().getAllByRole(role, { name }).at(-1)!;
    expect(control).toBeEnabled();
    // In the same tick, since a reply from the server may replace the control.
    fireEvent.press(control);
  }, WAIT);

export const fillIn = (label: string, text: string) =>
  waitFor(() => {
    const field = inReach()
      .getAllByLabelText(label)
      .findLast(({ type }) => `${type}` === 'TextInput')!;
    fireEvent.changeText(field, text);
    fireEvent(field, 'blur');
  }, WAIT);

export const see = (text: Name) => screen.findAllByText(text, {}, WAIT);
