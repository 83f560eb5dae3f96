import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import { AppText, Badge, Button, Card, Field, Icon } from '../../../components';
import { UploadTile } from '../../../components/UploadTile';
import { createStylesHook, RADII } from '../../../theme';

function PhotoActions({ title, slot }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const buttonProps = { size: 'small', variant: 'secondary', style: styles.action };
  return (
    <View style={styles.actions}>
      <Button
        {...buttonProps}
        label={t('profile.verification.form.takePhoto')}
        aria-label={t('profile.verification.form.takePhotoOf', { title })}
        onPress={slot.takePhoto}
      />
      <Button
        {...buttonProps}
        label={t('profile.verification.form.pickPhoto')}
        aria-label={t('profile.verification.form.pickPhotoOf', { title })}
        onPress={slot.pickPhoto}
      />
    </View>
  );
}

/** @param {object} props.slot The result of `usePhotoSlot`. */
export function PhotoField({ icon, title, description, slot, error: formError }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const error = slot.error ?? formError;
  return (
    <Field error={error}>
      <Card isOutlined style={[styles.card, Boolean(error) && styles.invalidCard]}>
        {slot.upload ? (
          <UploadTile upload={slot.upload} onRetry={slot.retryUpload} onRemove={slot.removePhoto} />
        ) : (
          <View style={styles.placeholder}>
            <Icon icon={icon} size={32} color="accentText" strokeWidth={1.5} />
          </View>
        )}
        <View style={styles.body}>
          <View style={styles.texts}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {description}
            </AppText>
          </View>
          {!slot.upload && <PhotoActions title={title} slot={slot} />}
          {slot.upload?.status === 'uploaded' && (
            <Badge
              tone="buy"
              icon={Check}
              label={t('profile.verification.form.uploaded')}
              style={styles.badge}
            />
          )}
        </View>
      </Card>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', gap: 12, padding: 12 },
  invalidCard: { borderColor: colors.sell },
  placeholder: {
    width: 84,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.accentTint,
  },
  body: { flex: 1, justifyContent: 'space-between', gap: 8 },
  texts: { gap: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
  badge: { alignSelf: 'flex-start' },
}));
