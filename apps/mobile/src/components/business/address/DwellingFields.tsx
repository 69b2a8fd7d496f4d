import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, FieldMessage, Row, Segments, Text, TextField } from '@/components/ui';
import type { StopEditor } from '@/hooks/address/useStopEditor';
import { useProblemText } from '@/i18n/useProblemText';
import { stopProblems } from '@/hooks/wizard/moveSteps';

type Props = { editor: StopEditor; focusFloor: boolean; showsGaps: boolean };

/** What a mover needs beyond the street: floor, unit and elevator. */
export function DwellingFields({ editor, focusFloor, showsGaps }: Props): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const [isTypingFloor, setTypingFloor] = useState(false);
  const { stop, change } = editor;
  const problems = stopProblems(stop);
  const judgesFloor = showsGaps || (stop.floor !== '' && !isTypingFloor);
  const elevator = stop.hasElevator ? 'yes' : 'no';

  return (
    <>
      <Row gap="md" align="flex-start">
        <Column grow>
          <TextField
            autoFocus={focusFloor}
            autoCorrect={false}
            // A number pad has neither the B nor the minus of a basement.
            keyboardType="numbers-and-punctuation"
            label={t('wizard.floor')}
            placeholder={t('wizard.floorExample')}
            value={stop.floor}
            error={judgesFloor ? problemText(problems.floor) : undefined}
            onChangeText={(floor) => change({ floor })}
            onFocus={() => setTypingFloor(true)}
            onBlur={() => setTypingFloor(false)}
          />
        </Column>
        <Column grow gap="sm">
          <Text variant="smallStrong">{t('wizard.elevator')}</Text>
          <Segments
            label={t('wizard.elevator')}
            options={[
              { value: 'yes', label: t('wizard.hasElevator') },
              { value: 'no', label: t('wizard.noElevator') },
            ]}
            value={stop.hasElevator === undefined ? undefined : elevator}
            onChange={(answer) => change({ hasElevator: answer === 'yes' })}
          />
          {showsGaps && <FieldMessage error={problemText(problems.hasElevator)} />}
        </Column>
      </Row>
      <TextField
        label={t('wizard.unit')}
        placeholder={t('wizard.unitExample')}
        value={stop.detail}
        error={problemText(problems.detail)}
        onChangeText={(detail) => change({ detail })}
      />
    </>
  );
}
