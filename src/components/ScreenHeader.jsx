import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, HEIGHTS } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function BackButton({ onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ArrowLeft}
      label={t('common.back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

/** The header of a stack screen: Back, a centred title and an optional IconButton. */
export function ScreenHeader({ title, action, onBack }) {
  return (
    <View style={styles.header}>
      <BackButton onPress={onBack} />
      <AppText
        role="heading"
        variant="headline"
        align="center"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

/** The header of a tab: a large title and an optional IconButton. */
export function TabHeader({ title, action }) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <AppText role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEIGHTS.header,
    paddingHorizontal: 5,
  },
  tabHeader: { paddingLeft: GUTTER },
  title: { flex: 1 },
  action: { minWidth: HEIGHTS.touchTarget },
});
