import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import type { TableColumn } from '@/components/common/tableTypes';
import { formatAdMetric } from '@/lib/ads/adMetrics';
import type { AdRow } from '@/lib/api/generated';
import { i18n } from '@/locales';

const t = i18n.getFixedT(null, 'ads');

function renderTerm(row: AdRow, rowProps?: Partial<ListRowProps>) {
  return (
    <ListRow
      leading={<IconTile icon="search-outline" />}
      title={row.name || t('unnamed')}
      {...rowProps}
    />
  );
}

/** The ListScreen props that render search terms without sales, each with its campaign. */
export function getWastedTermListProps(currency: string) {
  const columns: TableColumn<AdRow>[] = [
    {
      key: 'name',
      title: t('levels.search_term.column'),
      flex: 3,
      render: (row) => renderTerm(row),
    },
    {
      key: 'campaign',
      title: t('levels.campaign.column'),
      flex: 2,
      render: (row) => row.campaign_name,
    },
    ...(['clicks', 'clickCost', 'spend'] as const).map((metric) => ({
      key: metric,
      title: t(`metrics.${metric}`),
      align: 'right' as const,
      isSortable: metric !== 'clickCost',
      render: (row: AdRow) => formatAdMetric(metric, row, currency),
    })),
  ];

  return {
    columns,
    getKey: (row: AdRow) => `${row.campaign_id}:${row.name}`,
    renderRow: (row: AdRow) => {
      const clicks = t('row.clicks', {
        count: row.click_count ?? 0,
        value: formatAdMetric('clicks', row, currency),
      });
      return renderTerm(row, {
        footer: (
          <>
            <AppText variant="caption" color="secondary" numberOfLines={1}>
              {row.campaign_name}
            </AppText>
            <Row wrap>
              <AppText variant="label" weight="semibold">
                {formatAdMetric('spend', row, currency)}
              </AppText>
              <AppText variant="caption" color="secondary">
                {clicks}
              </AppText>
            </Row>
          </>
        ),
        hasChevron: true,
      });
    },
  };
}
