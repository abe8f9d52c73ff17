import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { meetsRole, meetsTier } from '@/lib/account/access';

import { listMenuSections } from './routeLists';
import { routes, type RouteName } from './routes';

export interface MenuEntry {
  name: RouteName;
  title: string;
  /** The name of the tier that the account would need, when its own does not include the screen. */
  missingTierName: string | null;
}

/** The menu groups with the screens that the account's role may open. */
export function useMenuSections(isIncluded: (name: RouteName) => boolean = () => true) {
  const { t } = useTranslation('navigation');
  const { role, tier } = useAccount();

  function createEntry(name: RouteName): MenuEntry {
    const requiredTier = routes[name].requires?.tier ?? 'none';
    return {
      name,
      title: routes[name].getTitle(),
      missingTierName: meetsTier(tier, requiredTier) ? null : t(`tiers.${requiredTier}`),
    };
  }

  return listMenuSections(
    (name) => isIncluded(name) && meetsRole(role, routes[name].requires?.role),
  ).map(({ group, routeNames }) => ({
    group,
    title: t(`groups.${group}`),
    entries: routeNames.map(createEntry),
  }));
}
