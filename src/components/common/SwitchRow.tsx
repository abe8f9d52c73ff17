import type { Tone } from '@/constants/colors';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Switch } from './Switch';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ title, subtitle, icon, tone, ...switchProps }: Props) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={icon && <IconTile icon={icon} tone={tone} />}
      control={<Switch label={title} {...switchProps} />}
    />
  );
}
