import type { ComponentType } from 'react';

import type { IconName } from '@/components/common/Icon';
import type { AccessRequirements } from '@/lib/account/access';

export const MENU_GROUPS = ['sales', 'stock', 'growth', 'settings'] as const;

export type MenuGroup = (typeof MENU_GROUPS)[number];

export interface RouteDefinition {
  /** The URL below /app/. `:name` is a path parameter; other parameters go in the query string. */
  path: string;
  /** Converts parameters from their URL text. A parameter without a converter stays a string. */
  parse?: Record<string, (text: string) => unknown>;
  /** The title of the browser tab, of the menu entry, and of the header when access is refused. */
  getTitle: () => string;
  /** Imports the module whose default export is the screen. The web build loads it on demand. */
  load: () => Promise<{ default: ComponentType }>;
  /** The screen renders only for an account that meets these. */
  requires?: AccessRequirements;
  /** The filled icon of a phone tab or menu entry; its outline variant marks the inactive state. */
  icon?: IconName;
  /** Makes the screen a phone tab, at this index. */
  tabIndex?: number;
  /** Lists the screen in the sidebar and, unless it is a tab, in More. */
  menu?: { group: MenuGroup; index: number };
  /** The path of the sidebar entry to mark, for a screen whose own path does not start with it. */
  menuPath?: string;
}

export type RouteDefinitions<ParamList> = Record<keyof ParamList, RouteDefinition>;
