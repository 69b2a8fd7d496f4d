import { render, screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';

import '@/i18n';
import { valuesOf } from '@/hooks/verification/applicationForm';

import { DocumentSlot } from './DocumentSlot';

function Slot({ permissionRefused }: { permissionRefused: boolean }) {
  const actions = { pick: jest.fn(), retry: jest.fn(), discard: jest.fn() };
  return (
    <FormProvider {...useForm({ defaultValues: valuesOf(null) })}>
      <DocumentSlot
        kind="transport_permit"
        uploads={{ pending: [], permissionRefused, ...actions }}
      />
    </FormProvider>
  );
}

test('a refused photo permission is explained, and the slot can be tried again', async () => {
  render(<Slot permissionRefused={false} />);
  await screen.findByText('Add photo');
  expect(screen.queryByText('Photo access is off')).toBeNull();

  screen.rerender(<Slot permissionRefused />);
  expect(await screen.findByText(/We need photos of your documents/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add photo: Transport permit' })).toBeEnabled();
});
