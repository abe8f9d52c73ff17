import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { ListRow } from '@/components/common/ListRow';
import { Stack } from '@/components/common/Stack';
import { useAccount } from '@/hooks/useAccount';
import type { ImportFieldChange, ImportProblem, ImportProductChange } from '@/lib/api/generated';
import { getProblemMessage } from '@/lib/costs/problemMessage';
import { formatMoney } from '@/lib/money/format';

const AMOUNT_FIELDS = ['unit_cost', 'min_price', 'max_price'];

export function ImportChangeRow({ change }: { change: ImportProductChange }) {
  const { t } = useTranslation('costs');
  const { marketplaces } = useAccount();

  const getLabel = ({ field, marketplace_id: marketplaceId }: ImportFieldChange) => {
    const marketplace = marketplaces.find(({ id }) => id === marketplaceId);
    const label = t(`fields.${field}`);
    return marketplace && marketplaces.length > 1
      ? `${label} (${marketplace.country_code})`
      : label;
  };

  const describeChange = ({ field, previous_value: previous, value }: ImportFieldChange) => {
    const formatValue = (item: ImportFieldChange['value']) =>
      typeof item === 'number' && AMOUNT_FIELDS.includes(field)
        ? formatMoney(item, change.currency)
        : String(item);
    if (previous === null) return formatValue(value);
    return `${formatValue(previous)} → ${formatValue(value)}`;
  };

  return (
    <Stack gap="xs">
      <AppText weight="semibold" numberOfLines={2}>
        {change.title}
      </AppText>
      <AppText variant="caption" color="secondary">
        {change.sku}
      </AppText>
      {change.fields.map((fieldChange) => (
        <KeyValueRow
          key={`${fieldChange.field}-${fieldChange.marketplace_id}`}
          label={getLabel(fieldChange)}
          value={describeChange(fieldChange)}
        />
      ))}
    </Stack>
  );
}

export function ImportProblemRow({ problem }: { problem: ImportProblem }) {
  const { t } = useTranslation('costs');
  const row = t('preview.row', { line: problem.line_number });
  return (
    <ListRow
      leading={<IconTile icon="alert-circle-outline" tone="negative" />}
      title={problem.sku ? `${row} · ${problem.sku}` : row}
      subtitle={getProblemMessage(problem)}
    />
  );
}
