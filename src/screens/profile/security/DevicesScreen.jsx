import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeleteDeviceMutation, useListDevicesQuery } from '../../../api';
import {
  Badge,
  Callout,
  IconCircle,
  ListRow,
  QueryContent,
  Screen,
  ScreenHeader,
  ScrollBody,
  TextButton,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { RemovalSheet } from './RemovalSheet';

const getDeviceName = (t, device) => device.name || t('profile.devices.unknown');

function DeviceRow({ device, onSignOut }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const name = getDeviceName(t, device);
  if (device.isCurrent) {
    return (
      <ListRow
        leading={<IconCircle icon={Smartphone} size={40} />}
        label={name}
        description={t('profile.devices.signedIn', { time: formatDateTime(device.createdAt) })}
        accessory={<Badge tone="buy" label={t('profile.devices.current')} />}
      />
    );
  }
  return (
    <ListRow
      leading={<IconCircle icon={Smartphone} size={40} tone="neutral" />}
      label={name}
      description={t('profile.devices.lastActive', { time: formatDateTime(device.lastActiveAt) })}
      accessory={
        <TextButton
          color="sell"
          label={t('auth.signOut.action')}
          aria-label={t('profile.devices.signOutLabel', { name })}
          onPress={onSignOut}
        />
      }
    />
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useListDevicesQuery(undefined, { refetchOnMountOrArgChange: true });
  const deleteMutation = useDeleteDeviceMutation();
  const refreshControl = usePullToRefresh(query.refetch);
  const [selectedDevice, setSelectedDevice] = useState(null);
  return (
    <Screen>
      <ScreenHeader title={t('profile.devices.title')} />
      <QueryContent query={query}>
        {({ items }) => (
          <ScrollBody refreshControl={refreshControl}>
            <View>
              {items.map((device) => (
                <DeviceRow
                  key={device.id}
                  device={device}
                  onSignOut={() => setSelectedDevice(device)}
                />
              ))}
            </View>
            <Callout tone="neutral" message={t('profile.devices.hint')} />
          </ScrollBody>
        )}
      </QueryContent>
      {selectedDevice && (
        <RemovalSheet
          id={selectedDevice.id}
          mutation={deleteMutation}
          title={t('profile.devices.signOutTitle', { name: getDeviceName(t, selectedDevice) })}
          description={t('profile.devices.signOutDescription')}
          confirmLabel={t('profile.devices.signOutConfirm')}
          successMessage={t('profile.devices.signedOut')}
          onClose={() => setSelectedDevice(null)}
        />
      )}
    </Screen>
  );
}
