paths:
  /health:
    get:
      operationId: getHealth
      summary: Succeeds once the server can trade.
      security: []
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Problem' }
  /health/live:
    get:
      operationId: getLiveness
      summary: Succeeds while the process serves HTTP. Also the app's reachability probe.
      security: []
      responses:
        '204': { description: The process is alive. }
        default: { $ref: '#/components/responses/Problem' }
