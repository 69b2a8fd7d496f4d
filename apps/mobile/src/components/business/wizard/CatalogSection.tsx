import { catalog, catalogIds, type CatalogGroup } from '@moving-quotes/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider, Row, TitledGroup } from '@/components/ui';
import { space } from '@/design-system';
import type { Line } from '@/hooks/wizard/moveDraft';

import { CatalogTile } from './CatalogTile';
import { ItemLine } from './ItemLine';

type Props = { group: CatalogGroup; items: Line[]; onChange: (item: Line) => void };

/** One group's tiles, and under them the items chosen from it. */
export function CatalogSection({ group, items, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const offered = catalogIds.filter((id) => catalog[id].group === group);
  const chosen = items.filter((item) => offered.includes(item.catalogId));
  return (
    <TitledGroup title={t(`wizard.groups.${group}`)}>
      <Row wrap gap="none" align="stretch" style={styles.grid}>
        {offered.map((catalogId) => (
          <CatalogTile
            key={catalogId}
            item={
              chosen.find((item) => item.catalogId === catalogId) ?? { catalogId, qty: 0, note: '' }
            }
            onChange={onChange}
          />
        ))}
      </Row>
      {chosen.length > 0 && (
        <Card>
          {chosen.map((item, index) => (
            <Fragment key={item.catalogId}>
              {index > 0 && <Divider />}
              <ItemLine item={item} onChange={onChange} />
            </Fragment>
          ))}
        </Card>
      )}
    </TitledGroup>
  );
}

const styles = StyleSheet.create({ grid: { margin: -space.xs } });
