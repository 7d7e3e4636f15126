import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAppServices } from '@/infrastructure/device/AppServices';
import type { CameraPermission } from '@/infrastructure/device/camera';

const PERMISSION_KEY = ['cameraPermission'];

interface CameraPermissionState {
  /** `undefined` until the first check has finished. */
  permission: CameraPermission | undefined;
  requestPermission: () => void;
}

/** Checks again whenever `isScreenActive` turns true, as after a visit to the system settings. */
export function useCameraPermission(isScreenActive: boolean): CameraPermissionState {
  const { camera } = useAppServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => camera.getPermission(),
    enabled: isScreenActive,
    staleTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_KEY, result),
  });
  return { permission, requestPermission };
}
