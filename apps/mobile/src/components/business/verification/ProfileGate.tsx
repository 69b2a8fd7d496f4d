import type { PartnerProfile } from '@moving-quotes/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingData, Screen, shownData } from '@/components/layout';
import { useGetVerificationQuery } from '@/store';

export const STATUS_SCREEN = '/partner/verification';

type Props = {
  title: string;
  /** Gives the form, or nothing for a partner who has no use for it. */
  children: (profile: PartnerProfile | null) => ReactElement | false | null;
};

/** Waits for the partner's profile, and sends anyone who may not edit it to the status screen. */
export function ProfileGate({ title, children }: Props): ReactElement {
  const query = useGetVerificationQuery();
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
