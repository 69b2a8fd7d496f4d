import { consentSchema, limits, type Consent } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow, Column, Divider } from '@/components/ui';

import { LegalLink } from '../legal/LegalLink';

const PARTS = consentSchema.keyof().options;

export type Ticks = Partial<Record<keyof Consent, boolean>>;

type Props = { ticks: Ticks; onChange: (ticks: Ticks) => void };

export function ConsentChecks({ ticks, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <CheckRow
        label={t('auth.consent.all')}
        checked={PARTS.every((part) => ticks[part])}
        onChange={(isOn) => onChange(Object.fromEntries(PARTS.map((part) => [part, isOn])))}
      />
      <Divider />
      {PARTS.map((part) => (
        <CheckRow
          key={part}
          label={t(`auth.consent.${part}`, { age: limits.minimumAge })}
          detail={part === 'privacy' ? t('auth.consent.privacyDetail') : undefined}
          checked={ticks[part] ?? false}
          onChange={(isOn) => onChange({ ...ticks, [part]: isOn })}
        />
      ))}
      <LegalLink />
    </Column>
  );
}
