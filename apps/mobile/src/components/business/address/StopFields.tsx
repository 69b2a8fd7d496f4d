import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Column, FieldMessage, ItemRow, TitledGroup } from '@/components/ui';
import { corners, usePalette } from '@/design-system';
import type { StopEditor } from '@/hooks/address/useStopEditor';
import { useProblemText } from '@/i18n/useProblemText';
import { stopProblems } from '@/hooks/wizard/moveSteps';

import { DwellingFields } from './DwellingFields';
import { PinMap } from './PinMap';
import { PinNotice } from './PinNotice';
import { PlaceSearchSheet } from './PlaceSearchSheet';

type Props = {
  editor: StopEditor;
  /** Marks what is still missing, once the customer has tried to go on. */
  showsGaps: boolean;
};

export function StopFields({ editor, showsGaps }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const problemText = useProblemText();
  const [search, setSearch] = useState<'unused' | 'open' | 'used'>('unused');
  const { end, stop, news } = editor;
  const { place } = stop;

  return (
    <View testID={end}>
      <TitledGroup
        title={t(`requests.${end}`)}
        action={
          end === 'origin' && (
            <Button
              compact
              needsNetwork
              variant="plain"
              icon="locate"
              label={t('wizard.useLocation')}
              busy={editor.isLocating}
              onPress={editor.locate}
            />
          )
        }
      >
        <Card onPress={() => setSearch('open')}>
          <ItemRow
            icon={place ? 'location' : 'search'}
            title={place?.label ?? t(`wizard.find.${end}`)}
            detail={place ? t('wizard.changeAddress') : stop.search}
          />
        </Card>
        {(showsGaps || place) && <FieldMessage error={problemText(stopProblems(stop).label)} />}
        {place && (
          <Column gap="sm">
            <View
              style={[styles.map, { backgroundColor: palette.muted, borderColor: palette.line }]}
            >
              <PinMap pin={place} outlines={editor.outlines} onMove={editor.movePin} />
            </View>
            <FieldMessage hint={t('wizard.pinHint')} />
          </Column>
        )}
        {news && <PinNotice news={news} onRestore={editor.choose} />}
        {place && (
          <DwellingFields editor={editor} focusFloor={search === 'used'} showsGaps={showsGaps} />
        )}
      </TitledGroup>
      {search === 'open' && (
        <PlaceSearchSheet
          editor={editor}
          onClose={() => setSearch('unused')}
          onChoose={(chosen) => {
            setSearch('used');
            editor.choose(chosen);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    aspectRatio: 3 / 2,
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: corners.card,
  },
});
