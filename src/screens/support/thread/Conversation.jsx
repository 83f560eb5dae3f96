import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Callout, ErrorState } from '../../../components';
import { GUTTER } from '../../../theme';
import { Composer } from './Composer';
import { MessageRow } from './MessageRow';
import { buildThreadRows } from './threadRows';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useReadMark } from './useReadMark';

const getRowKey = (row) => row.message.clientMessageId;
const renderRow = ({ item }) => <MessageRow {...item} />;

// A reply scrolls into view only when the trader is near the newest message.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function EarlierMessagesStatus({ query }) {
  if (query.isFetchingNextPage) {
    return <ThreadSkeleton />;
  }
  return query.isFetchNextPageError ? (
    <ErrorState error={query.error} onRetry={query.fetchNextPage} isCompact />
  ) : null;
}

function StatusNote({ status, hasReplies }) {
  const { t } = useTranslation();
  if (status === 'resolved') {
    return (
      <Callout
        tone="buy"
        icon={CircleCheck}
        message={t('support.thread.resolvedNote')}
        style={styles.note}
      />
    );
  }
  return hasReplies ? null : (
    <Callout icon={Clock} message={t('support.thread.receivedNote')} style={styles.note} />
  );
}

/**
 * The messages and the composer. The list is inverted, so the newest message stays above the keyboard.
 * Its parent view must be the Screen: KeyboardAvoidingView takes its offset in the parent as its
 * offset in the window.
 */
export function Conversation({ request, messages, query }) {
  const listRef = useRef(null);
  const rows = useMemo(() => buildThreadRows(messages).reverse(), [messages]);
  const hasReplies = messages.some((message) => message.sender === 'agent');
  useReadMark(request, messages);

  function fetchEarlierMessages() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        // On Android, text in a row that was clipped cannot be selected.
        removeClippedSubviews={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<StatusNote status={request.status} hasReplies={hasReplies} />}
        ListFooterComponent={<EarlierMessagesStatus query={query} />}
        onEndReached={fetchEarlierMessages}
      />
      <Composer
        requestId={request.id}
        onSend={() => listRef.current.scrollToOffset({ offset: 0 })}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 8 },
  note: { marginHorizontal: GUTTER, marginTop: 16 },
});
