import { RowTile } from '@/components/common/RowTile';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Fill } from '@/components/common/Fill';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { PendingMark } from '@/components/offline/PendingMark';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import type { FeedbackCampaignDetail, FeedbackStatus } from '@/lib/api/generated';
import { describeCampaign } from '@/lib/feedback/feedbackText';
import { formatInteger } from '@/lib/format/numbers';
import { navigate } from '@/navigation/navigate';

import { CampaignSwitch } from './CampaignSwitch';
import { OfflineSwitchNote } from './OfflineSwitchNote';
import { METHOD_STYLES, STATUSES } from './statusStyles';

export function CampaignCard({ campaign }: { campaign: FeedbackCampaignDetail }) {
  const { t } = useTranslation('feedback');
  const hasLargeText = useHasLargeText();
  const openCampaign = (status: FeedbackStatus) =>
    navigate('FeedbackCampaign', { campaignId: campaign.id, status });

  return (
    <Card style={styles.card}>
      <Row>
        <Fill>
          <ListRow
            leading={
              <RowTile>
                <IconTile {...METHOD_STYLES[campaign.method]} size={44} />
              </RowTile>
            }
            title={campaign.name}
            subtitle={describeCampaign(campaign)}
            hasChevron={false}
            onPress={() => openCampaign('sent')}
          />
        </Fill>
        <CampaignSwitch campaign={campaign} />
      </Row>
      <PendingMark recordKey={`campaign:${campaign.id}`} />
      <OfflineSwitchNote />
      <Divider />
      <Row wrap>
        {STATUSES.map((status) => {
          const count = campaign.counts[status];
          const label = t(`statuses.${status}`);
          return (
            <Touchable
              key={status}
              aria-label={`${formatInteger(count)} ${label}`}
              style={[styles.count, hasLargeText && styles.halfWidth]}
              onPress={() => openCampaign(status)}
            >
              <AppText
                variant="heading"
                weight="bold"
                color={status === 'failed' && count > 0 ? 'negative' : 'primary'}
              >
                {formatInteger(count)}
              </AppText>
              <AppText variant="caption" color="secondary">
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexBasis: '40%' },
  card: { flexGrow: 1 },
  count: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center' },
});
