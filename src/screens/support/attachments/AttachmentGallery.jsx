import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Keyboard, StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../../components';
import { createStylesHook, RADII } from '../../../theme';
import { ImageViewer } from './ImageViewer';
import { useUploadSource } from './useUploadSource';

/** The icon shows until the image covers it. */
function Thumbnail({ uploadId, label, onPress }) {
  return (
    <Touchable aria-label={label} style={useStyles().thumbnail} onPress={onPress}>
      <Icon icon={ImageIcon} size={22} color="textMuted" />
      <Image source={useUploadSource(uploadId)} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

/** The screenshots of a message. Each opens the full-screen viewer. */
export function AttachmentGallery({ uploadIds }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);

  function openViewer(index) {
    Keyboard.dismiss();
    setOpenIndex(index);
  }

  return (
    <View style={useStyles().row}>
      {uploadIds.map((uploadId, index) => (
        <Thumbnail
          key={uploadId}
          uploadId={uploadId}
          label={t('support.thread.openScreenshot', { position: index + 1 })}
          onPress={() => openViewer(index)}
        />
      ))}
      {openIndex !== null && (
        <ImageViewer
          uploadIds={uploadIds}
          index={openIndex}
          onChangeIndex={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  thumbnail: {
    width: 76,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
