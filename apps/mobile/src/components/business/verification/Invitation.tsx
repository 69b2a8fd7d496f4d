import { documentKinds, isRequiredDocument } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow, Intro, Timeline, TitledGroup } from '@/components/ui';

const STAGES = ['apply', 'review', 'quote'] as const;

/** What verification takes, for a partner who has not applied yet. */
export function Invitation(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Intro title={t('verification.intro.title')} detail={t('verification.intro.detail')} />
      <TitledGroup title={t('verification.intro.prepare')} gap="sm">
        {documentKinds.map((kind) => (
          <ItemRow
            key={kind}
            icon="document-text-outline"
            tone={isRequiredDocument(kind) ? 'brand' : 'neutral'}
            title={t(`terms.target.${kind}`)}
            detail={t(isRequiredDocument(kind) ? 'verification.required' : 'verification.optional')}
          />
        ))}
      </TitledGroup>
      <TitledGroup title={t('verification.intro.how')}>
        <Timeline
          entries={STAGES.map((stage) => ({
            title: t(`verification.intro.${stage}`),
            upcoming: true,
          }))}
        />
      </TitledGroup>
    </>
  );
}
