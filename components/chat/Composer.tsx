import { TextInput, View } from 'react-native';

import { FieldError, IconButton, Row } from '@/components/ui';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/spacing';
import { chatStrings } from '@/constants/strings/chat';
import { MAX_FONT_SCALE, textVariants } from '@/constants/typography';
import { useComposer } from '@/hooks/chat/useComposer';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';

const MAX_INPUT_HEIGHT = 126;

export function Composer({ conversationId }: { conversationId: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { text, setText, canSend, errorMessage, sendText, sendPhotos } =
    useComposer(conversationId);

  return (
    <>
      <FieldError message={errorMessage} />
      <Row gap="none" style={styles.row}>
        <IconButton
          icon="image-outline"
          label={chatStrings.addPhoto}
          onPress={() => sendPhotos('library')}
        />
        <View style={[styles.field, errorMessage !== undefined && styles.invalidField]}>
          <TextInput
            multiline
            aria-label={chatStrings.composerLabel}
            placeholder={chatStrings.composerLabel}
            placeholderTextColor={colors.textSecondary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          {text === '' && (
            <IconButton
              icon="camera-outline"
              label={chatStrings.takePhoto}
              onPress={() => sendPhotos('camera')}
            />
          )}
        </View>
        <IconButton
          icon="send"
          variant={canSend ? 'accent' : 'tinted'}
          label={chatStrings.send}
          disabled={!canSend}
          onPress={sendText}
        />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-end', marginLeft: -spacing.md },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: MIN_TOUCH_TARGET / 2 + 1,
  },
  invalidField: { borderColor: colors.error },
  input: {
    ...textVariants.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET - 2 * spacing.xs,
    maxHeight: MAX_INPUT_HEIGHT,
    // Unlike padding, the margin keeps scrolled lines off the border.
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: 7,
    paddingBottom: 7,
    color: colors.text,
  },
}));
