import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import type { RepricerListing } from '@/lib/api/generated';

type Props = { listing: RepricerListing; isSelected: boolean; onPress: () => void };

/** Replaces the switch during a selection, and so names the switch's value. */
export function ListingCheckbox({ listing, isSelected, onPress }: Props) {
  const { t } = useTranslation('repricer');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('selection.select', { sku: listing.product.sku })}
      style={styles.target}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={24}
        color={isSelected ? 'brand' : 'secondary'}
      />
      <AppText variant="micro" color={listing.is_on ? 'positive' : 'secondary'}>
        {t(listing.is_on ? 'listings.filters.on' : 'listings.filters.off')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center' },
});
