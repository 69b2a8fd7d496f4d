import { limits } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Row, Text } from '@/components/ui';
import { sizes } from '@/design-system';

import { CatalogIcon } from '../request/CatalogIcon';

const SHOWN = ['bed', 'fridge', 'washer', 'box', 'plant'] as const;

type Props = { disabled: boolean; onStart: () => void };

export function StartCard({ disabled, onStart }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card muted gap="lg">
      <Row>
        {SHOWN.map((id) => (
          <CatalogIcon key={id} id={id} size={sizes.icon.huge} />
        ))}
      </Row>
      <Column gap="xs">
        <Text variant="title">{t('wizard.pitch')}</Text>
        <Text variant="small" ink="secondary">
          {t('wizard.pitchDetail', { most: limits.quotesPerRequest })}
        </Text>
      </Column>
      <Button label={t('wizard.start')} disabled={disabled} onPress={onStart} />
    </Card>
  );
}
