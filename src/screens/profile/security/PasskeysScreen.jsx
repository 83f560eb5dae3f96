import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeletePasskeyMutation, useListPasskeysQuery } from '../../../api';
import {
  Callout,
  EmptyState,
  IconCircle,
  ListRow,
  OnlineButton,
  QueryContent,
  Screen,
  ScreenHeader,
  ScrollBody,
  TextButton,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useServices } from '../../../services/ServicesContext';
import { PinSheet } from './PinSheet';
import { RemovalSheet } from './RemovalSheet';
import { useAddPasskey } from './useAddPasskey';

function PasskeyRow({ passkey: { deviceName, createdAt, lastUsedAt }, onRemove }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const name = deviceName || t('profile.devices.unknown');
  return (
    <ListRow
      leading={<IconCircle icon={KeyRound} size={40} />}
      label={name}
      description={
        lastUsedAt
          ? t('profile.passkeys.lastUsed', { time: formatDateTime(lastUsedAt) })
          : t('profile.passkeys.addedAt', { time: formatDateTime(createdAt) })
      }
      accessory={
        <TextButton
          color="sell"
          label={t('profile.passkeys.remove')}
          aria-label={t('profile.passkeys.removeLabel', { name })}
          onPress={onRemove}
        />
      }
    />
  );
}

function PasskeyList({ passkeys, onRemove }) {
  const { t } = useTranslation();
  if (passkeys.length === 0) {
    return (
      <EmptyState
        icon={KeyRound}
        title={t('profile.passkeys.emptyTitle')}
        description={t('profile.passkeys.description')}
      />
    );
  }
  return (
    <>
      <View>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} onRemove={() => onRemove(passkey.id)} />
        ))}
      </View>
      <Callout tone="neutral" message={t('profile.passkeys.description')} />
    </>
  );
}

function AddPasskeyButton() {
  const { t } = useTranslation();
  const { passkeys } = useServices();
  const addPasskey = useAddPasskey();
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  if (!passkeys.isSupported()) {
    return <Callout message={t('profile.passkeys.unsupported')} />;
  }
  return (
    <>
      <OnlineButton
        icon={Plus}
        label={t('profile.passkeys.add')}
        onPress={() => setIsPinSheetOpen(true)}
      />
      <PinSheet
        isOpen={isPinSheetOpen}
        description={t('profile.passkeys.pinReason')}
        onSubmit={addPasskey}
        onClose={() => setIsPinSheetOpen(false)}
      />
    </>
  );
}

export function PasskeysScreen() {
  const { t } = useTranslation();
  const query = useListPasskeysQuery(undefined, { refetchOnMountOrArgChange: true });
  const deleteMutation = useDeletePasskeyMutation();
  const refreshControl = usePullToRefresh(query.refetch);
  const [selectedId, setSelectedId] = useState(null);
  return (
    <Screen>
      <ScreenHeader title={t('profile.passkeys.title')} />
      <QueryContent query={query}>
        {({ items }) => (
          <ScrollBody refreshControl={refreshControl} footer={<AddPasskeyButton />}>
            <PasskeyList passkeys={items} onRemove={setSelectedId} />
          </ScrollBody>
        )}
      </QueryContent>
      {selectedId && (
        <RemovalSheet
          id={selectedId}
          mutation={deleteMutation}
          title={t('profile.passkeys.removeTitle')}
          description={t('profile.passkeys.removeDescription')}
          confirmLabel={t('profile.passkeys.removeConfirm')}
          successMessage={t('profile.passkeys.removed')}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}
