import { documentKinds, type IssueTarget, type PartnerProfile } from '@moving-quotes/core';

import { useFindRepeatedDocumentsQuery } from '@/store';

import type { ApplicationValues } from './applicationForm';
import { editsTo, sentValues, touchedFields } from './edits';

export type Edits = {
  /** What differs from the newest submission. */
  edited: IssueTarget[];
  /** What was typed or uploaded again, only to come out the same. */
  repeated: IssueTarget[];
};

export function useEdits(profile: PartnerProfile | null, values: ApplicationValues): Edits {
  const touched = profile ? touchedFields(sentValues(profile), values) : [];
  const uploaded = documentKinds.filter((kind) => touched.includes(kind) && values[kind].url);
  const { currentData } = useFindRepeatedDocumentsQuery(
    { query: Object.fromEntries(uploaded.map((kind) => [kind, values[kind].url])) },
    { skip: uploaded.length === 0 },
  );
  const edited = profile ? editsTo(profile, values, currentData?.kinds ?? []) : [];
  return { edited, repeated: touched.filter((target) => !edited.includes(target)) };
}
