import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, TextField } from '@/components/ui';
import { readHomeSize } from '@/hooks/wizard/moveBody';
import { fieldProblem } from '@/hooks/wizard/moveSteps';
import type { MoveDraftStore } from '@/hooks/wizard/useMoveDraft';
import { useProblemText } from '@/i18n/useProblemText';

export function HomeSizeField({
  draft,
  edit,
}: Pick<MoveDraftStore, 'draft' | 'edit'>): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  return (
    <Card muted>
      <TextField
        label={t('wizard.homeSize')}
        placeholder="24"
        inputMode="decimal"
        hint={t('wizard.homeSizeHint')}
        error={problemText(fieldProblem('homeSizePyeong', readHomeSize(draft)))}
        value={draft.homeSize}
        onChangeText={(homeSize) => edit({ homeSize })}
      />
    </Card>
  );
}
