import { useEffect, useRef, useState } from 'react';

import { showToast } from '@/components/common/toast';
import { api } from '@/lib/api/generated';
import { parsePushData, type PushData } from '@/lib/notifications/pushData';
import { i18n } from '@/locales';
import { useServices } from '@/services/ServicesContext';
import { selectSync } from '@/store/accountSync';
import { selectIsOnline } from '@/store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { AppThunk } from '@/store/rootReducer';
import { organizationSelected, selectIsDemo } from '@/store/sessionSlice';

import { navigate } from './navigate';

function openPushTarget({ event, recordId }: PushData): void {
  switch (event) {
    case 'new_order':
      return recordId ? navigate('Order', { orderId: Number(recordId) }) : navigate('Orders');
    case 'stock_risk':
      return recordId
        ? navigate('Product', { productId: Number(recordId), tab: 'forecast' })
        : navigate('Inventory', { tab: 'stock', status: 'at_risk' });
    case 'repricer_error':
      return recordId
        ? navigate('Product', { productId: Number(recordId), tab: 'pricing' })
        : navigate('Repricer', { tab: 'log' });
    case 'feedback_failure':
      return recordId
        ? navigate('FeedbackCampaign', { campaignId: recordId, status: 'failed' })
        : navigate('Feedback');
  }
}

/** Resolves to whether the organization was selected. Offline, that would erase all data. */
function switchOrganization(organizationId: number): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { data: profile, error } = await dispatch(
      api.endpoints.getProfile.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
    const isReachable = !error && selectIsOnline(getState());
    const organization = profile?.organizations.find(({ id }) => id === organizationId);
    if (!isReachable || !organization) {
      showToast({ message: i18n.t(`notifications:open.${isReachable ? 'notMember' : 'offline'}`) });
      return false;
    }
    // The open screens show records of the previous organization.
    navigate('Dashboard');
    dispatch(organizationSelected(organizationId));
    showToast({ message: i18n.t('account:switcher.switched', { name: organization.name }) });
    return true;
  };
}

/** Opens the screen of a tapped notification, once its organization has loaded. */
export function usePushRouting(): void {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const isDemo = useAppSelector(selectIsDemo);
  const organizationId = useAppSelector((state) => selectSync(state)?.account.organization_id);
  const [tap, setTap] = useState<PushData | null>(null);
  const progress = useRef<'new' | 'switching' | 'done'>('new');

  useEffect(() => {
    if (isDemo) return;
    return push.onOpen((data) => {
      progress.current = 'new';
      setTap(parsePushData(data));
    });
  }, [push, isDemo]);

  useEffect(() => {
    if (!tap || !organizationId || progress.current === 'done') return;
    if (tap.organizationId === organizationId) {
      progress.current = 'done';
      openPushTarget(tap);
    } else if (progress.current === 'new') {
      progress.current = 'switching';
      void dispatch(switchOrganization(tap.organizationId)).then((isSelected) => {
        if (!isSelected) setTap(null);
      });
    }
  }, [tap, organizationId, dispatch]);
}
