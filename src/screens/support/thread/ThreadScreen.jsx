import { useRoute } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetSupportRequestQuery } from '../../../api';
import { Divider, IconButton, QueryContent, Screen, ScreenHeader } from '../../../components';
import { GUTTER } from '../../../theme';
import { RequestLabel } from '../RequestLabel';
import { RequestStatusBadge } from '../RequestStatusBadge';
import { usePollingFallback } from '../usePollingFallback';
import { Conversation } from './Conversation';
import { RequestDetailsSheet } from './RequestDetailsSheet';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useThreadMessages } from './useThreadMessages';

function ThreadHeader({ request }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ScreenHeader
        title={request.subject}
        action={
          <IconButton
            icon={Ellipsis}
            label={t('support.details.title')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <View style={styles.subtitle}>
        <RequestLabel request={request} />
        <RequestStatusBadge status={request.status} />
      </View>
      <Divider />
      <RequestDetailsSheet
        request={request}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function ThreadScreen() {
  const { t } = useTranslation();
  const { requestId } = useRoute().params;
  const requestQuery = useGetSupportRequestQuery({ id: requestId }, usePollingFallback());
  const request = requestQuery.currentData;
  const { query, messages } = useThreadMessages({ requestId, channelId: request?.channelId });
  return (
    <Screen>
      {request ? <ThreadHeader request={request} /> : <ScreenHeader title={t('common.support')} />}
      <QueryContent query={request ? query : requestQuery} skeleton={<ThreadSkeleton />}>
        {() => <Conversation request={request} messages={messages} query={query} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingBottom: 12,
  },
});
