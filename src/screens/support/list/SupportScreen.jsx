import { useNavigation } from '@react-navigation/native';
import range from 'lodash/range';
import Headset from 'lucide-react-native/icons/headset';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createPagedQueryHook } from '../../../api';
import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
} from '../../../components';
import { ROUTES } from '../../../navigation/routeNames';
import { GUTTER, RADII } from '../../../theme';
import { usePollingFallback } from '../usePollingFallback';
import { RequestCard } from './RequestCard';

const useRequestPages = createPagedQueryHook('listSupportRequests');

const renderRequest = ({ item }) => <RequestCard request={item} />;

function RequestListSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {range(4).map((cardIndex) => (
        <SkeletonBlock key={cardIndex} height={112} radius={RADII.card} />
      ))}
    </Skeleton>
  );
}

export function SupportScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRequestPages({}, usePollingFallback());
  const openForm = () => navigation.navigate(ROUTES.newSupportRequest);
  return (
    <Screen>
      <ScreenHeader title={t('common.support')} />
      <PagedList
        query={query}
        renderItem={renderRequest}
        skeleton={<RequestListSkeleton />}
        emptyState={
          <EmptyState
            icon={Headset}
            title={t('support.list.emptyTitle')}
            description={t('support.list.emptyDescription')}
            actionLabel={t('support.newRequest')}
            onAction={openForm}
          />
        }
      />
      {query.items?.length > 0 && (
        <Button
          label={t('support.newRequest')}
          icon={Plus}
          style={styles.button}
          onPress={openForm}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: 6 },
  button: { marginHorizontal: GUTTER, marginVertical: 8 },
});
