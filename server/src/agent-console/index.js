import express from 'express';
import { createAuditedActions } from './audit/auditedActions.js';
import { AUDITED_ENGINE_COMMANDS } from './audit/auditedEngineCommands.js';
import { createConsoleRouter } from './consoleRouter.js';
import { HOLDINGS_SNAPSHOT_JOB, saveHoldingsSnapshot } from './holdingsSnapshot.js';
import { createStaffService } from './staff/staffService.js';
import { createStaffSessionService } from './staff/staffSessionService.js';

export function createAgentConsoleFeature(context) {
  const consoleRouter = createConsoleRouter({
    ...context,
    staffSessions: createStaffSessionService(context),
    actions: createAuditedActions(context),
  });
  context.services.engine.registerCommands(AUDITED_ENGINE_COMMANDS);
  return {
    service: createStaffService(context),
    router: express.Router().use('/console', consoleRouter),
    jobs: { [HOLDINGS_SNAPSHOT_JOB]: () => saveHoldingsSnapshot(context) },
    schedules: { [HOLDINGS_SNAPSHOT_JOB]: '*/15 * * * *' },
  };
}
