import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components/common/TextLink';
import { showToast } from '@/components/common/toast';
import { getErrorMessage } from '@/lib/api/errorMessage';
import {
  type ListRepricerListingsApiArg,
  type RepricerListing,
  type RepricerListingPage,
  useLazyListRepricerListingsQuery,
} from '@/lib/api/generated';

import { MAX_SELECTION_LENGTH } from './useListingSelection';

/** The server's largest page. */
const PAGE_SIZE = 200;

type Props = {
  filters: ListRepricerListingsApiArg;
  shownListings: RepricerListing[];
  hasMoreListings: boolean;
  onSelect: (listings: RepricerListing[]) => void;
};

/** Selects every listing that matches `filters`, including those not yet scrolled to. */
export function SelectAllLink({ filters, shownListings, hasMoreListings, onSelect }: Props) {
  const { t } = useTranslation('repricer', { keyPrefix: 'selection' });
  const [fetchPage] = useLazyListRepricerListingsQuery();
  const [isLoading, setIsLoading] = useState(false);

  const selectAllPages = async () => {
    setIsLoading(true);
    const listings: RepricerListing[] = [];
    let page: RepricerListingPage | undefined;
    do {
      const cursor: string | undefined = page?.next_cursor ?? undefined;
      const { data, error } = await fetchPage({ ...filters, limit: PAGE_SIZE, cursor });
      if (error) showToast({ message: getErrorMessage(error), tone: 'negative' });
      page = error ? undefined : data;
      listings.push(...(page?.items ?? []));
    } while (page?.next_cursor && listings.length < MAX_SELECTION_LENGTH);
    setIsLoading(false);
    if (page) onSelect(listings);
  };

  if (!hasMoreListings)
    return <TextLink label={t('all')} onPress={() => onSelect(shownListings)} />;
  return (
    <TextLink
      label={t(isLoading ? 'selecting' : 'allPages')}
      disabled={isLoading}
      onPress={() => void selectAllPages()}
    />
  );
}
