import type { Tone } from '@/constants/colors';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Omit<ListRowProps, 'leading' | 'titleColor'> & {
  icon: IconName;
  tone?: Tone;
  isDestructive?: boolean;
};

export function SettingsRow({ icon, tone, isDestructive = false, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} tone={isDestructive ? 'negative' : tone} />}
      titleColor={isDestructive ? 'negative' : 'primary'}
    />
  );
}
