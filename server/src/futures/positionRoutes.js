export function createPositionHandlers(positionService) {
  return {
    listPositions: ({ session, query }) =>
      positionService.listPositions({ ...query, userId: session.userId }),
    getPosition: ({ session, params }) => positionService.getPosition(session.userId, params.id),
    updatePosition: ({ session, params, body }) =>
      positionService.updatePosition(session, params.id, body),
  };
}
