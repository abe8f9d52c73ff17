import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/RowGroup';
import { SettingsRow } from '@/components/common/SettingsRow';

const REPORTS = [
  { kind: 'orders', icon: 'receipt-outline', tone: 'info' },
  { kind: 'fba_inventory', icon: 'cube-outline', tone: 'accent' },
  { kind: 'listings', icon: 'pricetags-outline', tone: 'violet' },
] as const;

export function ReportGuide() {
  const { t } = useTranslation('imports');

  return (
    <>
      <RowGroup title={t('guide.title')}>
        {REPORTS.map(({ kind, icon, tone }) => (
          <SettingsRow
            key={kind}
            icon={icon}
            tone={tone}
            title={t(`guide.${kind}.title`)}
            subtitle={t(`guide.${kind}.steps`)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="secondary">
        {t('guide.note')}
      </AppText>
    </>
  );
}
