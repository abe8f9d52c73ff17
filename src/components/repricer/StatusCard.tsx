import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { Divider } from '@/components/common/Divider';
import { Stack } from '@/components/common/Stack';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Headline } from '@/components/inventory/Headline';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { spacing } from '@/constants/spacing';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsWide } from '@/hooks/useIsWide';
import { type RepricerOverview, useSetRepricerPauseMutation } from '@/lib/api/generated';
import { formatAge } from '@/lib/dates/formatAge';
import { formatInteger } from '@/lib/format/numbers';

import { OverLimitBanner } from './OverLimitBanner';
import { useCanToggle, useHasPendingPricingEdit } from './useCanToggle';

const BADGE_TONES = { running: 'positive', stopped: 'warning', idle: 'neutral' } as const;

type Props = { overview: RepricerOverview; onShowFailing: () => void };

export function StatusCard({ overview, onShowFailing }: Props) {
  const { t } = useTranslation('repricer', { keyPrefix: 'status' });
  const currentTime = useCurrentTime();
  const canToggle = useCanToggle();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const isResumeBlocked = useHasPendingPricingEdit() && overview.is_paused;
  const [setPause, { error, isLoading }] = useSetRepricerPauseMutation();
  const { state, repriced_product_count: count, product_limit: limit } = overview;
  const { last_checked_at: lastCheckedAt, failing_product_count: failingCount } = overview;
  const value = formatInteger(count);
  const activeStatus = count > 0 ? 'running' : 'idle';
  const onlineHintKey = isResumeBlocked ? 'pendingEdits' : 'pauseHint';
  const status = state === 'running' ? activeStatus : 'stopped';

  return (
    <>
      <Card>
        <Columns>
          <Headline
            label={t('label')}
            value={limit ? t('countOfLimit', { value, limit }) : t('count', { count, value })}
            detail={
              lastCheckedAt
                ? t('lastCheck', { age: formatAge(lastCheckedAt, currentTime) })
                : t('schedule')
            }
            badge={<Badge label={t(status)} tone={BADGE_TONES[status]} />}
          />
          <Stack style={[styles.pause, isWide && styles.widePause]}>
            {!isWide && <Divider />}
            <SwitchRow
              title={t('pause')}
              subtitle={t(isOnline ? onlineHintKey : 'offline')}
              value={overview.is_paused}
              disabled={!canToggle || isResumeBlocked || isLoading}
              onChange={(isPaused) => void setPause({ repricerPause: { is_paused: isPaused } })}
            />
          </Stack>
        </Columns>
        <ErrorBanner error={error} />
      </Card>
      {state === 'over_limit' && limit !== null && <OverLimitBanner count={count} limit={limit} />}
      {failingCount > 0 && (
        <Banner
          tone="negative"
          message={t('failing', { count: failingCount })}
          action={{ label: t('showFailing'), onPress: onShowFailing }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pause: { flexGrow: 1, justifyContent: 'center' },
  widePause: { paddingLeft: spacing.xxl },
});
