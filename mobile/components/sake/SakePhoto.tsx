import { localizeText, type Sake } from '@kikicho/domain';
import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/constants/layout';
import { colors, radii, sizes } from '@/constants/theme';
import { useServices } from '@/context/services';
import { usePhotoUri } from '@/hooks/useSake';

interface SakePhotoProps {
  sake?: Sake | null;
  /** The user's label photo, which takes precedence over the catalog's. */
  photoId?: string | null;
  /** Shows the whole picture instead of filling the frame. */
  isUncropped?: boolean;
  /** Defaults to a thumbnail. */
  style?: StyleProp<ViewStyle>;
}

export function SakePhoto({
  sake,
  photoId,
  isUncropped = false,
  style = styles.thumbnail,
}: SakePhotoProps) {
  const { apiUrl } = useServices().device;
  const labelPhotoUri = usePhotoUri(photoId);
  const uri = photoId ? labelPhotoUri : sake?.photoUrl && apiUrl + sake.photoUrl;
  const [initial] = localizeText(sake?.name ?? {}, 'ja');
  // A label photo stays out of the disk cache, so that deleting its file leaves no copy.
  const imageProps = {
    source: uri,
    cachePolicy: photoId ? 'memory' : 'memory-disk',
    accessibilityLabel: '',
    style: StyleSheet.absoluteFill,
  } as const;
  return (
    <View aria-hidden style={[layout.center, styles.frame, style]}>
      {!sake && !photoId && <Icon name="create-outline" size="lg" />}
      {/* Shows until the photo covers it, and offline when it is not cached. */}
      {initial ? (
        <AppText variant="banner" color="accent" maxFontSizeMultiplier={1}>
          {initial}
        </AppText>
      ) : null}
      {uri && isUncropped ? (
        <Image {...imageProps} blurRadius={24} style={styles.backdrop} />
      ) : null}
      {uri ? <Image {...imageProps} contentFit={isUncropped ? 'contain' : 'cover'} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.amberWash },
  // Oversized, because a blur fades at the image's edges.
  backdrop: { position: 'absolute', width: '130%', height: '160%' },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail },
});
