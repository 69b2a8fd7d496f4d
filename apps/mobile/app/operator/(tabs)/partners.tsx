import { verificationStatuses, type VerificationStatus } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { PartnerItem } from '@/components/business/operator/PartnerItem';
import { ListScreen } from '@/components/layout';
import { ChoiceChip, EmptyView, Row, TextField } from '@/components/ui';
import { useSettledText } from '@/hooks/address/useSettledText';
import { useListPartnersInfiniteQuery } from '@/store';

export default function Partners(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [verification, setVerification] = useState<VerificationStatus>();
  const q = useSettledText(typed);
  const query = useListPartnersInfiniteQuery({ query: { q, verification } });
  const isFiltered = q !== '' || verification !== undefined;

  return (
    <ListScreen
      wide
      title={t('tabs.partners')}
      pinned={
        <TextField
          label={t('operator.search')}
          placeholder={t('operator.searchExample')}
          inputMode="search"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      }
      header={
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <Row gap="xs" role="radiogroup" aria-label={t('operator.status')}>
            {[undefined, ...verificationStatuses].map((status) => (
              <ChoiceChip
                key={status ?? 'all'}
                role="radio"
                label={status ? t(`terms.verificationStatus.${status}`) : t('operator.all')}
                selected={status === verification}
                onPress={() => setVerification(status)}
              />
            ))}
          </Row>
        </ScrollView>
      }
      query={query}
      keyOf={(partner) => partner.userId}
      renderItem={(partner) => <PartnerItem partner={partner} />}
      empty={
        <EmptyView
          icon="people-outline"
          title={t(isFiltered ? 'operator.noMatch' : 'operator.noPartners')}
          message={t(isFiltered ? 'operator.noMatchDetail' : 'operator.emptyQueueDetail')}
        />
      }
    />
  );
}
