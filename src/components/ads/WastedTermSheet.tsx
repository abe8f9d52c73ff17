import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ExplanationSheet } from '@/components/common/ExplanationSheet';
import { showToast } from '@/components/common/toast';
import { createMetricRows } from '@/lib/ads/explainAdMetric';
import type { AdRow } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';

type Props = { row: AdRow; currency: string; onClose: () => void };

export function WastedTermSheet({ row, currency, onClose }: Props) {
  const { t } = useTranslation('ads');

  async function copyTerm() {
    if (!(await setStringAsync(row.name))) return;
    onClose();
    showToast({ message: t('wasted.copied', { campaign: row.campaign_name }), tone: 'positive' });
  }

  function openCampaign() {
    onClose();
    navigate('AdCampaign', { campaignId: row.campaign_id, currency });
  }

  return (
    <ExplanationSheet
      isOpen
      onClose={onClose}
      title={row.name || t('unnamed')}
      subtitle={row.campaign_name}
      rows={createMetricRows(['clicks', 'clickCost', 'spend', 'sales'], row, currency)}
      footer={
        <>
          {row.name !== '' && (
            <Button icon="copy-outline" label={t('wasted.copy')} onPress={() => void copyTerm()} />
          )}
          <Button variant="ghost" label={t('wasted.openCampaign')} onPress={openCampaign} />
        </>
      }
    />
  );
}
