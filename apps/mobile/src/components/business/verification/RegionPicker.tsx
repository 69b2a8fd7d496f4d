import { servesDistrict, type Region } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/layout';
import {
  Button,
  CheckRow,
  ChoiceChip,
  Collapsible,
  Column,
  EmptyView,
  Sheet,
  TextField,
} from '@/components/ui';
import { districtsOf, isProvince, toggleRegion } from '@/hooks/verification/regions';
import { useRegionSearch } from '@/hooks/verification/useRegionSearch';
import { useFormat } from '@/i18n/useFormat';

/** Under its province's heading, a district needs no "서울 " before it or ", Seoul" after. */
const PROVINCE_PART = /^[가-힣]+ |, [^,]+$/;

type Props = {
  regions: Region[];
  chosen: string[];
  onChange: (chosen: string[]) => void;
  onClose: () => void;
};

export function RegionPicker({ regions, chosen, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const matches = useRegionSearch(typed);

  const toggle = ({ code }: Region): void => onChange(toggleRegion(code, chosen, regions));
  const wholeOf = (province: Region): string =>
    t('verification.regions.whole', { name: format.region(province) });

  function provinceRow(province: Region): ReactElement {
    const districts = districtsOf(province.code, regions);
    const count = districts.filter(({ code }) => servesDistrict(chosen, code)).length;
    const summary = chosen.includes(province.code)
      ? t('verification.regions.everyDistrict')
      : t('verification.regions.districts', { count });
    return (
      <Collapsible
        key={province.code}
        title={format.region(province)}
        detail={count > 0 ? summary : undefined}
      >
        {[province, ...districts].map((region) => (
          <ChoiceChip
            key={region.code}
            label={
              region === province
                ? wholeOf(province)
                : format.region(region).replace(PROVINCE_PART, '')
            }
            selected={servesDistrict(chosen, region.code)}
            onPress={() => toggle(region)}
          />
        ))}
      </Collapsible>
    );
  }

  function matchRow(region: Region): ReactElement {
    return (
      <CheckRow
        key={region.code}
        label={isProvince(region) ? wholeOf(region) : format.region(region)}
        checked={servesDistrict(chosen, region.code)}
        onChange={() => toggle(region)}
      />
    );
  }

  return (
    <Sheet
      visible
      tall
      title={t('terms.target.regions')}
      onClose={onClose}
      pinned={
        <TextField
          label={t('verification.regions.search')}
          placeholder={t('verification.regions.example')}
          inputMode="search"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      }
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Column gap="xs">
        {matches ? (
          <QueryView query={matches}>
            {({ items }) =>
              items.length > 0 ? (
                items.map(matchRow)
              ) : (
                <EmptyView
                  icon="search-outline"
                  title={t('verification.regions.none')}
                  message={t('verification.regions.noneDetail')}
                />
              )
            }
          </QueryView>
        ) : (
          regions.filter(isProvince).map(provinceRow)
        )}
      </Column>
    </Sheet>
  );
}
