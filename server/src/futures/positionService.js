import { assertCanMoveFunds } from '../auth/permissions.js';
import { ApiError } from '../http/ApiError.js';
import { buildPage } from '../http/pagination.js';
import { createPositionNotFoundError } from './futuresValidation.js';
import { findPosition, listPositions } from './positionRepository.js';

export function createPositionService({ pool, services }) {
  async function getPosition(userId, positionId) {
    const position = await findPosition(pool, userId, positionId);
    if (!position) {
      throw createPositionNotFoundError(positionId);
    }
    return position;
  }

  /** The engine holds only open positions, so its `not_found` may mean that one has ended. */
  async function executePositionCommand(type, payload) {
    try {
      return await services.engine.execute(type, payload);
    } catch (error) {
      if (error.code !== 'not_found') {
        throw error;
      }
      const { id, status } = await getPosition(payload.userId, payload.positionId);
      throw new ApiError(409, 'position_not_open', `positionId=${id} has status=${status}`);
    }
  }

  return {
    getPosition,
    executePositionCommand,
    listPositions: async (filters) => buildPage(await listPositions(pool, filters), filters.limit),

    updatePosition(session, positionId, changes) {
      assertCanMoveFunds(session);
      return executePositionCommand('updatePosition', {
        ...changes,
        userId: session.userId,
        positionId,
      });
    },
  };
}
