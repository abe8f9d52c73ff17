import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { TextLink } from '@/components/common/TextLink';
import { showToast } from '@/components/common/toast';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { useCanEdit } from '@/hooks/useAccess';
import {
  type ProductImportSummary,
  useListProductImportsQuery,
  useUndoProductImportMutation,
} from '@/lib/api/generated';
import { formatDateTime } from '@/lib/dates/format';

export function RecentImports({ onUndone }: { onUndone: () => void }) {
  const { t } = useTranslation(['costs', 'common']);
  const canEdit = useCanEdit();
  const query = useListProductImportsQuery();
  const [undoImport, { error, isLoading }] = useUndoProductImportMutation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const items = query.data?.items ?? [];

  const confirmUndo = async () => {
    const { data } = selectedId ? await undoImport({ productImportId: selectedId }) : {};
    if (!data) return;
    setSelectedId(null);
    onUndone();
    showToast({ message: t('undo.done', { count: data.kept_product_count }), tone: 'positive' });
  };

  const describeImport = (item: ProductImportSummary) =>
    [
      formatDateTime(item.created_at),
      t('import.changedCount', { count: item.changed_product_count }),
      item.kept_product_count > 0 && t('undo.kept', { count: item.kept_product_count }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <RefreshErrorBanner query={query} />
      {items.length > 0 && (
        <RowGroup title={t('import.recent')}>
          {items.map((item) => (
            <ListRow
              key={item.id}
              leading={<IconTile icon="document-text-outline" />}
              title={item.file_name}
              subtitle={describeImport(item)}
              trailing={
                item.status === 'undone' ? (
                  <Badge label={t('undo.badge')} />
                ) : (
                  <TextLink
                    label={t('common:actions.undo')}
                    accessibilityLabel={t('undo.label', { name: item.file_name })}
                    disabled={!canEdit}
                    onPress={() => setSelectedId(item.id)}
                  />
                )
              }
            />
          ))}
        </RowGroup>
      )}
      <ConfirmDialog
        isOpen={selectedId !== null}
        isLoading={isLoading}
        title={t('undo.title')}
        message={t('undo.message')}
        confirmLabel={t('undo.confirm')}
        onConfirm={() => void confirmUndo()}
        onCancel={() => setSelectedId(null)}
      >
        <ErrorBanner error={error} />
      </ConfirmDialog>
    </>
  );
}
