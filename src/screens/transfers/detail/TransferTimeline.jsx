import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, ProgressBar } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStylesHook } from '../../../theme';
import { formatConfirmations } from '../transferStatus';
import { listTimelineSteps } from './listTimelineSteps';

const MARKERS_BY_STATE = {
  done: { icon: CircleCheck, color: 'buy' },
  active: { icon: CircleDot, color: 'accentText' },
  upcoming: { icon: Circle, color: 'border' },
  cancelled: { icon: CircleX, color: 'textMuted' },
  failed: { icon: CircleX, color: 'sell' },
};

function ActiveStepDetail({ transfer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (transfer.status === 'pending') {
    return (
      <AppText variant="caption" color="textMuted">
        {transfer.isAwaitingReview
          ? t('transfers.timeline.reviewHint')
          : t('transfers.timeline.sendingHint')}
      </AppText>
    );
  }
  const label = formatConfirmations(t, transfer);
  return (
    <>
      <AppText variant="caption" color="textMuted" isNumeric>
        {label}
      </AppText>
      <ProgressBar
        label={label}
        fraction={transfer.confirmations / transfer.requiredConfirmations}
        color="accent"
        style={styles.progressBar}
      />
    </>
  );
}

function TimelineStep({ step: { name, state, time }, transfer, isLast }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const styles = useStyles();
  return (
    <View role="listitem" style={styles.step}>
      <View
        accessible
        role="img"
        aria-label={t(`transfers.timeline.state.${state}`)}
        style={styles.track}
      >
        <Icon {...MARKERS_BY_STATE[state]} />
        {!isLast && <View style={[styles.connector, state === 'done' && styles.doneConnector]} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>
        <View style={styles.titleRow}>
          <AppText
            weight="medium"
            color={state === 'upcoming' ? 'textMuted' : 'text'}
            style={styles.title}
          >
            {t(`transfers.timeline.step.${name}`)}
          </AppText>
          {Boolean(time) && (
            <AppText variant="caption" color="textMuted">
              {formatDateTime(time)}
            </AppText>
          )}
        </View>
        {state === 'active' && <ActiveStepDetail transfer={transfer} />}
      </View>
    </View>
  );
}

export function TransferTimeline({ transfer }) {
  const steps = listTimelineSteps(transfer);
  return (
    <View role="list">
      {steps.map((step, index) => (
        <TimelineStep
          key={step.name}
          step={step}
          transfer={transfer}
          isLast={index === steps.length - 1}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  step: { flexDirection: 'row', gap: 12 },
  track: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: 2,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
  doneConnector: { backgroundColor: colors.buy },
  texts: { flex: 1, gap: 2 },
  spacedTexts: { paddingBottom: 18 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  title: { flexShrink: 1 },
  progressBar: { marginTop: 6 },
}));
