import { useAccount } from './useAccount';

export function useTimeZone(marketplaceId: string): string | undefined {
  return useAccount().marketplaces.find(({ id }) => id === marketplaceId)?.time_zone;
}
