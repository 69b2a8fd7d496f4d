import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ItemRow, Row, StepProgress } from '@/components/ui';
import { bodyOfDraft, bodyOfRequest, findPosted } from '@/hooks/wizard/moveBody';
import type { MoveDraft } from '@/hooks/wizard/moveDraft';
import { steps, type Step } from '@/hooks/wizard/moveSteps';
import { useMoveDraft } from '@/hooks/wizard/useMoveDraft';
import { useRecentRequests } from '@/hooks/wizard/useRecentRequests';
import { useFormat } from '@/i18n/useFormat';

type Props = { draft: MoveDraft; step: Step; onContinue: () => void; onDiscard: () => void };

export function DraftCard({ draft, step, onContinue, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { discard } = useMoveDraft();
  const posted = findPosted(draft, useRecentRequests());
  const isFocused = useIsFocused();
  // A post whose reply was lost is finished all the same, once Home lists it.
  const isFinished =
    isFocused && posted !== undefined && bodyOfRequest(posted) === bodyOfDraft(draft);
  useEffect(() => {
    if (isFinished) discard();
  }, [isFinished, discard]);

  const { moveType, origin, destination, moveDate } = draft;
  const lines = [
    [origin, destination].flatMap(({ place }) => (place ? format.region(place) : [])).join(' → '),
    [moveType && t(`terms.moveType.${moveType}`), moveDate && format.day(moveDate)]
      .filter(Boolean)
      .join(' · '),
  ];
  return (
    <Card accent="brand">
      <ItemRow icon="create" title={t('wizard.draft')} detail={lines.filter(Boolean).join('\n')} />
      <StepProgress step={steps.indexOf(step) + 1} total={steps.length} />
      <Row align="stretch">
        <Button grow compact variant="secondary" label={t('wizard.discard')} onPress={onDiscard} />
        <Button grow compact label={t('wizard.continue')} onPress={onContinue} />
      </Row>
    </Card>
  );
}
