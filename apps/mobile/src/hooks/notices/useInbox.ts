import type { InboxNotice } from '@moving-quotes/core';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useOnline } from '@/contexts/online';
import { useListNoticesInfiniteQuery, useMarkNoticesReadMutation } from '@/store';

/** For the bell. Reading a notice marks all older ones too, so the newest one tells. */
export function useBell(role: 'customer' | 'partner'): { hasUnread: boolean; onPress: () => void } {
  const { hasUnread } = useListNoticesInfiniteQuery(undefined, {
    selectFromResult: ({ currentData }) => ({
      hasUnread: currentData?.pages[0]?.items[0]?.read === false,
    }),
  });
  return { hasUnread, onPress: () => router.navigate(`/${role}/inbox`) };
}

/** Marks the notices as read once they are on screen, and tells which were new on this visit. */
export function useReading(notices: InboxNotice[]): (notice: InboxNotice) => boolean {
  const [markRead] = useMarkNoticesReadMutation();
  const isFocused = useIsFocused();
  const online = useOnline();
  const [newIds, setNewIds] = useState<string[]>([]);

  const unread = notices.filter(({ read }) => !read).map(({ id }) => id);
  if (unread.some((id) => !newIds.includes(id))) setNewIds([...new Set([...newIds, ...unread])]);

  const [newest] = unread;
  useEffect(() => {
    if (newest && isFocused && online) void markRead({ id: newest });
  }, [isFocused, online, markRead, newest]);

  return ({ id }) => newIds.includes(id);
}
