import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useFiles } from '@/hooks/useFiles';
import type { ApiError } from '@/lib/api/apiError';
import type { ReportImportResponse } from '@/lib/api/generated';
import type { PickedFile } from '@/services/types';

const MAX_REPORT_BYTE_COUNT = 200 * 1024 * 1024;
const SIZE_ERROR: ApiError = { status: null, code: 'file_too_large' };

/** A file that the server has not accepted yet. */
export interface Transfer {
  id: string;
  file: PickedFile;
  marketplaceId?: string;
  controller: AbortController;
  /** Undefined while the transfer waits for earlier ones. */
  sentFraction?: number;
  error?: unknown;
}

/** Sends reports one at a time, and keeps each file in case the server asks for its marketplace. */
export function useReportUploads() {
  const { pickFiles, uploadFile } = useFiles();
  const [transfers, setTransfers] = useState<Transfer[]>([]);
  const [filesByImportId, setFilesByImportId] = useState<Record<string, PickedFile | undefined>>(
    {},
  );
  const lastTransfer = useRef(Promise.resolve());

  function updateTransfer(id: string, changes: Partial<Transfer>) {
    setTransfers((all) => all.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)));
  }

  function removeTransfer({ id, controller }: Transfer) {
    controller.abort();
    setTransfers((all) => all.filter((entry) => entry.id !== id));
  }

  async function sendTransfer(transfer: Transfer) {
    const { id, file, marketplaceId, controller } = transfer;
    if (controller.signal.aborted) return;
    updateTransfer(id, { sentFraction: 0 });
    const record = await uploadFile<ReportImportResponse>({
      path: '/imports/reports',
      file,
      fields: {
        ...(marketplaceId && { marketplace_id: marketplaceId }),
        ...(file.modifiedAt && { modified_at: new Date(file.modifiedAt).toISOString() }),
      },
      signal: controller.signal,
      onProgress: (sentFraction) => updateTransfer(id, { sentFraction }),
    });
    setFilesByImportId((files) => ({ ...files, [record.id]: file }));
    removeTransfer(transfer);
  }

  function addTransfer(file: PickedFile, marketplaceId?: string) {
    const error = file.byteCount > MAX_REPORT_BYTE_COUNT ? SIZE_ERROR : undefined;
    const controller = new AbortController();
    const transfer = { id: randomUUID(), file, marketplaceId, controller, error };
    setTransfers((all) => [transfer, ...all]);
    if (error) return;
    lastTransfer.current = lastTransfer.current
      .then(() => sendTransfer(transfer))
      .catch((failure: unknown) => updateTransfer(transfer.id, { error: failure }));
  }

  return {
    transfers,
    filesByImportId,
    removeTransfer,
    chooseFiles: async () => (await pickFiles()).forEach((file) => addTransfer(file)),
    retryTransfer: (transfer: Transfer) => {
      removeTransfer(transfer);
      addTransfer(transfer.file, transfer.marketplaceId);
    },
    resendFile: (importId: string, marketplaceId: string) => {
      const file = filesByImportId[importId];
      setFilesByImportId((files) => ({ ...files, [importId]: undefined }));
      if (file) addTransfer(file, marketplaceId);
    },
  };
}
