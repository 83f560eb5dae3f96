const createDoneStep = (name, time) => ({ name, state: 'done', time });
const createStep = (name, state) => ({ name, state });

function listPastSteps({ type, createdAt, sentAt }) {
  if (type === 'deposit') {
    return [createDoneStep('detected', createdAt)];
  }
  const requestedStep = createDoneStep('requested', createdAt);
  return sentAt ? [requestedStep, createDoneStep('sent', sentAt)] : [requestedStep];
}

function listRemainingSteps({ type, status, failureReason, isAwaitingReview, finishedAt }) {
  const finalName = type === 'deposit' ? 'credited' : 'delivered';
  switch (status) {
    case 'failed': {
      const outcome = failureReason === 'cancelled' ? 'cancelled' : 'failed';
      return [{ name: outcome, state: outcome, time: finishedAt }];
    }
    case 'completed':
      return [createDoneStep('confirmed'), createDoneStep(finalName, finishedAt)];
    case 'confirming':
      return [createStep('confirming', 'active'), createStep(finalName, 'upcoming')];
    default:
      return [
        createStep(isAwaitingReview ? 'inReview' : 'sending', 'active'),
        createStep('confirming', 'upcoming'),
        createStep(finalName, 'upcoming'),
      ];
  }
}

/** @returns {{ name: string, state: 'done' | 'active' | 'upcoming' | 'cancelled' | 'failed', time?: string }[]} */
export const listTimelineSteps = (transfer) => [
  ...listPastSteps(transfer),
  ...listRemainingSteps(transfer),
];
