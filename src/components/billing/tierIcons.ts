import type { IconName } from '@/components/common/Icon';
import type { Tier } from '@/lib/api/generated';

export const TIER_ICONS: Record<Tier, IconName> = {
  none: 'leaf-outline',
  starter: 'rocket-outline',
  all_inclusive: 'diamond-outline',
};
