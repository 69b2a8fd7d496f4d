import { noticeTable, type InboxNotice, type Role } from '@moving-quotes/core';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import { showToast } from '@/utils/toast';

import { useUser } from '../account/useUser';
import { destinationOf, subjectOf, useOpenSubject } from './subjects';

/** Shows a notice that the user has asked for, until they have gone to what it is about. */
export function useNoticeToast(
  role: Role,
): (notice: Pick<InboxNotice, 'kind' | 'requestId'>) => void {
  const { t } = useTranslation();
  const { language } = useFormat();
  const toggles = useUser()?.notifications;
  const open = useOpenSubject(role);
  const pathname = usePathname();
  const shown = useRef<{ path: string; hide: () => void }>(undefined);

  useEffect(() => {
    if (shown.current?.path === pathname) shown.current.hide();
  }, [pathname]);

  return (notice) => {
    const entry = noticeTable[notice.kind];
    if (!toggles?.[entry.toggle]) return;
    const subject = subjectOf(notice);
    const { path } = destinationOf(subject, role);
    const view = { label: t('common.view'), onPress: (): void => open(subject) };
    const action = path === pathname ? undefined : view;
    shown.current = { path, hide: showToast({ message: entry[language], action }) };
  };
}
