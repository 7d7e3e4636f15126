import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useAppServices } from '@/infrastructure/device/AppServices';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { ThemeProvider } from '@/infrastructure/theme/ThemeProvider';

import { CameraNotice } from '../components/CameraNotice';
import { Viewfinder } from '../components/Viewfinder';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { usePhotoInput } from '../hooks/usePhotoInput';

function CaptureContent(): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useAppServices();
  const isActive = useIsScreenActive();
  const { permission, requestPermission } = useCameraPermission(isActive);
  const photoInput = usePhotoInput();
  const [isUnavailable, setIsUnavailable] = useState(false);

  // Another app may have released the camera by the time the user returns.
  if (isUnavailable && !isActive) setIsUnavailable(false);

  if (permission === undefined) return null;
  if (permission === 'undetermined') {
    return (
      <CameraNotice reason="permissionRequest" photoInput={photoInput}>
        <Button label={t('capture.permissionRequest.action')} onPress={requestPermission} />
      </CameraNotice>
    );
  }
  if (permission !== 'granted') {
    return (
      <CameraNotice reason="permissionDenied" photoInput={photoInput}>
        <Button label={t('capture.permissionDenied.openSettings')} onPress={openSystemSettings} />
        {permission === 'denied' && (
          <Button
            variant="outline"
            label={t('capture.permissionDenied.askAgain')}
            onPress={requestPermission}
          />
        )}
      </CameraNotice>
    );
  }
  if (isUnavailable) {
    return (
      <CameraNotice reason="unavailable" photoInput={photoInput}>
        <Button label={t('common.retry')} onPress={() => setIsUnavailable(false)} />
      </CameraNotice>
    );
  }
  return (
    <Viewfinder
      isActive={isActive}
      photoInput={photoInput}
      onUnavailable={() => setIsUnavailable(true)}
    />
  );
}

export function CaptureScreen(): ReactNode {
  return (
    <ThemeProvider scheme="dark">
      <Screen>
        <CaptureContent />
      </Screen>
    </ThemeProvider>
  );
}
