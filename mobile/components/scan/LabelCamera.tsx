import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { layout } from '@/constants/layout';
import { colors, radii, spacing } from '@/constants/theme';
import { type PhotoSource, pickLibraryPhoto } from '@/services/scan/import-photo';
import { FramingGuide } from './FramingGuide';

interface LabelCameraProps {
  instruction: string;
  privacyNotice?: string;
  isBusy: boolean;
  onCapture: (getPhotoUri: PhotoSource) => void;
}

export function LabelCamera({ instruction, privacyNotice, isBusy, onCapture }: LabelCameraProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const takePhoto = async () =>
    (await cameraRef.current?.takePictureAsync({ imageType: 'jpg' }))?.uri ?? null;

  return (
    <View style={styles.container}>
      <View style={layout.fill}>
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          onCameraReady={() => setCameraState('ready')}
          onMountError={() => setCameraState('failed')}
          style={StyleSheet.absoluteFill}
        />
        <FramingGuide />
      </View>
      <View style={[styles.panel, { paddingBottom: bottom + spacing.list }]}>
        <AppText variant="label" color="onAccent" align="center">
          {cameraState === 'failed' ? t('camera.unavailable') : instruction}
        </AppText>
        {privacyNotice ? (
          <AppText variant="caption" color="border" align="center">
            {privacyNotice}
          </AppText>
        ) : null}
        <View style={styles.controls}>
          <IconButton
            icon="images-outline"
            size="lg"
            color="onAccent"
            label={t('camera.choosePhoto')}
            onPress={() => onCapture(pickLibraryPhoto)}
          />
          <Touchable
            aria-label={t('camera.takePhoto')}
            disabled={isBusy || cameraState !== 'ready'}
            onPress={() => onCapture(takePhoto)}
            style={styles.shutterRing}
          >
            <View style={styles.shutter} />
          </Touchable>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            size="lg"
            color={isTorchOn ? 'amber' : 'onAccent'}
            label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.camera },
  panel: { gap: spacing.md, padding: spacing.list },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  shutterRing: {
    width: 72,
    height: 72,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.onAccent,
    borderRadius: radii.pill,
  },
  shutter: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.onAccent },
});
