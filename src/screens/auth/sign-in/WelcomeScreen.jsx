import { useNavigation, useNavigationState } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../../app.json';
import {
  AppText,
  BackButton,
  Button,
  Divider,
  ErrorText,
  Logo,
  Screen,
  ScrollBody,
  TextButton,
  TextField,
} from '../../../components';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { usePreference } from '../../../hooks/usePreference';
import { ROUTES, TABS } from '../../../navigation/routeNames';
import { GUTTER, HEIGHTS } from '../../../theme';
import { OrbitIllustration } from './OrbitIllustration';
import { useEmailForm } from './useEmailForm';
import { usePasskeySignIn } from './usePasskeySignIn';

// Keeps the field's error and the Continue button above the keyboard.
const KEYBOARD_CLEARANCE = 120;

function WelcomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAboveTabs = useNavigationState((state) => state.routes[0].name === ROUTES.tabs);
  const [, setHasSkippedWelcome] = usePreference('hasSkippedWelcome');

  function browseMarkets() {
    navigation.popTo(ROUTES.tabs, { screen: TABS.markets });
    setHasSkippedWelcome(true);
  }

  return (
    <View style={[styles.header, isAboveTabs && styles.headerWithBackButton]}>
      {isAboveTabs ? <BackButton /> : <Logo size={26} />}
      <AppText variant="title" style={styles.expanded}>
        {displayName}
      </AppText>
      <TextButton variant="body" label={t('auth.welcome.browse')} onPress={browseMarkets} />
    </View>
  );
}

function EmailForm() {
  const { t } = useTranslation();
  const { text, changeText, sendCode, isSending, error } = useEmailForm();
  return (
    <>
      <TextField
        icon={Mail}
        placeholder={t('auth.welcome.email')}
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={sendCode}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t('common.continue')} isBusy={isSending} onPress={sendCode} />
    </>
  );
}

function PasskeyOption() {
  const { t } = useTranslation();
  const { isSupported, signIn, isBusy, error } = usePasskeySignIn();
  if (!isSupported) {
    return null;
  }
  return (
    <>
      <View style={styles.separator}>
        <Divider style={styles.expanded} />
        <AppText variant="caption" color="textMuted">
          {t('auth.welcome.or')}
        </AppText>
        <Divider style={styles.expanded} />
      </View>
      <Button
        variant="secondary"
        icon={KeyRound}
        label={t('auth.welcome.passkey')}
        isBusy={isBusy}
        onPress={signIn}
      />
      <ErrorText message={error} align="center" />
    </>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <Screen>
      <WelcomeHeader />
      <ScrollBody bottomOffset={KEYBOARD_CLEARANCE}>
        <OrbitIllustration />
        <View style={[styles.pitch, !isShortWindow && styles.spaciousPitch]}>
          <AppText role="heading" variant={isShortWindow ? 'largeTitle' : 'display'} align="center">
            {t('auth.welcome.title')}
          </AppText>
          <AppText variant="label" weight="regular" color="textMuted" align="center">
            {t('auth.welcome.subtitle')}
          </AppText>
        </View>
        <View style={styles.form}>
          <EmailForm />
          <PasskeyOption />
        </View>
        <AppText variant="caption" color="textMuted" align="center">
          {t('auth.welcome.newUserHint')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: HEIGHTS.header,
    paddingHorizontal: GUTTER,
  },
  headerWithBackButton: { gap: 0, paddingLeft: 5 },
  expanded: { flex: 1 },
  pitch: { gap: 10 },
  spaciousPitch: { paddingBottom: 28 },
  form: { gap: 12 },
  separator: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
