import { ScoutProductRow } from './ScoutProductRow';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/common/AppText';
import { ChangeIndicator } from '@/components/common/ChangeIndicator';
import { Fill } from '@/components/common/Fill';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { radius, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { ScoutListEntry } from '@/lib/api/generated';
import { computeChange } from '@/lib/format/change';
import { formatMoney } from '@/lib/money/format';
import { formatPrice } from '@/lib/scout/format';
import { navigate } from '@/navigation/navigate';

const SWIPE_ACTION_WIDTH = 120;

type Props = { entry: ScoutListEntry; canRemove: boolean; onRemove: () => void };

/** A swipe to the left removes the favourite. The star button does the same without a gesture. */
export function FavouriteRow({ entry: { product, item }, canRemove, onRemove }: Props) {
  const { t } = useTranslation('scout', { keyPrefix: 'favourites' });
  const styles = useThemedStyles(createStyles);
  const swipeable = useRef<SwipeableMethods>(null);
  // A browser also reports the end of a mouse drag as a click on the row.
  const isSwiping = useRef(false);
  const { currency } = product;

  function openProduct() {
    if (!isSwiping.current) navigate('ScoutProduct', { scoutProductId: product.id });
  }

  function completeSwipe() {
    // The list recycles rows, and the next favourite must not inherit an open swipe.
    swipeable.current?.reset();
    isSwiping.current = false;
    onRemove();
  }

  const renderSwipeAction = () => (
    <View aria-hidden style={styles.swipeAction}>
      <Icon name="trash-outline" color="negative" />
      <AppText variant="label" weight="semibold" color="negative">
        {t('remove')}
      </AppText>
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      enabled={canRemove}
      renderRightActions={renderSwipeAction}
      onSwipeableOpenStartDrag={() => {
        isSwiping.current = true;
      }}
      onSwipeableClose={() => {
        isSwiping.current = false;
      }}
      onSwipeableOpen={completeSwipe}
    >
      <Row gap="xs" style={styles.row}>
        <Fill>
          <ScoutProductRow
            product={product}
            subtitle={
              item.starred_price === null
                ? product.asin
                : t('starredPrice', { price: formatMoney(item.starred_price, currency) })
            }
            onPress={openProduct}
          >
            <Row wrap>
              <AppText weight="semibold">{formatPrice(product)}</AppText>
              <ChangeIndicator
                variant="badge"
                change={computeChange(product.price, item.starred_price)}
                currency={currency}
              />
            </Row>
          </ScoutProductRow>
        </Fill>
        <IconButton
          icon="star"
          tone="accent"
          label={t('removeProduct', { title: product.title })}
          onPress={onRemove}
          disabled={!canRemove}
        />
      </Row>
    </ReanimatedSwipeable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { backgroundColor: colors.card },
    swipeAction: {
      width: SWIPE_ACTION_WIDTH,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radius.tile,
      backgroundColor: colors.tones.negative.tint,
    },
  });
