import type { ApiRequest } from '@/lib/api/transport';
import { useServices } from '@/services/ServicesContext';
import {
  diagnoseDownloadError,
  fetchFile,
  uploadFile,
  type UploadOptions,
} from '@/store/fileThunks';
import { useAppDispatch } from '@/store/hooks';

interface DownloadOptions {
  path: string;
  /** Query parameters under the server's snake_case names. */
  params?: ApiRequest['params'];
  fileName: string;
  mimeType?: string;
}

/** Authenticated file transfers without a timeout. A failed transfer rejects with an ApiError. */
export function useFiles() {
  const { files } = useServices();
  const dispatch = useAppDispatch();

  return {
    pickFile: () => files.pickFile(),
    pickFiles: () => files.pickFiles(),
    uploadFile: <Response>(options: UploadOptions) => dispatch(uploadFile<Response>(options)),
    downloadFile: async ({ path, params, fileName, mimeType }: DownloadOptions) => {
      const content = await dispatch(fetchFile(path, params));
      await files
        .saveFile({ name: fileName, mimeType: mimeType ?? 'text/csv', content })
        .catch(async (error: unknown) =>
          Promise.reject(await dispatch(diagnoseDownloadError(error))),
        );
    },
  };
}
