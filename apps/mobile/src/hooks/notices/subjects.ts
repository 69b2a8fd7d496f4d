import { noticeTable, type InboxNotice, type Role } from '@moving-quotes/core';
import { router, useNavigationContainerRef, type Href } from 'expo-router';
import { useCallback } from 'react';

import { aroundRequest, aroundVerification, listOf, type Tag } from '@/store/api/tags';

/** What a notice is about, as a push carries it. */
export type Subject = { opens: (typeof noticeTable)['won']['opens']; requestId?: string };

export function subjectOf({ kind, requestId }: Pick<InboxNotice, 'kind' | 'requestId'>): Subject {
  return { opens: noticeTable[kind].opens, requestId };
}

/** The screen that shows a subject, and the data on it. */
export function destinationOf(
  { opens, requestId }: Subject,
  role: Role,
): { path: Extract<Href, string>; tags: Tag[] } {
  switch (opens) {
    case 'inquiries':
      return { path: '/settings/inquiries', tags: [listOf('Inquiry')] };
    case 'verification':
      return { path: '/partner/verification', tags: aroundVerification };
    case 'request':
      return requestId && role !== 'operator'
        ? { path: `/${role}/requests/${requestId}`, tags: aroundRequest(requestId) }
        : { path: `/${role}`, tags: [listOf('Request')] };
  }
}

type Navigator = { routes: { name: string; params?: object; state?: Navigator }[] };

/** The address of every screen that is open, also beneath others. */
function openPaths({ routes }: Navigator, base = ''): string[] {
  return routes.flatMap(({ name, params = {}, state }) => {
    const id = 'id' in params ? String(params.id) : '';
    const path = `${base}/${name}`.replace('[id]', id).replace(/\/(__root|\(\w+\)|index$)/g, '');
    return state ? openPaths(state, path) : path;
  });
}

/** Goes back to the subject's screen where it is open already, so that none is stacked twice. */
export function useOpenSubject(role: Role): (subject: Subject) => void {
  const navigation = useNavigationContainerRef();
  return useCallback(
    (subject) => {
      const { path } = destinationOf(subject, role);
      if (openPaths(navigation.getRootState()).includes(path)) router.dismissTo(path);
      else router.navigate(path);
    },
    [navigation, role],
  );
}
