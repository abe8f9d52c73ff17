import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { SkeletonList } from '@/components/common/SkeletonList';
import { Switch } from '@/components/common/Switch';
import { showToast } from '@/components/common/toast';
import { PermissionNotice } from '@/components/notifications/PermissionNotice';
import { PendingMark } from '@/components/offline/PendingMark';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { ScreenState } from '@/components/shell/ScreenState';
import type { Tone } from '@/constants/colors';
import { useAccessRefusal, useHasAccess, useIsDemo } from '@/hooks/useAccess';
import type { AccessRequirements } from '@/lib/account/access';
import { getErrorMessage } from '@/lib/api/errorMessage';
import {
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
} from '@/lib/api/generated';
import { NOTIFICATION_EVENTS, type NotificationEvent } from '@/lib/notifications/pushData';
import { useAppSelector } from '@/store/hooks';
import { selectPushPermission } from '@/store/pushSlice';

const EVENT_ICONS: Record<NotificationEvent, { icon: IconName; tone: Tone }> = {
  new_order: { icon: 'receipt-outline', tone: 'positive' },
  stock_risk: { icon: 'cube-outline', tone: 'accent' },
  repricer_error: { icon: 'pricetags-outline', tone: 'violet' },
  feedback_failure: { icon: 'chatbubbles-outline', tone: 'info' },
};

const EVENT_REQUIREMENTS: Record<NotificationEvent, AccessRequirements> = {
  new_order: { store: 'amazon' },
  stock_risk: { tier: 'starter' },
  repricer_error: { tier: 'starter', store: 'amazon' },
  feedback_failure: { tier: 'all_inclusive', store: 'amazon' },
};

/** The switch stays usable, because it also applies to the user's other organizations. */
function RequirementNote({ requirements }: { requirements: AccessRequirements }) {
  const { t } = useTranslation(['notifications', 'navigation']);
  const tierRefusal = useAccessRefusal({ tier: requirements.tier });
  if (useHasAccess(requirements)) return null;
  return (
    <AppText variant="caption" weight="medium" color="warning">
      {tierRefusal?.reason === 'tier'
        ? t('missingTier', { tier: t(`navigation:tiers.${tierRefusal.tier}`) })
        : t('missingConnection')}
    </AppText>
  );
}

type EventRowProps = { event: NotificationEvent; isEnabled: boolean; disabled: boolean };

function EventRow({ event, isEnabled, disabled }: EventRowProps) {
  const { t } = useTranslation('notifications', { keyPrefix: 'events' });
  const [updateSettings] = useUpdateNotificationSettingsMutation();
  // The switch moves at once, and follows the server again when its value changes.
  const [choice, setChoice] = useState({ value: isEnabled, serverValue: isEnabled });
  if (choice.serverValue !== isEnabled) setChoice({ value: isEnabled, serverValue: isEnabled });

  async function changeSetting(value: boolean) {
    setChoice((current) => ({ ...current, value }));
    const { error } = await updateSettings({ notificationSettingsUpdate: { [event]: value } });
    if (!error) return;
    setChoice((current) => ({ ...current, value: current.serverValue }));
    showToast({ message: getErrorMessage(error), tone: 'negative' });
  }

  return (
    <ListRow
      leading={<IconTile {...EVENT_ICONS[event]} />}
      title={t(`${event}.title`)}
      subtitle={t(`${event}.subtitle`)}
      footer={
        <>
          <RequirementNote requirements={EVENT_REQUIREMENTS[event]} />
          <PendingMark recordKey={`notification:${event}`} />
        </>
      }
      control={
        <Switch
          label={t(`${event}.title`)}
          value={choice.value}
          disabled={disabled}
          onChange={(value) => void changeSetting(value)}
        />
      }
    />
  );
}

export default function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const query = useGetNotificationSettingsQuery();
  const permission = useAppSelector(selectPushPermission);
  const isDemo = useIsDemo();
  const canChange = !isDemo && (permission === 'granted' || permission === 'unsupported');

  return (
    <Screen
      isNarrow
      level="section"
      title={t('title')}
      subtitle={t('subtitle')}
      onRefresh={query.refetch}
    >
      {isDemo ? <ReadOnlyNotice /> : <PermissionNotice permission={permission} />}
      <ScreenState query={query} skeleton={<SkeletonList rowCount={NOTIFICATION_EVENTS.length} />}>
        {(settings) => (
          <>
            <RowGroup title={t('groupTitle')}>
              {NOTIFICATION_EVENTS.map((event) => (
                <EventRow
                  key={event}
                  event={event}
                  isEnabled={settings[event]}
                  disabled={!canChange}
                />
              ))}
            </RowGroup>
            <AppText variant="caption" color="secondary" align="center">
              {t('footnote')}
            </AppText>
          </>
        )}
      </ScreenState>
    </Screen>
  );
}
