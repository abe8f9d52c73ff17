import { useTranslation } from 'react-i18next';

import { DivergingBars } from '@/components/charts/DivergingBars';
import { formatSignedMoney, listShownParts } from '@/lib/analytics/profitChangeText';
import type { ProfitChangeFigures, ProfitChangePart } from '@/lib/api/generated';

type Props = {
  figures: ProfitChangeFigures;
  currency: string;
  onPressPart?: (part: ProfitChangePart) => void;
};

export function ProfitChangeBars({ figures, currency, onPressPart }: Props) {
  const { t } = useTranslation('analytics');
  const rows = listShownParts(figures).map(({ part, amount }) => ({
    key: part,
    label: t(`change.parts.${part}`),
    value: amount,
    valueLabel: formatSignedMoney(amount, currency),
    onPress: onPressPart && (() => onPressPart(part)),
  }));
  return <DivergingBars rows={rows} />;
}
