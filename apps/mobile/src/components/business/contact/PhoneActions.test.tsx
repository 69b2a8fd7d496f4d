import { render, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import '@/i18n';

import { tap } from '../../../../test/support/user';
import { PhoneActions } from './PhoneActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => false) }));

describe('9. Calling a partner, on a phone', () => {
  it('opens the dialer with the number as it is dialled in Korea', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    render(<PhoneActions phone="+8215880000" />);

    await tap('Call');

    await waitFor(() => expect(openURL).toHaveBeenCalledWith('tel:15880000'));
    expect(screen.queryByText('Copy')).toBeNull();
  });

  it('shows the number to copy when there is no dialer', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No app can open tel:'));
    render(<PhoneActions phone="+8221234567" />);

    await tap('Call');
    await tap('Copy');

    expect(screen.getByText('02-123-4567')).toBeTruthy();
    expect(setStringAsync).toHaveBeenCalledWith('02-123-4567');
  });
});
