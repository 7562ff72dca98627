import { useState } from 'react';
import { Keyboard, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Pager } from './Pager';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';
import { ZoomView } from './ZoomView';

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
      onShow={Keyboard.dismiss}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.viewer}>
        <Pager
          urls={urls}
          initialIndex={index}
          onIndexChange={setCurrentIndex}
          renderPage={(url, pageIndex) => (
            <ZoomView>
              <RemoteImage
                url={url}
                size="full"
                contentFit="contain"
                label={`${commonStrings.photo} ${pageIndex + 1}`}
                style={styles.photo}
              />
            </ZoomView>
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
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkColors.header },
  photo: { flex: 1 },
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
