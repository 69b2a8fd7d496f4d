import type { PartnerProfile } from '@moving-quotes/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingData, Screen, shownData, type QueryState } from '@/components/layout';

export const STATUS_SCREEN = '/partner/verification';

type Props = {
  title: string;
  query: QueryState<PartnerProfile | null>;
  /** Gives the form, or nothing for a partner who has no use for it. */
  children: (profile: PartnerProfile | null) => ReactElement | false | null;
};

/** Waits for the partner's profile, and sends anyone who may not edit it to the status screen. */
export function ProfileGate({ title, query, children }: Props): ReactElement {
  const profile = shownData(query);
  if (profile === undefined) {
    return (
      <Screen title={title} back={STATUS_SCREEN}>
        <MissingData query={query} />
      </Screen>
    );
  }
  const form = profile?.verification !== 'suspended' && children(profile);
  return form || <Redirect href={STATUS_SCREEN} />;
}
