import { catalogGroups, itemCount } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogSection } from '@/components/business/wizard/CatalogSection';
import { MovePhotos } from '@/components/business/wizard/MovePhotos';
import { StepScreen } from '@/components/business/wizard/StepScreen';
import { WantedServices } from '@/components/business/wizard/WantedServices';
import { Button, Row, Text } from '@/components/ui';
import { usePhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { useWizardStep } from '@/hooks/wizard/useWizardStep';
import { useProblemText } from '@/i18n/useProblemText';
import { withItem } from '@/hooks/wizard/moveDraft';

export default function BelongingsStep(): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const wizard = useWizardStep('belongings');
  const { draft, edit, problem } = wizard;
  const uploads = usePhotoUploads('move', (url) =>
    edit(({ photoUrls }) => ({ photoUrls: [...photoUrls, url] })),
  );
  const count = itemCount(draft.items);
  const uploadFailure = uploads.pending.find((photo) => photo.failure)?.failure;
  const isTooBig = problem === 'small_move_items' || problem === 'small_move_appliances';

  return (
    <StepScreen
      wizard={wizard}
      error={problemText((count > 0 ? problem : undefined) ?? uploadFailure)}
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
            <Button
              grow
              label={t('common.next')}
              disabled={Boolean(problem) || uploads.pending.length > 0}
              onPress={wizard.next}
            />
          </Row>
        </>
      }
    >
      {catalogGroups.map((group) => (
        <CatalogSection
          key={group}
          group={group}
          items={draft.items}
          onChange={(item) => edit(({ items }) => ({ items: withItem(items, item) }))}
        />
      ))}
      <WantedServices wants={draft.wants} onChange={(wants) => edit({ wants })} />
      <MovePhotos
        urls={draft.photoUrls}
        uploads={uploads}
        onRemove={(url) => edit({ photoUrls: draft.photoUrls.filter((kept) => kept !== url) })}
      />
    </StepScreen>
  );
}
