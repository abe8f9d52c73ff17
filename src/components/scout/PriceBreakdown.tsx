import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyValueRow } from '@/components/common/KeyValueRow';
import { Stack } from '@/components/common/Stack';
import { TextLink } from '@/components/common/TextLink';
import { useCanEdit } from '@/hooks/useAccess';
import type { Channel, ScoutProductDetail } from '@/lib/api/generated';
import { formatMoney } from '@/lib/money/format';
import { formatPrice } from '@/lib/scout/format';
import { calculateIncludedTax, type EstimateInputs } from '@/lib/scout/profitEstimate';

import { AssumptionsSheet } from './AssumptionsSheet';

type Props = { detail: ScoutProductDetail; inputs: EstimateInputs; channel: Channel };

export function PriceBreakdown({ detail: { product, assumptions }, inputs, channel }: Props) {
  const { t } = useTranslation('scout', { keyPrefix: 'breakdown' });
  const canEdit = useCanEdit('viewer');
  const [isEditing, setIsEditing] = useState(false);
  const { price, fee, taxBasisPoints } = inputs;
  const isTaxKnown = price !== null && taxBasisPoints !== null;
  const formatDeduction = (amount: number | null) =>
    amount === null ? t('unknown') : formatMoney(0 - amount, product.currency);
  const renderEditLink = (accessibilityLabel: string) => (
    <TextLink
      label={t('change')}
      accessibilityLabel={accessibilityLabel}
      onPress={() => setIsEditing(true)}
      disabled={!canEdit}
    />
  );

  return (
    <Stack>
      <KeyValueRow
        label={t(product.is_buy_box_price ? 'buyBoxPrice' : 'lowestPrice')}
        value={formatPrice(product)}
      />
      {assumptions.prices_include_tax && (
        <KeyValueRow
          label={isTaxKnown ? t('taxAtRate', { percent: taxBasisPoints / 100 }) : t('tax')}
          value={formatDeduction(isTaxKnown ? calculateIncludedTax(price, taxBasisPoints) : null)}
          action={renderEditLink(t('changeTax'))}
        />
      )}
      <KeyValueRow label={t('fees', { channel })} value={formatDeduction(fee)} />
      <KeyValueRow
        label={t('targetReturn')}
        value={`${assumptions.target_return_percent}%`}
        action={renderEditLink(t('changeTarget'))}
      />
      {isEditing && (
        <AssumptionsSheet
          marketplaceId={product.marketplace_id}
          assumptions={assumptions}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Stack>
  );
}
