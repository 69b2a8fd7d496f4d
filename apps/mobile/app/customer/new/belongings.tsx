import { catalogGroups, itemCount } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogSection } from '@/components/business/wizard/CatalogSection';
import { HomeSizeField } from '@/components/business/wizard/HomeSizeField';
import { MovePhotos } from '@/components/business/wizard/MovePhotos';
import { NextButton } from '@/components/business/wizard/NextButton';
import { NoteField } from '@/components/business/wizard/NoteField';
import { StepScreen } from '@/components/business/wizard/StepScreen';
import { WantedServices } from '@/components/business/wizard/WantedServices';
import { Button, Row, Text } from '@/components/ui';
import { withItem } from '@/hooks/wizard/moveDraft';
import { useWizardStep } from '@/hooks/wizard/useWizardStep';
import { useProblemText } from '@/i18n/useProblemText';

export default function BelongingsStep(): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const wizard = useWizardStep('belongings');
  const { draft, edit, problem } = wizard;
  const count = itemCount(draft.items);
  const isTooBig = problem === 'small_move_items' || problem === 'small_move_appliances';

  return (
    <StepScreen
      wizard={wizard}
      error={count > 0 ? problemText(problem) : undefined}
      footer={
        <>
          {isTooBig && (
            <Button
              variant="secondary"
              icon="home"
              label={t('wizard.switchToHome')}
              onPress={() => edit({ moveType: 'home' })}
            />
          )}
          <Row gap="lg">
            <Text grow aria-live="polite" variant={count ? 'figure' : 'small'}>
              {count ? t('requests.items', { count }) : t('problems.no_items')}
            </Text>
            <NextButton grow wizard={wizard} disabled={Boolean(problem)} />
          </Row>
        </>
      }
    >
      {draft.moveType === 'home' && <HomeSizeField draft={draft} edit={edit} />}
      {catalogGroups.map((group) => (
        <CatalogSection
          key={group}
          group={group}
          items={draft.items}
          onChange={(item) => edit(({ items }) => ({ items: withItem(items, item) }))}
        />
      ))}
      <WantedServices wants={draft.wants} onChange={(wants) => edit({ wants })} />
      <MovePhotos store={wizard} />
      <NoteField
        multiline
        label={t('wizard.moveNote')}
        placeholder={t('wizard.moveNoteExample')}
        value={draft.note}
        onChangeText={(note) => edit({ note })}
      />
    </StepScreen>
  );
}
