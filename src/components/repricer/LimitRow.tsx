import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplanationSheet } from '@/components/common/ExplanationSheet';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { formatMoney } from '@/lib/money/format';
import { describeProfit } from '@/lib/repricer/text';

type Props = {
  limit: 'min' | 'max';
  price: number | null;
  profit: number | null;
  currency: string;
};

/** A price limit with the profit a unit at that price, which a tap explains. */
export function LimitRow({ limit, price, profit, currency }: Props) {
  const { t } = useTranslation('repricer');
  const [isExplained, setIsExplained] = useState(false);
  const row = {
    label: t(`panel.${limit}`),
    value: price === null ? t('panel.notSet') : formatMoney(price, currency),
  };
  if (price === null || profit === null) return <KeyValueRow {...row} />;

  const formatEstimate = (amount: number) => formatMoney(amount, currency, { isEstimate: true });
  return (
    <>
      <KeyValueRow
        {...row}
        detail={describeProfit(profit, currency)}
        onPress={() => setIsExplained(true)}
      />
      {isExplained && (
        <ExplanationSheet
          isOpen
          onClose={() => setIsExplained(false)}
          title={t(`limitProfit.${limit}`)}
          value={formatEstimate(profit)}
          description={t('limitProfit.description')}
          rows={[
            row,
            { label: t('limitProfit.deductions'), value: formatEstimate(profit - price) },
            { label: t('limitProfit.total'), value: formatEstimate(profit), isTotal: true },
          ]}
        />
      )}
    </>
  );
}
