import { useQuery } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useServices } from '@/context/services';
import { useAction } from '@/hooks/useAction';

interface CameraPermissionGateProps {
  /** Shown below the explanation when the camera is denied. */
  alternatives?: ReactNode;
  children: ReactNode;
}

export function CameraPermissionGate({ alternatives, children }: CameraPermissionGateProps) {
  const { t } = useTranslation();
  const [openSettings] = useAction(useServices().device.openSystemSettings);
  const hasPromptedRef = useRef(false);
  // Prompts once. The refetch on returning from the system settings only reads the permission.
  const query = useQuery({
    queryKey: ['cameraPermission'],
    queryFn() {
      if (hasPromptedRef.current) return Camera.getCameraPermissionsAsync();
      hasPromptedRef.current = true;
      return Camera.requestCameraPermissionsAsync();
    },
  });

  if (query.data?.granted) return children;
  return (
    <>
      {query.isPending ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState
          icon="camera-outline"
          title={t('camera.deniedTitle')}
          message={t('camera.deniedMessage')}
          action={{ label: t('camera.openSettings'), onPress: openSettings }}
        />
      )}
      {alternatives}
    </>
  );
}
