paths:
  /support-requests:
    get:
      operationId: listSupportRequests
      summary: Lists the trader's requests, by their latest message.
      tags: [Support]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of requests.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/SupportRequest' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createSupportRequest
      summary: Opens a request. A repeated `clientRequestId` returns the same request.
      description: 'Error codes: `empty_text`, `too_many_attachments`, `too_many_open_requests`.'
      tags: [Support]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [category, subject, description]
              additionalProperties: false
              properties:
                clientRequestId: { $ref: '#/components/schemas/Uuid' }
                category: { $ref: '#/components/schemas/SupportCategory' }
                subject: { type: string, minLength: 1, maxLength: 120, pattern: '^[^\x00]*$' }
                description: { $ref: '#/components/schemas/SupportText' }
                attachments: { $ref: '#/components/schemas/SupportAttachments' }
                reference: { $ref: '#/components/schemas/SupportReference' }
      responses:
        '200': { $ref: '#/components/responses/SupportRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /support-requests/{id}:
    parameters:
      - $ref: '#/components/parameters/SupportRequestId'
    get:
      operationId: getSupportRequest
      summary: Returns one request.
      tags: [Support]
      responses:
        '200': { $ref: '#/components/responses/SupportRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /support-requests/{id}/messages:
    parameters:
      - $ref: '#/components/parameters/SupportRequestId'
    get:
      operationId: listSupportMessages
      summary: Lists the messages of a request, newest first.
      tags: [Support]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of messages.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/SupportMessage' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: sendSupportMessage
      summary: Adds a message and reopens the request. A repeated `clientMessageId` returns the same message.
      description: 'Error codes: `empty_text`, `too_many_attachments`.'
      tags: [Support]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [clientMessageId, text]
              additionalProperties: false
              properties:
                clientMessageId: { $ref: '#/components/schemas/Uuid' }
                text: { $ref: '#/components/schemas/SupportText' }
                attachments: { $ref: '#/components/schemas/SupportAttachments' }
      responses:
        '200':
          description: The stored message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupportMessage' }
        default: { $ref: '#/components/responses/Problem' }
  /support-requests/{id}/read-mark:
    parameters:
      - $ref: '#/components/parameters/SupportRequestId'
    put:
      operationId: markSupportRequestRead
      summary: Marks the replies up to `messageId` as read. The mark never moves back.
      tags: [Support]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [messageId]
              additionalProperties: false
              properties:
                messageId: { $ref: '#/components/schemas/SerialId' }
      responses:
        '200': { $ref: '#/components/responses/SupportRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /support-requests/{id}/resolution:
    parameters:
      - $ref: '#/components/parameters/SupportRequestId'
    post:
      operationId: resolveSupportRequest
      summary: Marks a request as resolved.
      tags: [Support]
      responses:
        '200': { $ref: '#/components/responses/SupportRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /support-summary:
    get:
      operationId: getSupportSummary
      summary: Counts the trader's unread replies.
      tags: [Support]
      responses:
        '200':
          description: The total over all requests.
          content:
            application/json:
              schema:
                type: object
                required: [unreadCount]
                properties:
                  unreadCount: { type: integer }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    SupportRequestId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/SerialId' }
  responses:
    SupportRequest:
      description: The request.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/SupportRequest' }
  schemas:
    SupportCategory: { type: string, enum: [account, deposit, withdrawal, trading, other] }
    SupportText: { type: string, maxLength: 4000, pattern: '^[^\x00]*$' }
    SupportAttachments:
      type: array
      description: Upload ids. More than 3 are refused with `too_many_attachments`.
      maxItems: 20
      uniqueItems: true
      items: { $ref: '#/components/schemas/Uuid' }
    SupportReference:
      type: object
      nullable: true
      description: The order or transfer that the request is about.
      required: [type, id]
      additionalProperties: false
      properties:
        type: { type: string, enum: [order, transfer] }
        id: { $ref: '#/components/schemas/SerialId' }
    SupportRequest:
      type: object
      required:
        - id
        - userId
        - category
        - subject
        - description
        - attachments
        - reference
        - status
        - channelId
        - unreadCount
        - lastMessageText
        - lastMessageAt
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/SerialId' }
        userId: { type: string }
        category: { $ref: '#/components/schemas/SupportCategory' }
        subject: { type: string }
        description: { type: string }
        attachments: { $ref: '#/components/schemas/SupportAttachments' }
        reference: { $ref: '#/components/schemas/SupportReference' }
        status: { type: string, enum: [open, awaiting_user, resolved] }
        channelId: { type: string }
        unreadCount: { type: integer }
        lastMessageText: { type: string, description: The first 200 characters. }
        lastMessageAt: { $ref: '#/components/schemas/Timestamp' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    SupportMessage:
      type: object
      required: [id, requestId, clientMessageId, sender, text, attachments, createdAt]
      properties:
        id: { $ref: '#/components/schemas/SerialId' }
        requestId: { $ref: '#/components/schemas/SerialId' }
        clientMessageId: { $ref: '#/components/schemas/Uuid' }
        sender: { type: string, enum: [trader, agent] }
        text: { type: string }
        attachments: { $ref: '#/components/schemas/SupportAttachments' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
