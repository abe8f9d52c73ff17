import { KeyValueRow } from '@/components/common/KeyValueRow';
import { Banner } from '@/components/common/Banner';
import { describeProfit, formatPrice } from '@/lib/repricer/text';
import { useCanSwitchOn } from './useCanToggle';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Grid } from '@/components/common/Grid';
import { MoneyField } from '@/components/common/MoneyField';
import { Sheet } from '@/components/common/Sheet';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useZodForm } from '@/hooks/useZodForm';
import {
  type RepricerListing,
  useToggleRepricingMutation,
  useUpdateListingPricingMutation,
} from '@/lib/api/generated';
import { pickDirtyValues } from '@/lib/forms/dirtyValues';
import { formatMoneyInput } from '@/lib/money/format';
import { createPricingSchema } from '@/lib/repricer/forms';
import { getListingArguments, getListingKey } from '@/lib/repricer/listingKey';

import { PreviewNotices } from './PreviewNotices';
import { StrategyChoices } from './StrategyChoices';
import { usePricePreview } from './usePricePreview';

type Props = {
  listing: RepricerListing;
  /** Requires both limits and a strategy, and switches `listing` on after saving them. */
  isSwitchingOn?: boolean;
  onClose: () => void;
};

export function PricingSheet({ listing, isSwitchingOn = false, onClose }: Props) {
  const { t } = useTranslation(['repricer', 'common']);
  const { currency } = listing;
  const canSwitchOn = useCanSwitchOn();
  const [updatePricing, update] = useUpdateListingPricingMutation();
  const [toggleRepricing, toggle] = useToggleRepricingMutation();
  const schema = createPricingSchema(currency, listing.is_on || isSwitchingOn);
  const { control, handleSubmit, setValue, formState } = useZodForm(schema, {
    min_price: formatMoneyInput(listing.min_price, currency),
    max_price: formatMoneyInput(listing.max_price, currency),
    strategy_id: listing.strategy?.id ?? null,
  });
  const { dirtyFields, isDirty } = formState;
  const inputs = useWatch({ control });
  const { data: settings } = schema.safeParse({
    min_price: useDebouncedValue(inputs.min_price),
    max_price: useDebouncedValue(inputs.max_price),
    strategy_id: inputs.strategy_id,
  });
  const { currentData } = usePricePreview(listing, settings);
  const preview = settings && currentData;

  const submitForm = handleSubmit(async (values) => {
    const listingPricingUpdate = pickDirtyValues(values, dirtyFields);
    const result = await updatePricing({ ...getListingArguments(listing), listingPricingUpdate });
    if (result.error) return;
    const repricingToggle = { listings: [getListingKey(listing)], is_on: true };
    if (isSwitchingOn && (await toggleRepricing({ repricingToggle })).error) return;
    onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('panel.settings')}
      subtitle={listing.product.title}
      hasUnsavedChanges={isDirty}
      footer={
        <>
          <ErrorBanner error={update.error ?? toggle.error} />
          <Button
            label={t(isSwitchingOn ? 'toggle.saveAndSwitchOn' : 'common:actions.save')}
            disabled={isSwitchingOn && !canSwitchOn}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {isSwitchingOn && !settings?.strategy_id && (
        <Banner
          message={t(
            settings ? 'errorCodes.strategy_required' : 'errorCodes.price_limits_required',
          )}
        />
      )}
      <KeyValueRow label={t('panel.price')} value={formatPrice(listing.price, currency)} />
      <Grid minItemWidth={140} maxColumns={2}>
        {(['min', 'max'] as const).map((limit) => (
          <MoneyField
            key={limit}
            control={control}
            name={`${limit}_price`}
            label={t(`panel.${limit}`)}
            currency={currency}
            hint={describeProfit(preview?.[`profit_at_${limit}`], currency)}
          />
        ))}
      </Grid>
      <StrategyChoices
        value={inputs.strategy_id ?? null}
        currencies={[currency]}
        onChange={(strategyId) => setValue('strategy_id', strategyId, { shouldDirty: true })}
      />
      {preview && <PreviewNotices preview={preview} limits={settings} currency={currency} />}
    </Sheet>
  );
}
