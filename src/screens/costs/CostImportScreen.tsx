import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { EmptyState } from '@/components/common/EmptyState';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { SettingsRow } from '@/components/common/SettingsRow';
import { ImportPreviewScreen } from '@/components/costs/ImportPreviewScreen';
import { RecentImports } from '@/components/costs/RecentImports';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { useCanEdit } from '@/hooks/useAccess';
import { useSync } from '@/hooks/useAccount';
import { useCostCurrency } from '@/hooks/useCostCurrency';
import { useCostImport } from '@/hooks/useCostImport';
import { useExport } from '@/hooks/useExport';
import type { CostScope } from '@/lib/api/generated';
import { replaceScreen } from '@/navigation/navigate';

export default function CostImportScreen() {
  const { t } = useTranslation('costs');
  const canEdit = useCanEdit();
  const { currency, setCurrency, options } = useCostCurrency();
  const hasMissingCosts = useSync().missing_cost_count > 0;
  const flow = useCostImport(currency);
  const { exportFile, isExporting } = useExport();
  const [appliedCount, setAppliedCount] = useState<number>();

  const applyPreview = async (scope: CostScope) =>
    setAppliedCount((await flow.applyPreview(scope))?.changed_product_count);

  if (flow.upload) {
    return (
      <ImportPreviewScreen
        key={flow.upload.preview.id}
        {...flow.upload}
        flow={flow}
        onApply={(scope) => void applyPreview(scope)}
      />
    );
  }
  return (
    <Screen title={t('import.title')} subtitle={t('import.subtitle')} isNarrow>
      <ReadOnlyNotice />
      {appliedCount !== undefined && (
        <Banner
          tone="positive"
          icon="checkmark-circle-outline"
          message={t('import.applied', { count: appliedCount })}
          action={
            hasMissingCosts
              ? { label: t('import.addRest'), onPress: () => replaceScreen('MissingCosts') }
              : undefined
          }
        />
      )}
      <Card>
        {appliedCount === undefined && (
          <EmptyState
            isPlain
            icon="document-text-outline"
            badgeIcon="arrow-up"
            title={t('import.heading')}
            message={t('import.message')}
          />
        )}
        {options.length > 1 && (
          <ChipGroup
            label={t('import.currency')}
            options={options}
            value={currency}
            onChange={setCurrency}
          />
        )}
        <ErrorBanner error={flow.error} />
        <Button
          label={t(flow.isUploading ? 'import.reading' : 'import.choose')}
          isLoading={flow.isUploading}
          disabled={!canEdit}
          onPress={() => {
            setAppliedCount(undefined);
            flow.chooseFile();
          }}
        />
        <AppText variant="caption" color="secondary" align="center">
          {t('import.limits')}
        </AppText>
      </Card>
      <RowGroup>
        <SettingsRow
          icon="download-outline"
          title={t('import.templateTitle')}
          subtitle={t('import.templateMessage')}
          disabled={isExporting}
          onPress={() => void exportFile({ path: '/exports/products', fileName: 'products.csv' })}
        />
      </RowGroup>
      <RecentImports onUndone={() => setAppliedCount(undefined)} />
    </Screen>
  );
}
