import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Pager } from './Pager';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

const MAX_ZOOM_SCALE = 4;

interface ImageViewerProps {
  urls: readonly string[];
  /** The photo to open, or null when the viewer is closed. */
  index: number | null;
  onClose: () => void;
}

export function ImageViewer({ index, ...props }: ImageViewerProps) {
  return index === null ? null : <OpenImageViewer index={index} {...props} />;
}

function OpenImageViewer({ urls, index, onClose }: ImageViewerProps & { index: number }) {
  const insets = useSafeAreaInsets();
  const [currentIndex, setCurrentIndex] = useState(index);
  return (
    <Modal
      aria-label={commonStrings.photo}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={styles.viewer}>
        <Pager
          urls={urls}
          initialIndex={index}
          onIndexChange={setCurrentIndex}
          renderPage={(url, pageIndex) => (
            <ScrollView
              tabIndex={0}
              centerContent
              maximumZoomScale={MAX_ZOOM_SCALE}
              contentContainerStyle={styles.photo}
            >
              <RemoteImage
                url={url}
                size="full"
                contentFit="contain"
                label={`${commonStrings.photo} ${pageIndex + 1}`}
                style={styles.photo}
              />
            </ScrollView>
          )}
        />
        <Row justify="between" style={[styles.toolbar, { marginTop: insets.top }]}>
          <IconButton icon="close" variant="header" label={commonStrings.close} onPress={onClose} />
          {urls.length > 1 && (
            <Text variant="smallStrong" color="onHeader">
              {currentIndex + 1} / {urls.length}
            </Text>
          )}
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkColors.header },
  photo: { flex: 1 },
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
