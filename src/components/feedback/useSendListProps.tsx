import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { ProductTile } from '@/components/common/ProductTile';
import { Stack } from '@/components/common/Stack';
import type { TableColumn } from '@/components/common/tableTypes';
import type { FeedbackSendItem } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { describeRequest } from '@/lib/feedback/feedbackText';
import { navigate } from '@/navigation/navigate';

/** The ListScreen props that render a campaign's sends. */
export function useSendListProps() {
  const { t } = useTranslation('feedback');

  const renderOrder = (send: FeedbackSendItem, value?: string) => (
    <ListRow
      leading={
        <ProductTile imageUrl={send.image_url} category={send.category} title={send.title} />
      }
      title={send.title ?? t('sends.deletedOrder')}
      titleLines={1}
      subtitle={send.amazon_order_id}
      value={value}
    />
  );
  const renderResult = (send: FeedbackSendItem) => (
    <AppText variant="label" color={send.status === 'failed' ? 'negative' : 'secondary'}>
      {describeRequest(send)}
    </AppText>
  );
  const columns: TableColumn<FeedbackSendItem>[] = [
    {
      key: 'order',
      title: t('sends.order'),
      flex: 3,
      isSortable: true,
      render: (send) => renderOrder(send),
    },
    { key: 'result', title: t('sends.result'), flex: 4, isSortable: true, render: renderResult },
    {
      key: 'date',
      title: t('sends.date'),
      align: 'right',
      isSortable: true,
      render: ({ date }) => formatDate(date),
    },
  ];

  return {
    columns,
    getKey: (send: FeedbackSendItem) => send.amazon_order_id,
    onPressRow: ({ order_id: orderId }: FeedbackSendItem) => {
      if (orderId !== null) navigate('Order', { orderId });
    },
    renderRow: (send: FeedbackSendItem) => (
      <Stack gap="sm">
        {renderOrder(send, formatDate(send.date))}
        {renderResult(send)}
      </Stack>
    ),
  };
}
