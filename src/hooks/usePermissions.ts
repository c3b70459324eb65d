import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { bestEffort } from '../lib/bestEffort';
import type { PermissionState } from '../services/permissions';
import { useRuntime } from './useRuntime';
import { useWording } from './useWording';

/** Read again whenever the rider comes back, perhaps from the system settings. */
export function usePermissions(): UseQueryResult<PermissionState> {
  const { permissions, system } = useRuntime().services;
  const query = useQuery({ queryKey: ['permissions'], queryFn: () => permissions.read(), staleTime: 0 });
  const { refetch } = query;
  useEffect(() => system.onForeground(() => void refetch()), [system, refetch]);
  return query;
}

/** The action that leads to the page of the system settings where location can be mended. */
export function useOpenSettings(): { label: string; onPress(): void } {
  const { permissions } = useRuntime().services;
  const page = usePermissions().data?.servicesOn === false ? 'locationServices' : 'app';
  return {
    label: useWording().t('permissions.openSettings'),
    onPress: () => void bestEffort(() => permissions.openSettings(page)),
  };
}
