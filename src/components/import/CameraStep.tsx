import { useState } from 'react';

import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useToast';
import { AppButton } from '../forms';
import { Screen } from '../layout';
import { CardCamera, type CardCameraProps } from './CardCamera';
import { ProblemScreen } from './ProblemScreen';

interface CameraStepProps extends Omit<CardCameraProps, 'onError'> {
  onChooseScreenshots: () => void;
}

const DENIED_NOTICE = {
  artwork: 'camera',
  title: 'Camera access is off',
  message:
    'Suppertide needs the camera to photograph a recipe card. Photos stay on this device.',
} as const;

const ERROR_NOTICE = {
  title: "Couldn't start the camera",
  message:
    'Another app may be using it. Try again, or choose a photo of the card.',
};

/** The camera, or the reason that it is unavailable. */
export function CameraStep({
  onChooseScreenshots,
  ...cameraProps
}: CameraStepProps) {
  const { device } = useServices();
  const showToast = useShowToast();
  const permission = useCameraPermission();
  const [hasError, setHasError] = useState(false);
  const { header, pages, onDone } = cameraProps;

  const openSettings = () =>
    device
      .openAppSettings()
      .catch(() =>
        showToast({ tone: 'warning', message: "Couldn't open Settings." }),
      );

  if (permission === 'granted' && !hasError) {
    return <CardCamera {...cameraProps} onError={() => setHasError(true)} />;
  }
  if (permission === null) {
    return <Screen header={header}>{null}</Screen>;
  }
  const isDenied = permission !== 'granted';
  return (
    <ProblemScreen
      header={header}
      {...(isDenied ? DENIED_NOTICE : ERROR_NOTICE)}
      primaryAction={
        isDenied
          ? { label: 'Settings', onPress: openSettings }
          : { label: 'Try again', onPress: () => setHasError(false) }
      }
      secondaryAction={{ label: 'Screenshots', onPress: onChooseScreenshots }}>
      {pages.length > 0 && (
        <AppButton variant="text" label="View pages" onPress={onDone} />
      )}
    </ProblemScreen>
  );
}
