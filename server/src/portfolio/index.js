import { createPortfolioRoutes } from './portfolioRoutes.js';
import { createPortfolioService, SNAPSHOT_INTERVAL_MINUTES } from './portfolioService.js';
import { createStatementService } from './statementService.js';

export function createPortfolioFeature(context) {
  const service = { ...createPortfolioService(context), ...createStatementService(context) };
  return {
    service,
    handlers: createPortfolioRoutes(context),
    jobs: {
      take_portfolio_snapshots: service.takeSnapshots,
      prune_portfolio_snapshots: service.pruneSnapshots,
    },
    schedules: {
      take_portfolio_snapshots: `*/${SNAPSHOT_INTERVAL_MINUTES} * * * *`,
      prune_portfolio_snapshots: '40 2 * * *',
    },
  };
}
