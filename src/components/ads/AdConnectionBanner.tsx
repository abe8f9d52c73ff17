import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import type { AdsAuthorization } from '@/hooks/useAdsAuthorization';
import type { AdConnectionState } from '@/lib/api/generated';

const RETURN_ERRORS = ['denied', 'expired', 'no_ad_profiles', 'amazon_unavailable'] as const;

type Props = {
  connection: AdConnectionState | undefined;
  authorization: AdsAuthorization;
  /** The `error` parameter of the return link. */
  returnError: string | undefined;
};

export function AdConnectionBanner({ connection, authorization, returnError }: Props) {
  const { t } = useTranslation(['ads', 'stores']);
  if (authorization.error) return <ErrorBanner error={authorization.error} />;

  const status = connection?.status;
  const isBroken = status === 'revoked' || status === 'error';
  const action =
    connection && isBroken && authorization.isAllowed
      ? {
          label: t('stores:actions.reconnect'),
          onPress: () => authorization.startAuthorization(connection.store_id),
        }
      : undefined;
  if (returnError && !authorization.isWaiting) {
    const name = RETURN_ERRORS.find((known) => known === returnError) ?? 'amazon_unavailable';
    return <Banner message={t(`returnErrors.${name}`)} action={action} />;
  }
  return isBroken ? <Banner message={t(`connection.${status}`)} action={action} /> : null;
}
