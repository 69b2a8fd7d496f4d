import type { Place } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Caption,
  Column,
  ErrorView,
  IconTile,
  Notice,
  Sheet,
  Spinner,
  Tappable,
  TextField,
} from '@/components/ui';
import { space } from '@/design-system';
import type { StopEditor } from '@/hooks/address/useStopEditor';
import { useFormat } from '@/i18n/useFormat';
import { useProblemText } from '@/i18n/useProblemText';

type Props = { editor: StopEditor; onChoose: (place: Place) => void; onClose: () => void };

/** A sheet, so that the results stay above the keyboard wherever the address is on the page. */
export function PlaceSearchSheet({ editor, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const { places, isStale, failure, retry } = editor.search;
  const [onlyPlace] = places?.length === 1 && !isStale ? places : [];

  return (
    <Sheet
      visible
      tall
      title={t(`wizard.find.${editor.end}`)}
      onClose={onClose}
      pinned={
        <TextField
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          label={t('wizard.address')}
          placeholder="서울 강남구 테헤란로 152"
          hint={t('wizard.addressHint')}
          value={editor.stop.search}
          onChangeText={(search) => editor.change({ search })}
          onSubmitEditing={() => onlyPlace && onChoose(onlyPlace)}
        />
      }
    >
      {failure && <ErrorView message={problemText(failure)} onRetry={retry} />}
      {isStale && !places && <Spinner />}
      {places?.length === 0 && (
        <Notice title={t('wizard.needDistrict')} message={t('wizard.needDistrictDetail')} />
      )}
      <Column gap="xs">
        {places?.map((place) => (
          <Tappable
            key={place.region}
            testID="place"
            disabled={isStale}
            onPress={() => onChoose(place)}
            style={styles.place}
          >
            <IconTile icon="location-outline" />
            <Caption variant="bodyStrong" title={place.label} detail={format.region(place)} />
          </Tappable>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
});
