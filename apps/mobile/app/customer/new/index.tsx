import { limits, moveTypes } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDraftDialog } from '@/components/business/wizard/DiscardDraftDialog';
import { NextButton } from '@/components/business/wizard/NextButton';
import { OpenCapNotice } from '@/components/business/wizard/OpenCapNotice';
import { StepScreen } from '@/components/business/wizard/StepScreen';
import { MissingData } from '@/components/layout';
import { ChoiceCard, Column } from '@/components/ui';
import { useIsAtOpenCap } from '@/hooks/wizard/useIsAtOpenCap';
import { useRepost } from '@/hooks/wizard/useRepost';
import { useWizardStep } from '@/hooks/wizard/useWizardStep';
import { useListRequestsInfiniteQuery } from '@/store';

const ICONS = { small: 'cube', home: 'home' } as const;

export default function MoveTypeStep(): ReactElement {
  const { t } = useTranslation();
  const wizard = useWizardStep('type');
  const { awaited, question } = useRepost(wizard);
  const isAtCap = useIsAtOpenCap(useListRequestsInfiniteQuery().currentData);
  const isBlocked = Boolean(wizard.problem ?? awaited);

  return (
    <StepScreen wizard={wizard} footer={<NextButton wizard={wizard} disabled={isBlocked} />}>
      {isAtCap && !wizard.isEditing && <OpenCapNotice />}
      {awaited ? (
        <MissingData query={awaited} />
      ) : (
        <Column role="radiogroup" aria-label={t('requests.moveType')}>
          {moveTypes.map((moveType) => (
            <ChoiceCard
              key={moveType}
              icon={ICONS[moveType]}
              label={t(`terms.moveType.${moveType}`)}
              detail={t(`wizard.moveTypes.${moveType}`, limits)}
              selected={wizard.draft.moveType === moveType}
              onSelect={() => {
                wizard.edit({ moveType });
                wizard.next();
              }}
            />
          ))}
        </Column>
      )}
      {question && <DiscardDraftDialog reason="repost" {...question} />}
    </StepScreen>
  );
}
