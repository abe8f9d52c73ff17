import { useState } from 'react';

import { getErrorCode } from '@/lib/api/apiError';
import {
  type CostScope,
  type ImportField,
  type ProductImportPreview,
  useApplyProductImportMutation,
} from '@/lib/api/generated';
import type { PickedFile } from '@/services/types';

import { useFiles } from './useFiles';

export type ColumnMapping = Partial<Record<ImportField, string>>;

type Upload = { file: PickedFile; mapping?: ColumnMapping; preview: ProductImportPreview };

const MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024;

/** The cost import's steps: pick a file, preview it (again, with other columns), and apply it. */
export function useCostImport(currency: string) {
  const { pickFile, uploadFile } = useFiles();
  const [applyProductImport, { isLoading: isApplying }] = useApplyProductImportMutation();
  const [upload, setUpload] = useState<Upload | null>(null);
  const [isUploading, setIsUploading] = useState(false);
  const [error, setError] = useState<unknown>(null);

  const previewFile = async (file: PickedFile, mapping?: ColumnMapping) => {
    if (file.byteCount > MAX_FILE_BYTE_COUNT) {
      return setError({ status: null, code: 'product_file_too_large' });
    }
    setError(null);
    setIsUploading(true);
    const fields = { currency, column_mapping: mapping ? JSON.stringify(mapping) : '' };
    await uploadFile<ProductImportPreview>({ path: '/imports/products', file, fields }).then(
      (preview) => setUpload({ file, mapping, preview }),
      setError,
    );
    setIsUploading(false);
  };

  /** Resolves to the import's summary, or to undefined when it was not applied. */
  const applyPreview = async (costScope: CostScope) => {
    if (!upload) return undefined;
    const result = await applyProductImport({
      productImportId: upload.preview.id,
      productImportApplication: { cost_scope: costScope },
    });
    if (getErrorCode(result.error) === 'product_import_outdated') {
      await previewFile(upload.file, upload.mapping);
    }
    setError(result.error);
    if (result.data) setUpload(null);
    return result.data;
  };

  return {
    upload,
    error,
    isUploading,
    isApplying,
    applyPreview,
    chooseFile: () => void pickFile().then((file) => file && previewFile(file), setError),
    mapColumns: (mapping: ColumnMapping) => void (upload && previewFile(upload.file, mapping)),
    discardPreview: () => {
      setUpload(null);
      setError(null);
    },
  };
}

export type CostImport = ReturnType<typeof useCostImport>;
