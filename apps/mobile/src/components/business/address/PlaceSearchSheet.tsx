import type { Place } from '@moving-quotes/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Column, ErrorView, IconButton, Notice, Sheet, Spinner, TextField } from '@/components/ui';
import { useOnline } from '@/contexts/online';
import { hasStreet } from '@/hooks/address/stopChanges';
import type { StopEditor } from '@/hooks/address/useStopEditor';
import { useProblemText } from '@/i18n/useProblemText';

import { PlaceResult } from './PlaceResult';
import { SearchAdvice } from './SearchAdvice';

type Props = { editor: StopEditor; onChoose: (place: Place) => void; onClose: () => void };

/** A sheet, so that the results stay above the keyboard wherever the address is on the page. */
export function PlaceSearchSheet({ editor, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const online = useOnline();
  const input = useRef<TextInput>(null);
  const { places, isStale, failure, retry } = editor.search;
  const [onlyPlace] = places?.length === 1 && !isStale ? places : [];

  function typeOnFrom(search: string): void {
    editor.change({ search });
    input.current?.focus();
  }

  function pick(place: Place): void {
    if (hasStreet(place)) onChoose(place);
    else typeOnFrom(`${place.label} `);
  }

  return (
    <Sheet
      visible
      tall
      title={t(`address.find.${editor.end}`)}
      onClose={onClose}
      pinned={
        <TextField
          ref={input}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          label={t('address.field')}
          placeholder="서울 강남구 테헤란로 152"
          hint={t('address.hint')}
          value={editor.stop.search}
          onChangeText={(search) => editor.change({ search })}
          onSubmitEditing={() => onlyPlace && pick(onlyPlace)}
          trailing={
            editor.stop.search !== '' && (
              <IconButton
                icon="backspace-outline"
                label={t('address.clear')}
                onPress={() => typeOnFrom('')}
              />
            )
          }
        />
      }
    >
      {!online && !places && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('address.offline.title')}
          message={t('address.offline.detail')}
        />
      )}
      {online && failure && <ErrorView message={problemText(failure)} onRetry={retry} />}
      {online && isStale && !places && <Spinner />}
      {places && <SearchAdvice places={places} />}
      <Column gap="xs">
        {places?.map((place) => (
          <PlaceResult
            key={place.label}
            place={place}
            disabled={isStale}
            onPress={() => pick(place)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
