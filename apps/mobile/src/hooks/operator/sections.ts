import { MINUTE } from '@moving-quotes/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsWide } from '@/components/layout';
import { useGetQueueCountsQuery } from '@/store';

/** `inMore` sections have no room in a phone's tab bar, and are listed under More. */
const SECTIONS = [
  { name: 'index', label: 'queue', icon: 'shield-checkmark', queue: 'verifications' },
  { name: 'rechecks', label: 'rechecks', icon: 'calendar', queue: 'rechecks', inMore: true },
  { name: 'partners', label: 'partners', icon: 'people' },
  { name: 'inquiries', label: 'inquiries', icon: 'chatbubbles', queue: 'inquiries' },
  { name: 'reports', label: 'reports', icon: 'flag', queue: 'reports', inMore: true },
  { name: 'deletions', label: 'deletions', icon: 'trash', queue: 'deletions', inMore: true },
  { name: 'decisions', label: 'decisions', icon: 'receipt', inMore: true },
] as const;

// The socket tells of every change but one: an approval grows old with no event.
const POLL = { pollingInterval: 10 * MINUTE };

type Section = Pick<(typeof SECTIONS)[number], 'name' | 'icon'> & {
  label: string;
  /** How many items wait there. */
  count: number;
  inMore: boolean;
};

/** The parts of the operator's console. */
export function useSections(): Section[] {
  const { t } = useTranslation();
  const counts = useGetQueueCountsQuery(undefined, POLL).data;
  return SECTIONS.map((section) => ({
    name: section.name,
    icon: section.icon,
    label: t(`tabs.${section.label}`),
    count: counts && 'queue' in section ? counts[section.queue] : 0,
    inMore: 'inMore' in section,
  }));
}

/** The way back from a section that is listed under More. Side navigation needs none. */
export function useBackToMore(): (() => void) | undefined {
  return useIsWide() ? undefined : (): void => router.navigate('/operator/more');
}
