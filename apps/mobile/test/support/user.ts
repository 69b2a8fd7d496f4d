import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits only to catch hangs; a busy machine must never fail a test. */
export const WAIT = { timeout: 30_000, interval: 100 };

/** Matches a name that begins with this text, such as a card's title before its detail. */
export const startingWith = (text: string) =>
  new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

/** Taps the topmost control of this name, once it takes taps. */
export async function tap(name: Name, role = 'button') {
  const control = await waitFor(() => {
    const found = screen.getAllByRole(role, { name }).at(-1)!;
    expect(found).toBeEnabled();
    return found;
  }, WAIT);
  await userEvent.press(control);
}

export async function fillIn(label: string, text: string) {
  const field = await waitFor(() => {
    const inputs = screen.getAllByLabelText(label).filter(({ type }) => `${type}` === 'TextInput');
    expect(inputs).not.toEqual([]);
    return inputs.at(-1)!;
  }, WAIT);
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
}

export const see = (text: Name) => screen.findAllByText(text, {}, WAIT);
