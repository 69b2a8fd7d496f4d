import { limits } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ConfirmButton } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useUser } from '@/hooks/account/useUser';

/** Signing out, and deleting any account but an operator's. */
export function AccountExits(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const isOperator = useUser()?.role === 'operator';
  const deletion = useDeleteAccount();
  return (
    <Column gap="sm">
      <Button variant="secondary" label={t('settings.signOut')} onPress={signOut} />
      {!isOperator && (
        <ConfirmButton
          destructive
          variant="plainDanger"
          label={t('settings.delete')}
          question={t('settings.deleteQuestion')}
          message={t('settings.deleteDetail', { days: limits.erasureDays })}
          write={deletion}
          onConfirm={() => deletion.run()}
        />
      )}
    </Column>
  );
}
