import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Headset from 'lucide-react-native/icons/headset';
import IdCard from 'lucide-react-native/icons/id-card';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollBody,
  SupportButton,
} from '../../components';
import { useUnreadReplyCount } from '../../hooks/useUnreadReplyCount';
import { ROUTES } from '../../navigation/routeNames';
import { SignOutSheet } from '../auth/SignOutSheet';
import { AccountCard } from './AccountCard';
import { AccountNotices } from './AccountNotices';
import { DeletionSheet } from './deletion/DeletionSheet';
import { PreferencesSection } from './PreferencesSection';
import { Section } from './Section';
import { SecuritySection } from './security/SecuritySection';

function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadReplyCount();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  return (
    <Section title={t('profile.sections.account')}>
      <ListRow
        icon={IdCard}
        label={t('profile.verification.title')}
        onPress={() => navigation.navigate(ROUTES.verification)}
      />
      <ListRow
        icon={Headset}
        label={t('common.support')}
        accessory={
          unreadCount > 0 && (
            <Badge tone="accent" label={t('profile.unreadReplies', { unreadCount })} />
          )
        }
        onPress={() => navigation.navigate(ROUTES.support)}
      />
      <ListRow
        icon={FileText}
        label={t('profile.legal.title')}
        onPress={() => navigation.navigate(ROUTES.legal)}
      />
      <ListRow
        icon={Trash}
        label={t('profile.deletion.request')}
        onPress={() => setIsDeletionOpen(true)}
      />
      {isDeletionOpen && <DeletionSheet onClose={() => setIsDeletionOpen(false)} />}
    </Section>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Screen>
      <ScreenHeader title={t('profile.title')} action={<SupportButton />} />
      <ScrollBody>
        <AccountCard />
        <AccountNotices />
        <SecuritySection />
        <PreferencesSection />
        <AccountSection />
        <Button
          variant="secondary"
          label={t('auth.signOut.action')}
          style={styles.signOutButton}
          onPress={() => setIsSignOutOpen(true)}
        />
      </ScrollBody>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ signOutButton: { marginTop: 'auto' } });
