import { useState } from 'react';

import type { RepricerListing } from '@/lib/api/generated';
import { findMissingSetting } from '@/lib/repricer/readiness';

import { PricingSheet } from './PricingSheet';
import { SwitchOnSheet } from './SwitchOnSheet';

type Props = { listing: RepricerListing; onClose: () => void };

/** Asks for the listing's missing limits or strategy, or else only for a confirmation. */
export function SwitchOnFlow(props: Props) {
  // Saving the settings refetches the listing, which must not replace the open sheet.
  const [needsSettings] = useState(findMissingSetting(props.listing) !== undefined);
  return needsSettings ? <PricingSheet {...props} isSwitchingOn /> : <SwitchOnSheet {...props} />;
}
