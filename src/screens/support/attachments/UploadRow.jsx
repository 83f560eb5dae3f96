import { StyleSheet, View } from 'react-native';
import { UploadTile } from '../../../components/UploadTile';

/** Shows the uploads of `useAttachments`, followed by `children`. */
export function UploadRow({ attachments, tileStyle, children }) {
  return (
    <View style={styles.row}>
      {attachments.uploads.map((upload) => (
        <UploadTile
          key={upload.key}
          upload={upload}
          style={tileStyle}
          onRetry={attachments.retryUpload}
          onRemove={attachments.removeUpload}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
