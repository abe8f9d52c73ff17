import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ListScreen } from '@/components/common/ListScreen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import type { CostImport } from '@/hooks/useCostImport';
import type { CostScope, ImportProblem, ImportProductChange } from '@/lib/api/generated';
import { getProblemMessage } from '@/lib/costs/problemMessage';

import { ColumnMappingSheet } from './ColumnMappingSheet';
import { CostScopeChoice } from './CostScopeChoice';
import { ImportChangeRow, ImportProblemRow } from './ImportRows';
import { ImportSummaryCard } from './ImportSummaryCard';

type Props = NonNullable<CostImport['upload']> & {
  flow: CostImport;
  onApply: (scope: CostScope) => void;
};
type ListName = 'changes' | 'errors';

export function ImportPreviewScreen({ flow, file, preview, onApply }: Props) {
  const { t } = useTranslation('costs');
  const { changes, errors, error_count: errorCount } = preview;
  const fileProblem = preview.is_rejected ? errors[0] : undefined;
  const needsMapping = fileProblem?.code === 'unmapped_columns';
  const [isMapping, setIsMapping] = useState(false);
  const [scope, setScope] = useState<CostScope>('from_today');
  const [listName, setListName] = useState<ListName>(changes.length > 0 ? 'changes' : 'errors');
  const productCount = new Set(changes.map((change) => change.product_id)).size;
  const replacesCosts = changes.some(({ fields }) =>
    fields.some((item) => item.field === 'unit_cost' && item.previous_value !== null),
  );
  const openMapping = () => setIsMapping(true);
  const anotherFile = { label: t('preview.anotherFile'), onPress: flow.chooseFile };

  const footer = (
    <>
      <ErrorBanner error={flow.error} />
      {productCount > 0 ? (
        <Button
          label={t('preview.apply', { count: productCount })}
          isLoading={flow.isApplying || flow.isUploading}
          onPress={() => onApply(scope)}
        />
      ) : (
        <Button variant="secondary" isLoading={flow.isUploading} {...anotherFile} />
      )}
    </>
  );

  return (
    <>
      <ListScreen<ImportProductChange | ImportProblem>
        title={t('preview.title')}
        subtitle={file.name}
        isNarrow
        onBack={flow.discardPreview}
        footer={footer}
        items={fileProblem ? [] : preview[listName]}
        getKey={(item) =>
          'code' in item ? `row-${item.line_number}` : `${item.product_id}-${item.currency}`
        }
        renderRow={(item) =>
          'code' in item ? <ImportProblemRow problem={item} /> : <ImportChangeRow change={item} />
        }
        listFooter={
          listName === 'errors' &&
          errorCount > errors.length && (
            <AppText variant="caption" color="secondary" align="center">
              {t('preview.moreErrors', { count: errorCount - errors.length })}
            </AppText>
          )
        }
        placeholder={
          fileProblem && (
            <EmptyState
              icon={needsMapping ? 'git-compare-outline' : 'alert-circle-outline'}
              tone={needsMapping ? 'brand' : 'negative'}
              title={t(needsMapping ? 'preview.unmappedTitle' : 'preview.rejectedTitle')}
              message={getProblemMessage(fileProblem)}
              action={
                needsMapping ? { label: t('mapping.title'), onPress: openMapping } : undefined
              }
            />
          )
        }
      >
        {!fileProblem && (
          <>
            <ImportSummaryCard
              preview={preview}
              productCount={productCount}
              onEditColumns={openMapping}
            />
            {replacesCosts && (
              <Card title={t('preview.scopeTitle')}>
                <CostScopeChoice value={scope} onChange={setScope} />
              </Card>
            )}
            {changes.length > 0 && errorCount > 0 && (
              <SegmentedControl<ListName>
                options={[
                  { value: 'changes', label: t('preview.changesTab', { count: productCount }) },
                  { value: 'errors', label: t('preview.errorsTab', { count: errorCount }) },
                ]}
                value={listName}
                onChange={setListName}
              />
            )}
          </>
        )}
      </ListScreen>
      {isMapping && (
        <ColumnMappingSheet
          preview={preview}
          onSubmit={flow.mapColumns}
          onClose={() => setIsMapping(false)}
        />
      )}
    </>
  );
}
