import type { IssueTarget, SubmissionReview } from '@moving-quotes/core';
import type { ReactElement } from 'react';

import { Column } from '@/components/ui';

import { BusinessFacts } from '../verification/Facts';
import { AccountHolder } from './AccountHolder';
import { ChangeMark } from './ChangeMark';
import { HometaxButton } from './HometaxButton';
import { SharedMark } from './SharedMark';

/** The business fields as typed, each with whatever should be read beside it. */
export function TypedFields({ review }: { review: SubmissionReview }): ReactElement {
  const { submission, partner } = review;
  const markOf = (target: IssueTarget): ReactElement => (
    <>
      <ChangeMark review={review} target={target} />
      <SharedMark review={review} target={target} />
      {target === 'representativeName' && (
        <AccountHolder
          account={partner.account}
          representativeName={submission.representativeName}
        />
      )}
    </>
  );
  return (
    <Column gap="sm">
      <BusinessFacts business={submission} markOf={markOf} />
      <HometaxButton bizRegNo={submission.bizRegNo} />
    </Column>
  );
}
