import { phoneRegion } from '@/lib/device/locale';
import type { RegionId } from '@/types/records';
import { useAppState } from './useAppState';

export function useRegion(): RegionId {
  return useAppState(({ profile }) => profile?.region) ?? phoneRegion();
}
