import { useEffect, useState, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/theme/metrics';

const ZOOM_SCALE = 3;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** `ScrollView` zooms by pinch only on iOS, so a button zooms on both platforms and with one finger. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactNode {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isZoomed, setIsZoomed] = useState(false);
  const fittedWidth = Math.min(frame.width, frame.height * aspectRatio);
  const width = isZoomed ? fittedWidth * ZOOM_SCALE : fittedWidth;

  useEffect(() => {
    Image.getSize(uri, (imageWidth, imageHeight) => setAspectRatio(imageWidth / imageHeight));
  }, [uri]);

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView maximumZoomScale={ZOOM_SCALE} contentContainerStyle={styles.verticalContent}>
        <ScrollView
          horizontal
          tabIndex={isZoomed ? 0 : -1}
          contentContainerStyle={styles.horizontalContent}
        >
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            onError={onError}
            style={{ width, height: width / aspectRatio }}
          />
        </ScrollView>
      </ScrollView>
      <View style={styles.zoomButton}>
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          tone="primary"
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  verticalContent: { flexGrow: 1 },
  horizontalContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  zoomButton: { position: 'absolute', end: SPACING.lg, bottom: SPACING.xs },
});
