import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewer, PdfViewProps } from './PdfViewer';

const MAX_ZOOM_SCALE = 5;

function NativePdfView({ uri, label, onError }: PdfViewProps): ReactNode {
  return (
    <View aria-label={label} style={styles.fill}>
      <Pdf
        source={{ uri }}
        trustAllCerts={false}
        maxScale={MAX_ZOOM_SCALE}
        onError={onError}
        style={styles.fill}
      />
    </View>
  );
}

export const nativePdfViewer: PdfViewer = { View: NativePdfView };

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: 'transparent' },
});
