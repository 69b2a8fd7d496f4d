import { documentKinds, type DocumentKind, type IssueTarget } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Notice } from '@/components/ui';
import type { Uploads } from '@/hooks/uploads/useUploads';

import { DocumentSlot } from './DocumentSlot';
import type { FaultOf } from './FieldGroup';
import { InsuranceExpiry } from './InsuranceExpiry';

type Props = {
  uploads: Record<DocumentKind, Uploads>;
  lost: DocumentKind[];
  repeated: IssueTarget[];
  faultOf: FaultOf;
};

export function DocumentFields({ uploads, lost, repeated, faultOf }: Props): ReactElement {
  const { t } = useTranslation();
  // Those to fix come first, and stay there once fixed.
  const [kinds] = useState(() => [
    ...new Set([...documentKinds.filter(faultOf), ...documentKinds]),
  ]);
  return (
    <Column>
      {lost.map((kind) => (
        <Notice
          key={kind}
          tone="danger"
          title={t(`terms.target.${kind}`)}
          message={t('problems.upload_missing')}
        />
      ))}
      <Notice icon="eye-off" message={t('verification.coverResidentNumber')} />
      {kinds.map((kind) => (
        <DocumentSlot
          key={kind}
          kind={kind}
          uploads={uploads[kind]}
          fault={faultOf(kind)}
          repeated={repeated.includes(kind)}
        >
          {kind === 'cargo_insurance' && <InsuranceExpiry />}
        </DocumentSlot>
      ))}
    </Column>
  );
}
