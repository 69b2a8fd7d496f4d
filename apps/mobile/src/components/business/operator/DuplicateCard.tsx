import type { Duplicate } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Row, Text } from '@/components/ui';

import { VerificationChip } from '../verification/VerificationChip';
import { sharedText } from './describe';
import { openPartner } from './links';

export function DuplicateCard({ duplicate }: { duplicate: Duplicate }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="xs" onPress={() => openPartner(duplicate.userId)}>
      <Row>
        <Text grow variant="bodyStrong">
          {duplicate.businessName}
        </Text>
        <VerificationChip status={duplicate.verification} revoked={duplicate.revoked} />
        <Icon name="chevron-forward" ink="secondary" />
      </Row>
      <Text variant="small">{sharedText(duplicate, t)}</Text>
    </Card>
  );
}
