import type { Notifications } from '@moving-quotes/core';
import { useState } from 'react';

import { useUpdateAccountMutation } from '@/store';

import { useWrite } from '../forms/useWrite';
import { useUser } from './useUser';

/** Shows the wanted value at once, and goes back to the saved one if saving fails. */
export function useNotificationSwitch(name: keyof Notifications): {
  value: boolean;
  onChange: (isOn: boolean) => void;
} {
  const saved = useUser()?.notifications[name] ?? false;
  const [wanted, setWanted] = useState<boolean>();

  const save = useWrite(useUpdateAccountMutation(), {
    onDone({ notifications }) {
      // It was switched again while this call ran.
      if (wanted !== undefined && wanted !== notifications[name]) onChange(wanted);
      else setWanted(undefined);
    },
    onFailed: () => setWanted(undefined),
  });

  function onChange(isOn: boolean): void {
    setWanted(isOn);
    save.run({ body: { notifications: { [name]: isOn } } });
  }

  return { value: wanted ?? saved, onChange };
}
