import { createConvertCommands } from './convertCommands.js';
import { createConvertRoutes } from './convertRoutes.js';
import { createConvertService } from './convertService.js';

export function createConvertFeature(context) {
  const service = createConvertService(context);
  return {
    service,
    handlers: createConvertRoutes(service),
    jobs: { delete_unused_quotes: service.deleteUnusedQuotes },
    schedules: { delete_unused_quotes: '20 * * * *' },
    start: () => context.services.engine.registerCommands(createConvertCommands(context)),
  };
}
