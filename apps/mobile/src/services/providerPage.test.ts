import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { providerPage } from './providerPage';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

const browser = jest.mocked(openAuthSessionAsync);

it("waits for the app's own link, and gives its query without a provider's fragment", async () => {
  browser.mockResolvedValue({ type: 'success', url: 'movingquotes://social-return?ticket=abc#_' });
  expect(await providerPage.open('https://id.example.com')).toBe('ticket=abc');
  expect(browser).toHaveBeenCalledWith('https://id.example.com', 'movingquotes://social-return');
});

it('gives nothing if the user closes the browser', async () => {
  browser.mockResolvedValue({ type: WebBrowserResultType.CANCEL });
  expect(await providerPage.open('https://id.example.com')).toBeUndefined();
});
