import { TrailingFigure } from '@/components/analytics/TrailingFigure';
import { Badge } from '@/components/common/Badge';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowTile } from '@/components/common/RowTile';
import type { TableColumn } from '@/components/common/tableTypes';
import type { Tone } from '@/constants/colors';
import { formatAdMetric, getAcosTone, getAdMetricValue } from '@/lib/ads/adMetrics';
import type { AdLevel, AdRow } from '@/lib/api/generated';
import { i18n } from '@/locales';
import { navigate } from '@/navigation/navigate';

const t = i18n.getFixedT(null, 'ads');

const LEVEL_ICONS: Record<AdLevel, { icon: IconName; tone: Tone }> = {
  campaign: { icon: 'megaphone-outline', tone: 'accent' },
  keyword: { icon: 'key-outline', tone: 'info' },
  search_term: { icon: 'search-outline', tone: 'brand' },
};
const AUTOMATIC_ICON = { icon: 'sparkles-outline', tone: 'violet' } as const;
const COLUMN_METRICS = ['spend', 'sales', 'clicks', 'clickCost'] as const;

type Options = { level: AdLevel; currency: string; breakEvenAcos: number | null };

function describeRow(row: AdRow, level: AdLevel): string | undefined {
  if (row.match_type) return t(`matchTypes.${row.match_type}`);
  return level === 'campaign' && row.is_automatic ? t('matchTypes.automatic') : undefined;
}

function openRow({ campaign_id: campaignId, keyword_id: keywordId }: AdRow, currency: string) {
  if (keywordId) navigate('AdKeyword', { campaignId, keywordId, currency });
  else navigate('AdCampaign', { campaignId, currency });
}

/** The ListScreen props that render campaigns, keywords or search terms. */
export function getAdListProps({ level, currency, breakEvenAcos }: Options) {
  const isPressable = level !== 'search_term';
  const getName = (row: AdRow) => row.name || t('unnamed');
  const renderIcon = (row: AdRow) => (
    <RowTile>
      <IconTile
        {...(level === 'campaign' && row.is_automatic ? AUTOMATIC_ICON : LEVEL_ICONS[level])}
      />
    </RowTile>
  );
  const renderAcos = (row: AdRow, hasLabel: boolean) => {
    const value = formatAdMetric('acos', row, currency);
    const isRatio = getAdMetricValue('acos', row) !== null;
    const label = hasLabel && isRatio ? t('row.acos', { value }) : value;
    return <Badge label={label} tone={getAcosTone(row, breakEvenAcos)} />;
  };
  const buildSubtitle = (row: AdRow) => {
    const sales = t('row.sales', { value: formatAdMetric('sales', row, currency) });
    const clicks = t('row.clicks', {
      count: row.click_count ?? 0,
      value: formatAdMetric('clicks', row, currency),
    });
    const lines = [describeRow(row, level), row.sales_amount ? `${sales} · ${clicks}` : clicks];
    return lines.filter(Boolean).join('\n');
  };

  const columns: TableColumn<AdRow>[] = [
    {
      key: 'name',
      title: t(`levels.${level}.column`),
      flex: 3,
      render: (row) => (
        <ListRow
          leading={renderIcon(row)}
          title={getName(row)}
          subtitle={describeRow(row, level)}
        />
      ),
    },
    ...COLUMN_METRICS.map((metric) => ({
      key: metric,
      title: t(`metrics.${metric}`),
      align: 'right' as const,
      isSortable: metric !== 'clickCost',
      render: (row: AdRow) => formatAdMetric(metric, row, currency),
    })),
    {
      key: 'acos',
      title: t('metrics.acos'),
      align: 'right',
      isSortable: true,
      render: (row) => renderAcos(row, false),
    },
  ];

  return {
    columns,
    getKey: (row: AdRow) => `${row.campaign_id}:${row.keyword_id ?? row.name}`,
    onPressRow: isPressable ? (row: AdRow) => openRow(row, currency) : undefined,
    renderRow: (row: AdRow) => (
      <ListRow
        leading={renderIcon(row)}
        title={getName(row)}
        subtitle={buildSubtitle(row)}
        trailing={
          <TrailingFigure value={formatAdMetric('spend', row, currency)}>
            {renderAcos(row, true)}
          </TrailingFigure>
        }
      />
    ),
  };
}
