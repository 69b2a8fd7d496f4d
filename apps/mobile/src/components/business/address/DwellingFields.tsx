import { truckAccesses } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, FieldMessage, Row, Segments, Text, TextField } from '@/components/ui';
import type { StopEditor } from '@/hooks/address/useStopEditor';
import { stopProblems } from '@/hooks/wizard/moveSteps';
import { useProblemText } from '@/i18n/useProblemText';

type Props = { editor: StopEditor; focusFloor: boolean; showsGaps: boolean };

/** What a mover needs beyond the street: floor, elevator, unit and parking. */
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
          {/* The full keyboard, since no number pad can type B1 or 반지하. */}
          <TextField
            autoFocus={focusFloor}
            autoCorrect={false}
            label={t('address.floor')}
            placeholder={t('address.floorExample')}
            value={stop.floor}
            error={judgesFloor ? problemText(problems.floor) : undefined}
            onChangeText={(floor) => change({ floor })}
            onFocus={() => setTypingFloor(true)}
            onBlur={() => setTypingFloor(false)}
          />
        </Column>
        <Column grow gap="sm">
          <Text variant="smallStrong">{t('address.elevator')}</Text>
          <Segments
            label={t('address.elevator')}
            options={[
              { value: 'yes', label: t('address.elevatorAnswer.yes') },
              { value: 'no', label: t('address.elevatorAnswer.no') },
            ]}
            value={stop.hasElevator === undefined ? undefined : elevator}
            onChange={(answer) => change({ hasElevator: answer === 'yes' })}
          />
          {showsGaps && <FieldMessage error={problemText(problems.hasElevator)} />}
        </Column>
      </Row>
      <TextField
        label={t('address.unit')}
        placeholder={t('address.unitExample')}
        value={stop.detail}
        error={problemText(problems.detail)}
        onChangeText={(detail) => change({ detail })}
      />
      <Column gap="sm">
        <Text variant="smallStrong">{t('address.parking')}</Text>
        <Segments
          label={t('address.parking')}
          options={truckAccesses.map((value) => ({
            value,
            label: t(`address.parkingAnswer.${value}`),
          }))}
          value={stop.truckAccess}
          onChange={(truckAccess) => change({ truckAccess })}
        />
      </Column>
    </>
  );
}
