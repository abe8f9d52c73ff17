import type { Tone } from '@/constants/colors';
import type { Role } from '@/lib/api/generated';

export const ROLE_TONES: Record<Role, Tone> = {
  owner: 'accent',
  operator: 'violet',
  viewer: 'info',
};
