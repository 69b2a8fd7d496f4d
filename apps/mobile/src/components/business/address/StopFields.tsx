import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, FieldMessage, ItemRow, TitledGroup } from '@/components/ui';
import { hasStreet } from '@/hooks/address/stopChanges';
import type { StopEditor } from '@/hooks/address/useStopEditor';
import { stopProblems } from '@/hooks/wizard/moveSteps';
import { useProblemText } from '@/i18n/useProblemText';

import { DwellingFields } from './DwellingFields';
import { PinNotice } from './PinNotice';
import { PlaceCard } from './PlaceCard';
import { PlaceSearchSheet } from './PlaceSearchSheet';
import { StreetMap } from './StreetMap';

type Props = {
  editor: StopEditor;
  /** Marks what is still missing, once the customer has tried to go on. */
  showsGaps: boolean;
};

export function StopFields({ editor, showsGaps }: Props): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const [search, setSearch] = useState<'unused' | 'open' | 'used'>('unused');
  const { end, stop, news } = editor;
  const { place } = stop;
  const problem = place && !hasStreet(place) ? 'street_required' : stopProblems(stop).label;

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
              label={t('address.useLocation')}
              busy={editor.isLocating}
              onPress={editor.locate}
            />
          )
        }
      >
        {place ? (
          <PlaceCard place={place} outlines={editor.outlines} onChange={() => setSearch('open')} />
        ) : (
          <Card onPress={() => setSearch('open')}>
            <ItemRow icon="search" title={t(`address.find.${end}`)} detail={stop.search} />
          </Card>
        )}
        {showsGaps && <FieldMessage error={problemText(problem)} />}
        {news && <PinNotice news={news} onChoose={editor.choose} />}
        {place && (
          <>
            <StreetMap place={place} onPin={editor.movePin} />
            <DwellingFields
              // Another address starts these fields afresh, with the floor in focus.
              key={place.label}
              editor={editor}
              focusFloor={search === 'used' && stop.floor === ''}
              showsGaps={showsGaps}
            />
          </>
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
