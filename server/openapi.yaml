openapi: 3.0.3
info:
  title: Waydesk API
  version: 1.0.0
  description: |
    The server validates every request against this file, and the tests validate every response.

    `updatedAt` is when the user made an edit, clamped to the server's time. An edit whose `baseValues` are the stored
    values replaces them; otherwise the later edit of a field wins, and the other value is kept in its author's conflicts.
    `changedAt` is when the server stored a change, and increases strictly within a desk. An omitted `createdAt`
    defaults to `updatedAt`; it and `doneAt` are clamped like it. Every response has a `Server-Time` header, and every
    429 and 503 a `Retry-After` header. Text cannot contain U+0000.

    The app sends `App-Platform` and `App-Version` with each request; they are optional, and only logged. Clients must
    ignore resources, fields and event types that they do not know.
servers:
  - { url: / }

security:
  - sessionToken: []

paths:
  /health:
    get:
      tags: [operations]
      operationId: checkHealth
      summary: Check the server and its database
      security: []
      responses:
        '204':
          description: Healthy. Without the database the answer is 503.
        default: { $ref: '#/components/responses/Problem' }

  /auth/start:
    post:
      tags: [auth]
      operationId: startSignIn
      summary: Mail a sign-in code
      description: >-
        The code has 6 digits and replaces the previous one. While the email is at a limit on requests or failed
        attempts, or the client at its limit on failed attempts, it has 20 digits instead. No limit applies to a
        20-digit code and no request replaces it. While one is unused, at most one more is mailed every 5 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/Email' }
      responses:
        '202':
          description: Accepted, whether or not the account exists.
          content:
            application/json:
              schema:
                type: object
                required: [codeLength]
                properties:
                  codeLength: { type: integer, enum: [6, 20] }
        default: { $ref: '#/components/responses/Problem' }

  /auth/verify:
    post:
      tags: [auth]
      operationId: verifySignInCode
      summary: Exchange a code for tokens
      description: >-
        A code is valid once: a 6-digit one for 10 minutes and 5 attempts, a 20-digit one for 30 minutes. Spaces in it
        are ignored.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, code]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                code: { type: string, maxLength: 60, pattern: '^\s*((\d\s*){6}|(\d\s*){20})$' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/refresh:
    post:
      tags: [auth]
      operationId: refreshSession
      summary: Rotate the tokens
      description: A refresh token can be used again until a refresh token issued for it has been used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [refreshToken]
              properties:
                refreshToken: { $ref: '#/components/schemas/Token' }
      responses:
        '200':
          description: New tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/sign-out:
    post:
      tags: [auth]
      operationId: signOut
      summary: Revoke every token of the session
      description: An expired session token is accepted here.
      responses:
        '204':
          description: Revoked.
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      tags: [auth]
      operationId: getAccount
      summary: Get the caller and the linked desk
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/verify:
    post:
      tags: [desks]
      operationId: linkDesk
      summary: Link a desk by its identifier
      description: '`desk_not_found` if the identifier is unknown or the caller is not a member.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [deskIdentifier]
              properties:
                deskIdentifier: { $ref: '#/components/schemas/DeskIdentifier' }
      responses:
        '200':
          description: The linked desk.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Desk' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [desks]
      operationId: getDesk
      summary: Get a desk
      responses:
        '200':
          description: The desk.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Desk' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/link:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    delete:
      tags: [desks]
      operationId: unlinkDesk
      summary: Unlink a desk
      responses:
        '204':
          description: Unlinked. The membership stays.
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/change-cursors:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [desks]
      operationId: getChangeCursors
      summary: Get the latest change of each resource
      responses:
        '200':
          description: The cursors.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeCursors' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/events:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [desks]
      operationId: streamDeskEvents
      summary: Stream live updates
      responses:
        '200':
          description: Server-sent events whose `data` is a DeskEvent, with a comment every 25 s. When the stream ends,
            reconnect and sync.
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/desk-settings:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [desk-settings]
      operationId: listDeskSettings
      summary: List the desk's one settings record, which only the dashboard changes
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeskSettingsPage' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/members:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [members]
      operationId: listMembers
      summary: List changed members
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberPage' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/members/{id}:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    patch:
      tags: [members]
      operationId: updateMember
      summary: Update the caller's profile
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberPatch' }
      responses:
        '200':
          description: The merged record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Member' }
                  - { $ref: '#/components/schemas/PatchResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/customers:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [customers]
      operationId: listCustomers
      summary: List changed customers
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CustomerPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [customers]
      operationId: createCustomer
      summary: Create a customer
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CustomerCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Customer' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/customers/{id}:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    patch:
      tags: [customers]
      operationId: updateCustomer
      summary: Update a customer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CustomerPatch' }
      responses:
        '200':
          description: The merged record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Customer' }
                  - { $ref: '#/components/schemas/PatchResult' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [customers]
      operationId: deleteCustomer
      summary: Delete a customer that has no tickets or visits, with its contacts, contracts, sites and plans
      description: Only a manager can delete one that has a contract or a maintenance plan.
      parameters:
        - { $ref: '#/components/parameters/DeletionTime' }
        - { $ref: '#/components/parameters/BaseChangedAt' }
      responses:
        '200':
          description: The deletion lost to an edit, and the record stays.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Customer' }
                  - { $ref: '#/components/schemas/WriteResult' }
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/contacts:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [contacts]
      operationId: listContacts
      summary: List changed contacts
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContactPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [contacts]
      operationId: createContact
      summary: Create a contact
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Contact' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/contacts/{id}:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    patch:
      tags: [contacts]
      operationId: updateContact
      summary: Update a contact
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactPatch' }
      responses:
        '200':
          description: The merged record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Contact' }
                  - { $ref: '#/components/schemas/PatchResult' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [contacts]
      operationId: deleteContact
      summary: Delete a contact
      parameters:
        - { $ref: '#/components/parameters/DeletionTime' }
        - { $ref: '#/components/parameters/BaseChangedAt' }
      responses:
        '200':
          description: The deletion lost to an edit, and the record stays.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Contact' }
                  - { $ref: '#/components/schemas/WriteResult' }
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/contracts:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [contracts]
      operationId: listContracts
      summary: List changed contracts
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContractPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [contracts]
      operationId: createContract
      summary: Create a contract
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContractCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Contract' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/contracts/{id}:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    patch:
      tags: [contracts]
      operationId: updateContract
      summary: Update a contract
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContractPatch' }
      responses:
        '200':
          description: The merged record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Contract' }
                  - { $ref: '#/components/schemas/PatchResult' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [contracts]
      operationId: deleteContract
      summary: Delete a contract
      parameters:
        - { $ref: '#/components/parameters/DeletionTime' }
        - { $ref: '#/components/parameters/BaseChangedAt' }
      responses:
        '200':
          description: The deletion lost to an edit, and the record stays.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Contract' }
                  - { $ref: '#/components/schemas/WriteResult' }
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/sites:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [sites]
      operationId: listSites
      summary: List changed sites
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SitePage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [sites]
      operationId: createSite
      summary: Create a site
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Site' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/sites/{id}:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    patch:
      tags: [sites]
      operationId: updateSite
      summary: Update a site
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SitePatch' }
      responses:
        '200':
          description: The merged record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Site' }
                  - { $ref: '#/components/schemas/PatchResult' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [sites]
      operationId: deleteSite
      summary: Delete a site
      parameters:
        - { $ref: '#/components/parameters/DeletionTime' }
        - { $ref: '#/components/parameters/BaseChangedAt' }
      responses:
        '200':
          description: The deletion lost to an edit, and the record stays.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Site' }
                  - { $ref: '#/components/schemas/WriteResult' }
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/maintenance-plans:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [maintenance-plans]
      operationId: listMaintenancePlans
      summary: List changed maintenance plans
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MaintenancePlanPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [maintenance-plans]
      operationId: createMaintenancePlan
      summary: Create a maintenance plan
      description: Every write of a plan also creates, updates or withdraws its occurrences of the next 30 days.
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MaintenancePlanCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/MaintenancePlan' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/maintenance-plans/{id}:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    patch:
      tags: [maintenance-plans]
      operationId: updateMaintenancePlan
      summary: Update a maintenance plan
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MaintenancePlanPatch' }
      responses:
        '200':
          description: The merged record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/MaintenancePlan' }
                  - { $ref: '#/components/schemas/PatchResult' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [maintenance-plans]
      operationId: deleteMaintenancePlan
      summary: Delete a maintenance plan
      parameters:
        - { $ref: '#/components/parameters/DeletionTime' }
        - { $ref: '#/components/parameters/BaseChangedAt' }
      responses:
        '200':
          description: The deletion lost to an edit, and the record stays.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/MaintenancePlan' }
                  - { $ref: '#/components/schemas/WriteResult' }
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/checklists:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [checklists]
      operationId: listChecklists
      summary: List changed checklists
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChecklistPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [checklists]
      operationId: createChecklist
      summary: Create a checklist, as a manager
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChecklistCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Checklist' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/checklists/{id}:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    patch:
      tags: [checklists]
      operationId: updateChecklist
      summary: Update a checklist, as a manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChecklistPatch' }
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Checklist' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [checklists]
      operationId: deleteChecklist
      summary: Delete a checklist, as a manager
      parameters:
        - { $ref: '#/components/parameters/CatalogVersion' }
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/price-items:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [price-items]
      operationId: listPriceItems
      summary: List changed price items
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceItemPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [price-items]
      operationId: createPriceItem
      summary: Create a price item, as a manager
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PriceItemCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/PriceItem' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/price-items/{id}:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    patch:
      tags: [price-items]
      operationId: updatePriceItem
      summary: Update a price item, as a manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PriceItemPatch' }
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/PriceItem' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [price-items]
      operationId: deletePriceItem
      summary: Delete a price item, as a manager
      parameters:
        - { $ref: '#/components/parameters/CatalogVersion' }
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/tickets:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [tickets]
      operationId: listTickets
      summary: List changed tickets
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [tickets]
      operationId: createTicket
      summary: Create a ticket
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Ticket' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/tickets/{id}:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    patch:
      tags: [tickets]
      operationId: updateTicket
      summary: Update a ticket
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketPatch' }
      responses:
        '200':
          description: The merged record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Ticket' }
                  - { $ref: '#/components/schemas/PatchResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/tasks:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [tasks]
      operationId: listTasks
      summary: List changed tasks
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [tasks]
      operationId: createTask
      summary: Create a task
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TaskCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Task' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/tasks/{id}:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    patch:
      tags: [tasks]
      operationId: updateTask
      summary: Update a task
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TaskPatch' }
      responses:
        '200':
          description: The merged record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Task' }
                  - { $ref: '#/components/schemas/PatchResult' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [tasks]
      operationId: deleteTask
      summary: Delete a task
      parameters:
        - { $ref: '#/components/parameters/DeletionTime' }
        - { $ref: '#/components/parameters/BaseChangedAt' }
      responses:
        '200':
          description: The deletion lost to an edit, and the record stays.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Task' }
                  - { $ref: '#/components/schemas/WriteResult' }
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/comments:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [comments]
      operationId: listComments
      summary: List changed comments
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [comments]
      operationId: createComment
      summary: Create a comment
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommentCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Comment' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/visits:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [visits]
      operationId: listVisits
      summary: List changed visits
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [visits]
      operationId: createVisit
      summary: Create a visit
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Visit' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/visits/{id}:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    patch:
      tags: [visits]
      operationId: updateVisit
      summary: Update a visit
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitPatch' }
      responses:
        '200':
          description: The merged record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Visit' }
                  - { $ref: '#/components/schemas/PatchResult' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [visits]
      operationId: deleteVisit
      summary: Delete a scheduled visit that has no entries
      parameters:
        - { $ref: '#/components/parameters/DeletionTime' }
        - { $ref: '#/components/parameters/BaseChangedAt' }
      responses:
        '200':
          description: The deletion lost to an edit, and the record stays.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Visit' }
                  - { $ref: '#/components/schemas/WriteResult' }
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/visits/{id}/start-travel:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    post:
      tags: [visits]
      operationId: startTravel
      summary: Start travel
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitStartTravel' }
      responses:
        '200':
          description: The visit.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Visit' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/visits/{id}/undo-travel:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    post:
      tags: [visits]
      operationId: undoTravel
      summary: Undo a mistaken start of travel
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitUndoTravel' }
      responses:
        '200':
          description: The visit.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Visit' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/visits/{id}/arrive:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    post:
      tags: [visits]
      operationId: arriveAtVisit
      summary: Arrive on site
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitArrive' }
      responses:
        '200':
          description: The visit.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Visit' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/visits/{id}/complete:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    post:
      tags: [visits]
      operationId: completeVisit
      summary: Complete a visit and create its time entry
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitComplete' }
      responses:
        '200':
          description: The visit.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Visit' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/visits/{id}/cancel:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    post:
      tags: [visits]
      operationId: cancelVisit
      summary: Cancel a visit
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitCancel' }
      responses:
        '200':
          description: The visit.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Visit' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/time-entries:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [time-entries]
      operationId: listTimeEntries
      summary: List changed time entries
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntryPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [time-entries]
      operationId: createTimeEntry
      summary: Create a time entry
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimeEntryCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/TimeEntry' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/time-entries/{id}:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    patch:
      tags: [time-entries]
      operationId: updateTimeEntry
      summary: Update a time entry
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimeEntryPatch' }
      responses:
        '200':
          description: The merged record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/TimeEntry' }
                  - { $ref: '#/components/schemas/PatchResult' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [time-entries]
      operationId: deleteTimeEntry
      summary: Delete a time entry
      parameters:
        - { $ref: '#/components/parameters/DeletionTime' }
        - { $ref: '#/components/parameters/BaseChangedAt' }
      responses:
        '200':
          description: The deletion lost to an edit, and the record stays.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/TimeEntry' }
                  - { $ref: '#/components/schemas/WriteResult' }
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/costs:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [costs]
      operationId: listCosts
      summary: List changed costs
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CostPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [costs]
      operationId: createCost
      summary: Create a cost
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CostCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Cost' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/costs/{id}:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    patch:
      tags: [costs]
      operationId: updateCost
      summary: Update a cost
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CostPatch' }
      responses:
        '200':
          description: The merged record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Cost' }
                  - { $ref: '#/components/schemas/PatchResult' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [costs]
      operationId: deleteCost
      summary: Delete a cost
      parameters:
        - { $ref: '#/components/parameters/DeletionTime' }
        - { $ref: '#/components/parameters/BaseChangedAt' }
      responses:
        '200':
          description: The deletion lost to an edit, and the record stays.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Cost' }
                  - { $ref: '#/components/schemas/WriteResult' }
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/signatures:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [signatures]
      operationId: listSignatures
      summary: List changed signatures
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignaturePage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [signatures]
      operationId: createSignature
      summary: Store a signature and resolve its ticket
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignatureCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Signature' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/report-deliveries:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [report-deliveries]
      operationId: listReportDeliveries
      summary: List changed report deliveries
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportDeliveryPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [report-deliveries]
      operationId: createReportDelivery
      summary: Mail a signature's report to one address
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportDeliveryCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/ReportDelivery' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/saved-filters:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [saved-filters]
      operationId: listSavedFilters
      summary: List the caller's saved filter
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedFilterPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [saved-filters]
      operationId: createSavedFilter
      summary: Replace the caller's filter, unless the stored one is later
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedFilterCreate' }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/SavedFilter' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /media:
    post:
      tags: [media]
      operationId: uploadMedia
      summary: Upload a photo or signature image
      description:
        JPEG or PNG by content, up to 10 MB, 50 megapixels and 20,000 px an edge; an interlaced or progressive
        one up to 200 MB when decoded. The image is stored upright, without metadata and at most 4,096 px on its longer edge. A repeated `id` keeps the first image.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [deskId, id, file]
              properties:
                deskId: { $ref: '#/components/schemas/Id' }
                id: { $ref: '#/components/schemas/Id' }
                file: { type: string, format: binary }
      responses:
        '201':
          description: The key, which equals `id`.
          content:
            application/json:
              schema:
                type: object
                required: [key]
                properties:
                  key: { $ref: '#/components/schemas/Id' }
        default: { $ref: '#/components/responses/Problem' }

  /media/{key}:
    get:
      tags: [media]
      operationId: downloadMedia
      summary: Download an image
      parameters:
        - name: key
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - name: size
          in: query
          description: A thumbnail is at most 480 px on its longer edge.
          schema:
            type: string
            enum: [thumbnail]
      responses:
        '200':
          description: The image.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
            image/png:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/notifications:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [notifications]
      operationId: listNotifications
      summary: List the changed notifications of all members
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/notifications/{id}/mark-seen:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    post:
      tags: [notifications]
      operationId: markNotificationSeen
      summary: Mark one of the caller's notifications as seen
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSeen' }
      responses:
        '200':
          description: The notification. One that was already seen keeps its `seenAt`.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Notification' }
                  - { $ref: '#/components/schemas/WriteResult' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/conflicts:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
    get:
      tags: [conflicts]
      operationId: listConflicts
      summary: List the caller's changed conflicts
      parameters:
        - { $ref: '#/components/parameters/UpdatedSince' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConflictPage' }
        default: { $ref: '#/components/responses/Problem' }

  /desks/{deskId}/conflicts/{id}:
    parameters:
      - { $ref: '#/components/parameters/DeskId' }
      - { $ref: '#/components/parameters/RecordId' }
      - { $ref: '#/components/parameters/IdempotencyKey' }
    delete:
      tags: [conflicts]
      operationId: dismissConflict
      summary: Dismiss one of the caller's conflicts
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer }
  parameters:
    DeskId:
      name: deskId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    RecordId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeat within 90 days returns the first successful response and changes nothing.
      schema: { type: string, minLength: 1, maxLength: 200 }
    UpdatedSince:
      name: updatedSince
      in: query
      allowReserved: true
      description: Lists the records with a later `changedAt`, in that order. Pass the last page's `nextUpdatedSince`.
      schema: { $ref: '#/components/schemas/Instant' }
    DeletionTime:
      name: updatedAt
      in: query
      allowReserved: true
      description: When the user deleted the record. Defaults to the server's time.
      schema: { $ref: '#/components/schemas/Instant' }
    BaseChangedAt:
      name: baseChangedAt
      in: query
      allowReserved: true
      description: The `changedAt` of the record that the user saw; for a customer, the latest among it and its
        contacts, contracts, sites and plans. The deletion loses to an unseen edit with a later `updatedAt`, and to a
        colleague's unseen change of one of those. Without it the user is taken to have seen everything.
      schema: { $ref: '#/components/schemas/Instant' }
    CatalogVersion:
      name: baseChangedAt
      in: query
      allowReserved: true
      description: The `changedAt` of the record that the user saw. If it has changed, the answer is `record_changed`.
      schema: { $ref: '#/components/schemas/Instant' }
    Limit:
      name: limit
      in: query
      description: A page also ends at about 2 MB.
      schema: { type: integer, minimum: 1, maximum: 2000, default: 2000 }
  responses:
    Problem:
      description: A refusal or failure. Nothing was stored by a 4xx.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Deleted:
      description: Deleted, now or earlier.
  schemas:
    Id:
      description: A UUID in lower case.
      type: string
      pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$

    NullableId:
      type: string
      pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
      nullable: true

    Instant:
      description:
        From 1900 to 2999, also in UTC, so the first day takes no positive offset and the last no negative one.
        Responses are in UTC with milliseconds.
      type: string
      format: date-time
      pattern: ^(?!1900-01-01T.*\+|2999-12-31T.*-)(19|2\d)\d\d-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$

    NullableInstant:
      type: string
      format: date-time
      pattern: ^(?!1900-01-01T.*\+|2999-12-31T.*-)(19|2\d)\d\d-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$
      nullable: true

    Date: { type: string, format: date, pattern: ^(19|2\d)\d\d- }

    NullableDate:
      type: string
      format: date
      pattern: ^(19|2\d)\d\d-
      nullable: true

    Email:
      type: string
      description: Case, surrounding spaces, typographic punctuation and the encoding of an international domain are ignored.
      maxLength: 254
      pattern: ^\s*[^\s@]+@[^\s@]+\s*$

    BaseValues:
      type: object
      description: What the editor saw in each field that the request changes. With it, an edit that is later than the
        record's deletion restores the record. Without it the editor is taken to have seen whatever the edit replaces.
      additionalProperties:
        anyOf:
          - { type: string, nullable: true }
          - { type: number }
          - { type: boolean }

    Token: { type: string, minLength: 1, maxLength: 200 }

    Currency: { type: string, description: ISO 4217 code., pattern: '^[A-Z]{3}$' }

    DisplayName: { type: string, minLength: 1, pattern: \S, maxLength: 100 }

    DeskIdentifier:
      type: string
      minLength: 1
      pattern: \S
      maxLength: 100
      description: Case, accents, spaces and punctuation are ignored.

    PushEndpoint:
      type: string
      maxLength: 2000
      nullable: true
      description: Stored only. The server never sends a request to it.

    CustomerName: { type: string, minLength: 1, pattern: \S, maxLength: 200 }

    Address: { type: string, maxLength: 500 }

    Phone: { type: string, maxLength: 50, nullable: true }

    Notes: { type: string, maxLength: 5000 }

    ContactName: { type: string, minLength: 1, pattern: \S, maxLength: 200 }

    ContactRole: { type: string, maxLength: 100 }

    ContactEmail:
      type: string
      description: One bare address with a top-level domain. Both parts can have non-ASCII letters.
      maxLength: 254
      nullable: true

    SiteName: { type: string, minLength: 1, pattern: \S, maxLength: 200 }

    SiteAddress: { type: string, minLength: 1, pattern: \S, maxLength: 500 }

    ChecklistName: { type: string, minLength: 1, pattern: \S, maxLength: 200 }

    ChecklistTasks:
      type: array
      description: In order.
      minItems: 1
      maxItems: 100
      items: { $ref: '#/components/schemas/TaskText' }

    TicketTitle: { type: string, minLength: 3, pattern: \S, maxLength: 200 }

    TicketDescription: { type: string, maxLength: 10000 }

    TaskText: { type: string, minLength: 1, pattern: \S, maxLength: 500 }

    CommentBody: { type: string, minLength: 1, pattern: \S, maxLength: 5000 }

    TimeEntryNote: { type: string, maxLength: 1000 }

    CostDescription: { type: string, minLength: 1, pattern: \S, maxLength: 500 }

    SignerName: { type: string, minLength: 1, pattern: \S, maxLength: 200 }

    TimeEntryMinutes: { type: integer, minimum: 1, maximum: 1440 }

    BreakMinutes:
      type: integer
      minimum: 0
      maximum: 1440
      description: Is not part of `minutes`. A time entry spans `minutes` plus `breakMinutes` from its start. Absent means 0.

    MileageKm:
      type: number
      minimum: 0
      maximum: 2000
      description: Rounded to 0.1.

    NullableMileageKm: { type: number, minimum: 0, maximum: 2000, nullable: true }

    IncludedHours:
      type: number
      minimum: 0
      maximum: 100000
      nullable: true
      description: Rounded to 0.01.

    Latitude: { type: number, minimum: -90, maximum: 90, nullable: true }

    Longitude: { type: number, minimum: -180, maximum: 180, nullable: true }

    HourlyRate:
      type: string
      description: Zero or more, with up to 2 decimals.
      pattern: ^\d{1,9}(\.\d{1,2})?$

    Quantity:
      type: string
      description: Above zero, with up to 3 decimals.
      pattern: ^(?=[0.]*[1-9])\d{1,6}(\.\d{1,3})?$

    UnitPrice:
      type: string
      description: Zero or more, with up to 4 decimals.
      pattern: ^\d{1,9}(\.\d{1,4})?$

    Amount:
      type: string
      description: A total, rounded half-up to 2 decimals.
      pattern: ^\d{1,20}(\.\d{1,2})?$

    MemberRole:
      type: string
      enum: [technician, manager]

    ContractType:
      type: string
      enum: [time, managed]

    PlanDurationMinutes: { type: integer, minimum: 1, maximum: 1440 }

    IntervalCount: { type: integer, minimum: 1, maximum: 60 }

    IntervalUnit:
      type: string
      enum: [week, month]

    TicketStatus:
      type: string
      enum: [new, open, in_progress, on_hold, resolved, closed]

    TicketPriority:
      type: string
      enum: [low, normal, high, urgent]

    VisitStatus:
      type: string
      enum: [scheduled, travelling, on_site, completed, cancelled]

    User:
      type: object
      required: [id, email, displayName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string }

    Tokens:
      type: object
      required: [sessionToken, refreshToken]
      properties:
        sessionToken: { $ref: '#/components/schemas/Token' }
        refreshToken: { $ref: '#/components/schemas/Token' }

    SignInResult:
      type: object
      required: [sessionToken, refreshToken, user]
      properties:
        sessionToken: { $ref: '#/components/schemas/Token' }
        refreshToken: { $ref: '#/components/schemas/Token' }
        user: { $ref: '#/components/schemas/User' }

    Desk:
      type: object
      description: "`role` is the caller's."
      required: [id, identifier, name, currency, ownerUserId, createdAt, role]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        identifier: { type: string }
        name: { type: string }
        currency: { $ref: '#/components/schemas/Currency' }
        ownerUserId: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        role: { $ref: '#/components/schemas/MemberRole' }

    DeskSettings:
      type: object
      description: '`id` equals `deskId`. A null `countryCode`, `timeZone` or `distanceUnit` leaves the choice to the phone.'
      required:
        - id
        - deskId
        - name
        - currency
        - logoKey
        - phone
        - email
        - address
        - countryCode
        - timeZone
        - language
        - distanceUnit
        - installUrl
        - hourlyRates
        - mileageRates
        - updatedAt
        - changedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        currency: { $ref: '#/components/schemas/Currency' }
        logoKey: { $ref: '#/components/schemas/NullableId' }
        phone: { type: string, nullable: true }
        email: { type: string, nullable: true }
        address: { type: string, nullable: true }
        countryCode: { type: string, description: ISO 3166-1 alpha-2 code., nullable: true }
        timeZone: { type: string, description: IANA name., nullable: true }
        language: { type: string, description: The language of mails., enum: [en, es] }
        distanceUnit: { type: string, enum: [km, mi, null], nullable: true }
        installUrl: { type: string, nullable: true }
        hourlyRates:
          type: array
          items: { $ref: '#/components/schemas/RatePeriod' }
        mileageRates:
          type: array
          items: { $ref: '#/components/schemas/RatePeriod' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    RatePeriod:
      type: object
      description: A rate that is in force from `from` until the next period. The first period's `from` is null.
      required: [from, amount]
      properties:
        from: { $ref: '#/components/schemas/NullableInstant' }
        amount: { type: string, description: A decimal. Null means no rate., nullable: true }
        unit: { type: string, description: The distance that a mileage rate is for., enum: [km, mi] }

    Account:
      type: object
      description: '`desk` is the linked desk, or null.'
      required: [user, desk]
      properties:
        user: { $ref: '#/components/schemas/User' }
        desk:
          oneOf:
            - { $ref: '#/components/schemas/Desk' }
            - type: object
              nullable: true
              enum: [null]

    ChangeCursors:
      type: object
      required: [cacheVersion, cursors]
      properties:
        cacheVersion:
          type: string
          description: When it differs from the stored one, download everything again.
        cursors:
          type: object
          description: The latest `changedAt` per resource.
          required:
            - members
            - desk-settings
            - customers
            - contacts
            - contracts
            - sites
            - maintenance-plans
            - checklists
            - price-items
            - tickets
            - tasks
            - comments
            - visits
            - time-entries
            - costs
            - signatures
            - report-deliveries
            - saved-filters
            - notifications
            - conflicts
          properties:
            members: { $ref: '#/components/schemas/NullableInstant' }
            desk-settings: { $ref: '#/components/schemas/NullableInstant' }
            customers: { $ref: '#/components/schemas/NullableInstant' }
            contacts: { $ref: '#/components/schemas/NullableInstant' }
            contracts: { $ref: '#/components/schemas/NullableInstant' }
            sites: { $ref: '#/components/schemas/NullableInstant' }
            maintenance-plans: { $ref: '#/components/schemas/NullableInstant' }
            checklists: { $ref: '#/components/schemas/NullableInstant' }
            price-items: { $ref: '#/components/schemas/NullableInstant' }
            tickets: { $ref: '#/components/schemas/NullableInstant' }
            tasks: { $ref: '#/components/schemas/NullableInstant' }
            comments: { $ref: '#/components/schemas/NullableInstant' }
            visits: { $ref: '#/components/schemas/NullableInstant' }
            time-entries: { $ref: '#/components/schemas/NullableInstant' }
            costs: { $ref: '#/components/schemas/NullableInstant' }
            signatures: { $ref: '#/components/schemas/NullableInstant' }
            report-deliveries: { $ref: '#/components/schemas/NullableInstant' }
            saved-filters: { $ref: '#/components/schemas/NullableInstant' }
            notifications: { $ref: '#/components/schemas/NullableInstant' }
            conflicts: { $ref: '#/components/schemas/NullableInstant' }

    DeskEvent:
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum: [changed]

    Member:
      type: object
      description: '`id` equals `userId`. Removed members stay listed, so that their names remain.'
      required: [id, deskId, userId, email, role, displayName, pushEndpoint, removedAt, updatedAt, changedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        role: { $ref: '#/components/schemas/MemberRole' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        pushEndpoint: { $ref: '#/components/schemas/PushEndpoint' }
        removedAt: { $ref: '#/components/schemas/NullableInstant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    MemberPatch:
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Instant' }
        baseValues: { $ref: '#/components/schemas/BaseValues' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        pushEndpoint: { $ref: '#/components/schemas/PushEndpoint' }

    Customer:
      type: object
      required: [id, deskId, name, address, phone, notes, createdAt, updatedAt, changedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/CustomerName' }
        address: { $ref: '#/components/schemas/Address' }
        phone: { $ref: '#/components/schemas/Phone' }
        notes: { $ref: '#/components/schemas/Notes' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    CustomerCreate:
      type: object
      additionalProperties: false
      required: [id, updatedAt, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        name: { $ref: '#/components/schemas/CustomerName' }
        address: { $ref: '#/components/schemas/Address' }
        phone: { $ref: '#/components/schemas/Phone' }
        notes: { $ref: '#/components/schemas/Notes' }
        createdAt: { $ref: '#/components/schemas/Instant' }

    CustomerPatch:
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Instant' }
        baseValues: { $ref: '#/components/schemas/BaseValues' }
        name: { $ref: '#/components/schemas/CustomerName' }
        address: { $ref: '#/components/schemas/Address' }
        phone: { $ref: '#/components/schemas/Phone' }
        notes: { $ref: '#/components/schemas/Notes' }

    Contact:
      type: object
      required: [id, deskId, customerId, name, role, phone, email, updatedAt, changedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        customerId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/ContactName' }
        role: { $ref: '#/components/schemas/ContactRole' }
        phone: { $ref: '#/components/schemas/Phone' }
        email: { $ref: '#/components/schemas/ContactEmail' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    ContactCreate:
      type: object
      additionalProperties: false
      required: [id, updatedAt, customerId, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        customerId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/ContactName' }
        role: { $ref: '#/components/schemas/ContactRole' }
        phone: { $ref: '#/components/schemas/Phone' }
        email: { $ref: '#/components/schemas/ContactEmail' }

    ContactPatch:
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Instant' }
        baseValues: { $ref: '#/components/schemas/BaseValues' }
        name: { $ref: '#/components/schemas/ContactName' }
        role: { $ref: '#/components/schemas/ContactRole' }
        phone: { $ref: '#/components/schemas/Phone' }
        email: { $ref: '#/components/schemas/ContactEmail' }

    Contract:
      type: object
      required:
        - id
        - deskId
        - customerId
        - type
        - startDate
        - endDate
        - includedHours
        - hourlyRate
        - updatedAt
        - changedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        customerId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/ContractType' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/NullableDate' }
        includedHours: { $ref: '#/components/schemas/IncludedHours' }
        hourlyRate: { $ref: '#/components/schemas/HourlyRate' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    ContractCreate:
      type: object
      additionalProperties: false
      required: [id, updatedAt, customerId, type, startDate, hourlyRate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        customerId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/ContractType' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/NullableDate' }
        includedHours: { $ref: '#/components/schemas/IncludedHours' }
        hourlyRate: { $ref: '#/components/schemas/HourlyRate' }

    ContractPatch:
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Instant' }
        baseValues: { $ref: '#/components/schemas/BaseValues' }
        type: { $ref: '#/components/schemas/ContractType' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/NullableDate' }
        includedHours: { $ref: '#/components/schemas/IncludedHours' }
        hourlyRate: { $ref: '#/components/schemas/HourlyRate' }

    Site:
      type: object
      required: [id, deskId, customerId, name, address, lat, lng, accessNotes, updatedAt, changedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        customerId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/SiteName' }
        address: { $ref: '#/components/schemas/SiteAddress' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        accessNotes: { $ref: '#/components/schemas/Notes' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    SiteCreate:
      type: object
      additionalProperties: false
      required: [id, updatedAt, customerId, name, address]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        customerId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/SiteName' }
        address: { $ref: '#/components/schemas/SiteAddress' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        accessNotes: { $ref: '#/components/schemas/Notes' }

    SitePatch:
      type: object
      description: Address and pin merge together.
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Instant' }
        baseValues: { $ref: '#/components/schemas/BaseValues' }
        name: { $ref: '#/components/schemas/SiteName' }
        address: { $ref: '#/components/schemas/SiteAddress' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        accessNotes: { $ref: '#/components/schemas/Notes' }

    MaintenancePlan:
      type: object
      description: '`endDate` is the last day, in the time zone of the desk, on which an occurrence can start.'
      required:
        - id
        - deskId
        - customerId
        - title
        - siteId
        - technicianId
        - checklistId
        - firstStart
        - durationMinutes
        - intervalCount
        - intervalUnit
        - endDate
        - paused
        - updatedAt
        - changedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        customerId: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/TicketTitle' }
        siteId: { $ref: '#/components/schemas/NullableId' }
        technicianId: { $ref: '#/components/schemas/Id' }
        checklistId: { $ref: '#/components/schemas/NullableId' }
        firstStart: { $ref: '#/components/schemas/Instant' }
        durationMinutes: { $ref: '#/components/schemas/PlanDurationMinutes' }
        intervalCount: { $ref: '#/components/schemas/IntervalCount' }
        intervalUnit: { $ref: '#/components/schemas/IntervalUnit' }
        endDate: { $ref: '#/components/schemas/NullableDate' }
        paused: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    MaintenancePlanCreate:
      type: object
      description: An unknown `siteId` or `checklistId` is stored as null.
      additionalProperties: false
      required:
        [id, updatedAt, customerId, title, technicianId, firstStart, durationMinutes, intervalCount, intervalUnit]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        customerId: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/TicketTitle' }
        siteId: { $ref: '#/components/schemas/NullableId' }
        technicianId: { $ref: '#/components/schemas/Id' }
        checklistId: { $ref: '#/components/schemas/NullableId' }
        firstStart: { $ref: '#/components/schemas/Instant' }
        durationMinutes: { $ref: '#/components/schemas/PlanDurationMinutes' }
        intervalCount: { $ref: '#/components/schemas/IntervalCount' }
        intervalUnit: { $ref: '#/components/schemas/IntervalUnit' }
        endDate: { $ref: '#/components/schemas/NullableDate' }
        paused: { type: boolean }

    MaintenancePlanPatch:
      type: object
      description: '`intervalCount` and `intervalUnit` merge together.'
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Instant' }
        baseValues: { $ref: '#/components/schemas/BaseValues' }
        title: { $ref: '#/components/schemas/TicketTitle' }
        siteId: { $ref: '#/components/schemas/NullableId' }
        technicianId: { $ref: '#/components/schemas/Id' }
        checklistId: { $ref: '#/components/schemas/NullableId' }
        firstStart: { $ref: '#/components/schemas/Instant' }
        durationMinutes: { $ref: '#/components/schemas/PlanDurationMinutes' }
        intervalCount: { $ref: '#/components/schemas/IntervalCount' }
        intervalUnit: { $ref: '#/components/schemas/IntervalUnit' }
        endDate: { $ref: '#/components/schemas/NullableDate' }
        paused: { type: boolean }

    Checklist:
      type: object
      required: [id, deskId, name, tasks, updatedAt, changedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/ChecklistName' }
        tasks: { $ref: '#/components/schemas/ChecklistTasks' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    ChecklistCreate:
      type: object
      additionalProperties: false
      required: [id, updatedAt, name, tasks]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        name: { $ref: '#/components/schemas/ChecklistName' }
        tasks: { $ref: '#/components/schemas/ChecklistTasks' }

    ChecklistPatch:
      type: object
      description: If `baseChangedAt` is not the record's `changedAt`, the edit is refused with `record_changed`.
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Instant' }
        baseChangedAt: { $ref: '#/components/schemas/Instant' }
        name: { $ref: '#/components/schemas/ChecklistName' }
        tasks: { $ref: '#/components/schemas/ChecklistTasks' }

    PriceItem:
      type: object
      required: [id, deskId, description, unitPrice, updatedAt, changedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        description: { $ref: '#/components/schemas/CostDescription' }
        unitPrice: { $ref: '#/components/schemas/UnitPrice' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    PriceItemCreate:
      type: object
      additionalProperties: false
      required: [id, updatedAt, description, unitPrice]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        description: { $ref: '#/components/schemas/CostDescription' }
        unitPrice: { $ref: '#/components/schemas/UnitPrice' }

    PriceItemPatch:
      type: object
      description: If `baseChangedAt` is not the record's `changedAt`, the edit is refused with `record_changed`.
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Instant' }
        baseChangedAt: { $ref: '#/components/schemas/Instant' }
        description: { $ref: '#/components/schemas/CostDescription' }
        unitPrice: { $ref: '#/components/schemas/UnitPrice' }

    Ticket:
      type: object
      description: Comments, task changes, time entries and costs also raise `updatedAt`.
      required:
        - id
        - deskId
        - number
        - customerId
        - title
        - description
        - priority
        - assigneeId
        - status
        - signatureId
        - createdAt
        - updatedAt
        - changedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        number: { type: integer }
        customerId: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/TicketTitle' }
        description: { $ref: '#/components/schemas/TicketDescription' }
        priority: { $ref: '#/components/schemas/TicketPriority' }
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        status: { $ref: '#/components/schemas/TicketStatus' }
        signatureId: { $ref: '#/components/schemas/NullableId' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    TicketCreate:
      type: object
      description: '`priority` defaults to normal. An assignee who has been removed meanwhile is dropped, and kept as a conflict.'
      additionalProperties: false
      required: [id, updatedAt, customerId, title]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        customerId: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/TicketTitle' }
        description: { $ref: '#/components/schemas/TicketDescription' }
        priority: { $ref: '#/components/schemas/TicketPriority' }
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        createdAt: { $ref: '#/components/schemas/Instant' }

    TicketPatch:
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Instant' }
        baseValues: { $ref: '#/components/schemas/BaseValues' }
        title: { $ref: '#/components/schemas/TicketTitle' }
        description: { $ref: '#/components/schemas/TicketDescription' }
        priority: { $ref: '#/components/schemas/TicketPriority' }
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        status: { $ref: '#/components/schemas/TicketStatus' }

    Task:
      type: object
      required: [id, deskId, ticketId, text, done, doneAt, createdAt, updatedAt, changedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        ticketId: { $ref: '#/components/schemas/Id' }
        text: { $ref: '#/components/schemas/TaskText' }
        done: { type: boolean }
        doneAt: { $ref: '#/components/schemas/NullableInstant' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    TaskCreate:
      type: object
      additionalProperties: false
      required: [id, updatedAt, ticketId, text]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        ticketId: { $ref: '#/components/schemas/Id' }
        text: { $ref: '#/components/schemas/TaskText' }
        done: { type: boolean }
        doneAt: { $ref: '#/components/schemas/NullableInstant' }
        createdAt: { $ref: '#/components/schemas/Instant' }

    TaskPatch:
      type: object
      description: '`done` and `doneAt` merge together.'
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Instant' }
        baseValues: { $ref: '#/components/schemas/BaseValues' }
        text: { $ref: '#/components/schemas/TaskText' }
        done: { type: boolean }
        doneAt: { $ref: '#/components/schemas/NullableInstant' }

    Comment:
      type: object
      required:
        - id
        - deskId
        - authorId
        - ticketId
        - visitId
        - body
        - internal
        - photoKeys
        - createdAt
        - updatedAt
        - changedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        authorId: { $ref: '#/components/schemas/Id' }
        ticketId: { $ref: '#/components/schemas/NullableId' }
        visitId: { $ref: '#/components/schemas/NullableId' }
        body: { $ref: '#/components/schemas/CommentBody' }
        internal: { type: boolean }
        photoKeys:
          type: array
          items: { $ref: '#/components/schemas/Id' }
          maxItems: 5
          uniqueItems: true
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    CommentCreate:
      type: object
      description: Needs `visitId` or `ticketId`; with `visitId` the ticket is that of the visit. `internal` defaults to true.
      additionalProperties: false
      required: [id, updatedAt, body]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        ticketId: { $ref: '#/components/schemas/NullableId' }
        visitId: { $ref: '#/components/schemas/NullableId' }
        body: { $ref: '#/components/schemas/CommentBody' }
        internal: { type: boolean }
        photoKeys:
          type: array
          items: { $ref: '#/components/schemas/Id' }
          maxItems: 5
          uniqueItems: true
        createdAt: { $ref: '#/components/schemas/Instant' }

    Visit:
      type: object
      description: >-
        `siteId` is the site whose address the visit copied, and `planId` the maintenance plan that created it. Either
        may have been deleted since.
      required:
        - id
        - deskId
        - customerId
        - ticketId
        - technicianId
        - address
        - lat
        - lng
        - plannedStart
        - plannedEnd
        - notes
        - status
        - mileageKm
        - mileageSource
        - returnMileageKm
        - travelStartedAt
        - arrivedAt
        - completedAt
        - cancelledAt
        - updatedAt
        - changedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        customerId: { $ref: '#/components/schemas/Id' }
        ticketId: { $ref: '#/components/schemas/NullableId' }
        technicianId: { $ref: '#/components/schemas/Id' }
        siteId: { $ref: '#/components/schemas/NullableId' }
        planId: { $ref: '#/components/schemas/NullableId' }
        address: { $ref: '#/components/schemas/Address' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        plannedStart: { $ref: '#/components/schemas/Instant' }
        plannedEnd: { $ref: '#/components/schemas/Instant' }
        notes: { $ref: '#/components/schemas/Notes' }
        status: { $ref: '#/components/schemas/VisitStatus' }
        mileageKm: { $ref: '#/components/schemas/MileageKm' }
        mileageSource:
          type: string
          nullable: true
          description: '`gps_incomplete` is a GPS total from a track with gaps, which nobody has confirmed yet.'
          enum: [gps, gps_incomplete, manual, null]
        returnMileageKm: { $ref: '#/components/schemas/NullableMileageKm' }
        travelStartedAt: { $ref: '#/components/schemas/NullableInstant' }
        arrivedAt: { $ref: '#/components/schemas/NullableInstant' }
        completedAt: { $ref: '#/components/schemas/NullableInstant' }
        cancelledAt: { $ref: '#/components/schemas/NullableInstant' }
        stoppedAt: { $ref: '#/components/schemas/NullableInstant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    VisitCreate:
      type: object
      description: "`technicianId` defaults to the caller. A `siteId` that is unknown or another customer's is stored as null."
      additionalProperties: false
      required: [id, updatedAt, customerId, plannedStart, plannedEnd]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        customerId: { $ref: '#/components/schemas/Id' }
        ticketId: { $ref: '#/components/schemas/NullableId' }
        technicianId: { $ref: '#/components/schemas/Id' }
        siteId: { $ref: '#/components/schemas/NullableId' }
        address: { $ref: '#/components/schemas/Address' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        plannedStart: { $ref: '#/components/schemas/Instant' }
        plannedEnd: { $ref: '#/components/schemas/Instant' }
        notes: { $ref: '#/components/schemas/Notes' }

    VisitPatch:
      type: object
      description: Address, pin and `siteId` merge together, as do the planned times. A `siteId` that is unknown or
        another customer's becomes null. `mileageKm` needs `mileageSource`, and a gps
        figure never replaces a manual one. The time of a step can be corrected once that step has been taken, and the
        time entry that Complete created follows unless its start or duration was edited. `stoppedAt` is when the drive
        or work of a cancelled visit really ended; it has no effect in another status, or before the visit's last step.
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Instant' }
        baseValues: { $ref: '#/components/schemas/BaseValues' }
        customerId: { $ref: '#/components/schemas/Id' }
        ticketId: { $ref: '#/components/schemas/NullableId' }
        technicianId: { $ref: '#/components/schemas/Id' }
        siteId: { $ref: '#/components/schemas/NullableId' }
        address: { $ref: '#/components/schemas/Address' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        plannedStart: { $ref: '#/components/schemas/Instant' }
        plannedEnd: { $ref: '#/components/schemas/Instant' }
        notes: { $ref: '#/components/schemas/Notes' }
        mileageKm: { $ref: '#/components/schemas/MileageKm' }
        mileageSource:
          type: string
          enum: [gps, gps_incomplete, manual]
        travelStartedAt: { $ref: '#/components/schemas/Instant' }
        arrivedAt: { $ref: '#/components/schemas/Instant' }
        completedAt: { $ref: '#/components/schemas/Instant' }
        stoppedAt: { $ref: '#/components/schemas/Instant' }
        returnMileageKm: { $ref: '#/components/schemas/NullableMileageKm' }

    VisitStartTravel:
      type: object
      description: '`customerId` is the customer that the phone saw; a mismatch is `visit_changed`.'
      additionalProperties: false
      required: [occurredAt]
      properties:
        occurredAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        customerId: { $ref: '#/components/schemas/Id' }

    VisitUndoTravel:
      type: object
      description: The visit becomes scheduled again, without a start time or mileage.
      additionalProperties: false
      required: [occurredAt]
      properties:
        occurredAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }

    VisitArrive:
      type: object
      description: '`mileageKm` is a GPS total, and `mileageSource` defaults to gps. The pin is saved only if the visit has none. A new or open ticket moves to in_progress, unless its status was saved after `updatedAt`.'
      additionalProperties: false
      required: [occurredAt]
      properties:
        occurredAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        mileageKm: { $ref: '#/components/schemas/NullableMileageKm' }
        mileageSource:
          type: string
          enum: [gps, gps_incomplete]
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }

    VisitComplete:
      type: object
      description: '`billable` defaults to true. The time entry has the minutes on site less `breakMinutes`, which is capped at them.'
      additionalProperties: false
      required: [occurredAt, timeEntryId]
      properties:
        occurredAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        timeEntryId: { $ref: '#/components/schemas/Id' }
        breakMinutes: { $ref: '#/components/schemas/BreakMinutes' }
        billable: { type: boolean }

    VisitCancel:
      type: object
      additionalProperties: false
      required: [occurredAt]
      properties:
        occurredAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }

    TimeEntry:
      type: object
      required:
        - id
        - deskId
        - ticketId
        - visitId
        - userId
        - start
        - minutes
        - billable
        - note
        - updatedAt
        - changedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        ticketId: { $ref: '#/components/schemas/NullableId' }
        visitId: { $ref: '#/components/schemas/NullableId' }
        userId: { $ref: '#/components/schemas/Id' }
        start: { $ref: '#/components/schemas/Instant' }
        minutes:
          type: integer
          minimum: 0
          description: The entry of a completed visit can be 0 or above 1440.
        breakMinutes: { $ref: '#/components/schemas/BreakMinutes' }
        billable: { type: boolean }
        note: { $ref: '#/components/schemas/TimeEntryNote' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    TimeEntryCreate:
      type: object
      description: Needs `visitId` or `ticketId`. `billable` defaults to true. A `start` more than 48 hours after the
        server's time is refused with `validation_failed`.
      additionalProperties: false
      required: [id, updatedAt, start, minutes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        ticketId: { $ref: '#/components/schemas/NullableId' }
        visitId: { $ref: '#/components/schemas/NullableId' }
        start: { $ref: '#/components/schemas/Instant' }
        minutes: { $ref: '#/components/schemas/TimeEntryMinutes' }
        breakMinutes: { $ref: '#/components/schemas/BreakMinutes' }
        billable: { type: boolean }
        note: { $ref: '#/components/schemas/TimeEntryNote' }

    TimeEntryPatch:
      type: object
      description: A changed `start` has the limit of `TimeEntryCreate`.
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Instant' }
        baseValues: { $ref: '#/components/schemas/BaseValues' }
        start: { $ref: '#/components/schemas/Instant' }
        minutes: { $ref: '#/components/schemas/TimeEntryMinutes' }
        breakMinutes: { $ref: '#/components/schemas/BreakMinutes' }
        billable: { type: boolean }
        note: { $ref: '#/components/schemas/TimeEntryNote' }

    Cost:
      type: object
      required:
        - id
        - deskId
        - ticketId
        - visitId
        - userId
        - description
        - quantity
        - unitPrice
        - total
        - createdAt
        - updatedAt
        - changedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        ticketId: { $ref: '#/components/schemas/NullableId' }
        visitId: { $ref: '#/components/schemas/NullableId' }
        userId: { $ref: '#/components/schemas/Id' }
        description: { $ref: '#/components/schemas/CostDescription' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        unitPrice: { $ref: '#/components/schemas/UnitPrice' }
        total: { $ref: '#/components/schemas/Amount' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    CostCreate:
      type: object
      description: Needs `visitId` or `ticketId`.
      additionalProperties: false
      required: [id, updatedAt, description, quantity, unitPrice]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        ticketId: { $ref: '#/components/schemas/NullableId' }
        visitId: { $ref: '#/components/schemas/NullableId' }
        description: { $ref: '#/components/schemas/CostDescription' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        unitPrice: { $ref: '#/components/schemas/UnitPrice' }
        createdAt: { $ref: '#/components/schemas/Instant' }

    CostPatch:
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Instant' }
        baseValues: { $ref: '#/components/schemas/BaseValues' }
        description: { $ref: '#/components/schemas/CostDescription' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        unitPrice: { $ref: '#/components/schemas/UnitPrice' }

    SummaryMinutes: { type: integer, minimum: 0, maximum: 2147483647 }

    CopiedInstant:
      description: An instant of another record. Release 1.0 stored some up to a day outside the range of `Instant`.
      anyOf:
        - { $ref: '#/components/schemas/Instant' }
        - {
            type: string,
            format: date-time,
            pattern: '^(1899-12-31|3000-01-01)T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$',
          }

    WorkSummary:
      type: object
      description: Exactly what the customer was shown. One without `version` is from release 1.0.
        The logo and photos must be this desk's media, and no photo may be an internal comment's. Otherwise the answer
        is `reference_not_found` for the field `workSummary`, with the keys at fault in `mediaKeys`.
      additionalProperties: false
      required:
        - deskName
        - customerName
        - customerAddress
        - ticketNumber
        - ticketTitle
        - technicianName
        - currency
        - tasks
        - comments
        - timeEntries
        - totalMinutes
        - costs
        - costTotal
      properties:
        version: { type: integer, enum: [2] }
        deskName: { type: string, maxLength: 200 }
        letterhead:
          type: object
          additionalProperties: false
          required: [phone, email, address, logoKey]
          properties:
            phone: { $ref: '#/components/schemas/Phone' }
            email: { type: string, maxLength: 254, nullable: true }
            address: { type: string, maxLength: 500, nullable: true }
            logoKey: { $ref: '#/components/schemas/NullableId' }
        customerName: { type: string, maxLength: 200 }
        customerAddress: { $ref: '#/components/schemas/Address' }
        siteAddresses:
          type: array
          description: Where the work was done. If it is empty or absent, `customerAddress` was shown in its place.
          items: { $ref: '#/components/schemas/Address' }
        siteNames:
          type: array
          description: For each of `siteAddresses`, the name of its site.
          items: { type: string, maxLength: 200, nullable: true }
        ticketNumber: { type: integer, nullable: true, minimum: 1, maximum: 2147483647 }
        ticketTitle: { type: string, maxLength: 200 }
        technicianName: { type: string, maxLength: 100 }
        currency: { $ref: '#/components/schemas/Currency' }
        tasks:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [text]
            properties:
              text: { $ref: '#/components/schemas/TaskText' }
        comments:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [authorName, body, createdAt]
            properties:
              authorName: { type: string, maxLength: 100 }
              body: { $ref: '#/components/schemas/CommentBody' }
              createdAt: { $ref: '#/components/schemas/CopiedInstant' }
              photoKeys:
                type: array
                items: { $ref: '#/components/schemas/Id' }
                maxItems: 5
        timeEntries:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [memberName, start, minutes]
            properties:
              memberName: { type: string, maxLength: 100 }
              start: { $ref: '#/components/schemas/CopiedInstant' }
              minutes: { $ref: '#/components/schemas/SummaryMinutes' }
        totalMinutes: { $ref: '#/components/schemas/SummaryMinutes' }
        costs:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [description, quantity, unitPrice, total]
            properties:
              description: { $ref: '#/components/schemas/CostDescription' }
              quantity: { $ref: '#/components/schemas/Quantity' }
              unitPrice: { $ref: '#/components/schemas/UnitPrice' }
              total: { $ref: '#/components/schemas/Amount' }
        costTotal: { $ref: '#/components/schemas/Amount' }

    Signature:
      type: object
      description: Never changed or deleted. `userId` is the technician.
      required:
        - id
        - deskId
        - userId
        - ticketId
        - signerName
        - imageKey
        - signedAt
        - workSummary
        - updatedAt
        - changedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        ticketId: { $ref: '#/components/schemas/Id' }
        signerName: { $ref: '#/components/schemas/SignerName' }
        imageKey: { $ref: '#/components/schemas/Id' }
        signedAt: { $ref: '#/components/schemas/Instant' }
        workSummary: { $ref: '#/components/schemas/WorkSummary' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    SignatureCreate:
      type: object
      description:
        "`updatedAt` defaults to `signedAt`, and is the edit time of the ticket's status. `reopen` first moves
        the ticket through open to in progress. `baseValues` has the ticket's `status` as the technician saw it.
        `signedAt` is clamped to the server's time, and the latest one becomes the ticket's `signatureId`."
      additionalProperties: false
      required: [id, ticketId, signerName, imageKey, signedAt, workSummary]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        ticketId: { $ref: '#/components/schemas/Id' }
        signerName: { $ref: '#/components/schemas/SignerName' }
        imageKey: { $ref: '#/components/schemas/Id' }
        signedAt: { $ref: '#/components/schemas/Instant' }
        workSummary: { $ref: '#/components/schemas/WorkSummary' }
        reopen: { type: boolean }
        baseValues: { $ref: '#/components/schemas/BaseValues' }
        reportRecipients:
          type: array
          description: Each distinct address gets a report delivery, returned in `relatedRecords`. An invalid address or
            the desk's daily limit fails that delivery, and does not refuse the signature.
          maxItems: 5
          items: { type: string }

    ReportDelivery:
      type: object
      description: One mail of a signature's report to one address. `userId` asked for it.
      required:
        - id
        - deskId
        - userId
        - ticketId
        - signatureId
        - recipient
        - status
        - failureReason
        - queuedAt
        - sentAt
        - updatedAt
        - changedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        ticketId: { $ref: '#/components/schemas/Id' }
        signatureId: { $ref: '#/components/schemas/Id' }
        recipient: { type: string, maxLength: 254 }
        status: { type: string, enum: [queued, sent, failed] }
        failureReason:
          type: string
          nullable: true
          enum:
            - invalid_address
            - daily_limit
            - address_refused
            - message_refused
            - mail_unavailable
            - report_failed
            - interrupted
            - null
        queuedAt: { $ref: '#/components/schemas/NullableInstant' }
        sentAt: { $ref: '#/components/schemas/NullableInstant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    ReportDeliveryCreate:
      type: object
      description: "`ticketId` is the signature's, in any status. With an invalid address, or past the desk's daily
        limit, the delivery is stored as failed."
      additionalProperties: false
      required: [id, signatureId, ticketId, recipient]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        signatureId: { $ref: '#/components/schemas/Id' }
        ticketId: { $ref: '#/components/schemas/Id' }
        recipient: { type: string, minLength: 1, pattern: \S, maxLength: 254 }

    SavedFilter:
      type: object
      description: '`id` equals `userId`. The first of `isUnassigned`, `assigneeId` and `assignee` that is set applies.'
      required:
        - id
        - deskId
        - userId
        - statuses
        - priorities
        - assignee
        - customerId
        - from
        - to
        - sort
        - updatedAt
        - changedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        statuses:
          type: array
          items: { $ref: '#/components/schemas/TicketStatus' }
          maxItems: 6
          uniqueItems: true
        priorities:
          type: array
          items: { $ref: '#/components/schemas/TicketPriority' }
          maxItems: 4
          uniqueItems: true
        assignee:
          type: string
          enum: [me, any]
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        isUnassigned: { type: boolean }
        customerId: { $ref: '#/components/schemas/NullableId' }
        from: { $ref: '#/components/schemas/NullableDate' }
        to: { $ref: '#/components/schemas/NullableDate' }
        sort:
          type: string
          enum: [updated_desc, priority_desc]
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    SavedFilterCreate:
      type: object
      additionalProperties: false
      required: [updatedAt, statuses, priorities, assignee, sort]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        statuses:
          type: array
          items: { $ref: '#/components/schemas/TicketStatus' }
          maxItems: 6
          uniqueItems: true
        priorities:
          type: array
          items: { $ref: '#/components/schemas/TicketPriority' }
          maxItems: 4
          uniqueItems: true
        assignee:
          type: string
          enum: [me, any]
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        isUnassigned: { type: boolean }
        customerId: { $ref: '#/components/schemas/NullableId' }
        from: { $ref: '#/components/schemas/NullableDate' }
        to: { $ref: '#/components/schemas/NullableDate' }
        sort:
          type: string
          enum: [updated_desc, priority_desc]

    Notification:
      type: object
      description: >-
        What someone else changed in the work of `recipientId`. `actorId` is null for the server's own writes.
        A deleted visit is `visit_cancelled`. The planned times of `visit_cancelled` and `visit_reassigned` are those
        before the write. `previousStart` and `previousEnd` belong to `visit_moved`, and `newTechnicianId` to
        `visit_reassigned`.
      required:
        - id
        - deskId
        - recipientId
        - actorId
        - kind
        - visitId
        - ticketId
        - customerName
        - plannedStart
        - plannedEnd
        - previousStart
        - previousEnd
        - newTechnicianId
        - createdAt
        - seenAt
        - updatedAt
        - changedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        recipientId: { $ref: '#/components/schemas/Id' }
        actorId: { $ref: '#/components/schemas/NullableId' }
        kind:
          type: string
          enum: [visit_assigned, visit_moved, visit_reassigned, visit_cancelled, ticket_assigned]
        visitId: { $ref: '#/components/schemas/NullableId' }
        ticketId: { $ref: '#/components/schemas/NullableId' }
        customerName: { type: string }
        plannedStart: { $ref: '#/components/schemas/NullableInstant' }
        plannedEnd: { $ref: '#/components/schemas/NullableInstant' }
        previousStart: { $ref: '#/components/schemas/NullableInstant' }
        previousEnd: { $ref: '#/components/schemas/NullableInstant' }
        newTechnicianId: { $ref: '#/components/schemas/NullableId' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        seenAt: { $ref: '#/components/schemas/NullableInstant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    NotificationSeen:
      type: object
      additionalProperties: false
      required: [seenAt, updatedAt]
      properties:
        seenAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }

    Conflict:
      type: object
      description: An edit or deletion of `userId` that lost to a write which was not made on top of it.
      required:
        - id
        - deskId
        - userId
        - resource
        - recordId
        - kind
        - lostValues
        - record
        - replacedBy
        - replacedAt
        - updatedAt
        - changedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deskId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        resource: { type: string }
        recordId: { $ref: '#/components/schemas/Id' }
        kind:
          type: string
          enum: [edit, deletion]
        lostValues:
          type: object
          description: By field. Empty for a deletion.
          additionalProperties: true
        record:
          type: object
          description: The record when the conflict arose.
          additionalProperties: true
        replacedBy: { $ref: '#/components/schemas/NullableId' }
        replacedAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        changedAt: { $ref: '#/components/schemas/Instant' }

    RelatedRecords:
      type: object
      description: Every other record that the write changed, by resource, except conflicts and notifications.
      additionalProperties: false
      properties:
        customers:
          type: array
          items: { $ref: '#/components/schemas/Customer' }
        contacts:
          type: array
          items: { $ref: '#/components/schemas/Contact' }
        contracts:
          type: array
          items: { $ref: '#/components/schemas/Contract' }
        sites:
          type: array
          items: { $ref: '#/components/schemas/Site' }
        maintenance-plans:
          type: array
          items: { $ref: '#/components/schemas/MaintenancePlan' }
        visits:
          type: array
          items: { $ref: '#/components/schemas/Visit' }
        tasks:
          type: array
          items: { $ref: '#/components/schemas/Task' }
        tickets:
          type: array
          items: { $ref: '#/components/schemas/Ticket' }
        comments:
          type: array
          items: { $ref: '#/components/schemas/Comment' }
        time-entries:
          type: array
          items: { $ref: '#/components/schemas/TimeEntry' }
        costs:
          type: array
          items: { $ref: '#/components/schemas/Cost' }
        report-deliveries:
          type: array
          items: { $ref: '#/components/schemas/ReportDelivery' }

    WriteResult:
      type: object
      required: [relatedRecords]
      properties:
        relatedRecords: { $ref: '#/components/schemas/RelatedRecords' }

    PatchResult:
      type: object
      required: [relatedRecords, supersededFields]
      properties:
        relatedRecords: { $ref: '#/components/schemas/RelatedRecords' }
        supersededFields:
          type: array
          items: { type: string }
          description: The fields that lost to a later edit.

    ListPage:
      type: object
      required: [deletedIds, deletedParentIds, nextUpdatedSince, hasMore]
      properties:
        deletedIds:
          type: array
          items: { $ref: '#/components/schemas/Id' }
        deletedParentIds:
          type: array
          items: { $ref: '#/components/schemas/Id' }
          description: The distinct `visitId ?? ticketId` of the deleted tasks, time entries and costs.
        nextUpdatedSince: { $ref: '#/components/schemas/NullableInstant' }
        hasMore: { type: boolean }

    Problem:
      type: object
      description: RFC 9457. `code` is stable; the optional properties are the values concerned.
      required: [type, title, status, detail, code]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        detail: { type: string }
        code:
          type: string
          enum:
            - validation_failed
            - unauthenticated
            - invalid_code
            - membership_removed
            - manager_required
            - not_visit_technician
            - not_own_record
            - desk_not_found
            - record_not_found
            - route_not_found
            - method_not_allowed
            - duplicate_id
            - record_changed
            - customer_in_use
            - ticket_closed
            - invalid_ticket_transition
            - ticket_not_signable
            - invalid_visit_transition
            - visit_already_active
            - visit_changed
            - visit_locked
            - visit_not_deletable
            - payload_too_large
            - image_too_large
            - unsupported_image
            - unsupported_media_type
            - reference_not_found
            - ticket_customer_mismatch
            - invalid_time_order
            - idempotency_key_reused
            - rate_limited
            - desk_busy
            - internal_error
            - database_unavailable
            - server_busy
        errors:
          type: array
          items:
            type: object
            required: [field, message]
            properties:
              field: { type: string }
              message: { type: string }
        field: { type: string }
        resource: { type: string }
        retryAfterSeconds: { type: integer }
        reason:
          description: >-
            Why a sign-in code (`incorrect`, `expired`, `attempts_exhausted`) or a refresh token (`expired`, `revoked`)
            was refused. An unknown token counts as revoked, and a used or absent 6-digit code as expired.
          type: string
          enum: [incorrect, expired, attempts_exhausted, revoked]
        ticketCount: { type: integer }
        visitCount: { type: integer }
        contractCount: { type: integer }
        planCount: { type: integer }
        fromStatus: { type: string }
        toStatus: { type: string }
        ticketStatus: { $ref: '#/components/schemas/TicketStatus' }
        mediaKeys:
          type: array
          items: { $ref: '#/components/schemas/Id' }
        activeVisitId: { $ref: '#/components/schemas/Id' }
        ticketId: { $ref: '#/components/schemas/Id' }
        visitId: { $ref: '#/components/schemas/Id' }
        recordedAt:
          description: When the visit took the refused step, if it has.
          allOf: [{ $ref: '#/components/schemas/Instant' }]
        changedBy:
          description: The member whose deletion or status change caused the refusal.
          allOf: [{ $ref: '#/components/schemas/Id' }]

    DeskSettingsPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/DeskSettings' }

    MemberPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/Member' }

    CustomerPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/Customer' }

    ContactPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/Contact' }

    ContractPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/Contract' }

    SitePage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/Site' }

    MaintenancePlanPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/MaintenancePlan' }

    ChecklistPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/Checklist' }

    PriceItemPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/PriceItem' }

    TicketPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/Ticket' }

    TaskPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/Task' }

    CommentPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/Comment' }

    VisitPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/Visit' }

    TimeEntryPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/TimeEntry' }

    CostPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/Cost' }

    SignaturePage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/Signature' }

    ReportDeliveryPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/ReportDelivery' }

    SavedFilterPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/SavedFilter' }

    NotificationPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/Notification' }

    ConflictPage:
      allOf:
        - { $ref: '#/components/schemas/ListPage' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/Conflict' }
