openapi: 3.0.3
info:
  title: Plinth API
  version: 1.0.0
paths:
  /account/delete:
    post:
      operationId: account_delete_create
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletionRequest'
      security:
      - session: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/identities:
    post:
      operationId: account_identities_create
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewIdentityRequest'
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInMethods'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/identities/{id}:
    delete:
      operationId: account_identities_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - account
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInMethods'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/passkey-options:
    post:
      operationId: account_passkey_options_create
      description: Issue the options of a new passkey, with a single-use challenge.
      tags:
      - account
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyRegistrationOptions'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/passkeys:
    post:
      operationId: account_passkeys_create
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPasskeyRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInMethods'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/passkeys/{id}:
    delete:
      operationId: account_passkeys_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - account
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInMethods'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/password:
    post:
      operationId: account_password_create
      description: Change the password or set a first one, and end the account's other
        sessions.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInMethods'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/sessions:
    get:
      operationId: account_sessions_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - account
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSessionList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/sessions/{id}:
    delete:
      operationId: account_sessions_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - account
      security:
      - session: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/sign-in-methods:
    get:
      operationId: account_sign_in_methods_retrieve
      tags:
      - account
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInMethods'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/accounts:
    post:
      operationId: auth_accounts_create
      description: Base of the routes that need no session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/nonce:
    post:
      operationId: auth_nonce_create
      description: Issue the single-use nonce of a Sign in with Apple request.
      tags:
      - auth
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Nonce'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/passkey-options:
    post:
      operationId: auth_passkey_options_create
      description: Issue the options of a passkey sign-in, with a single-use challenge.
      tags:
      - auth
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeySignInOptions'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/providers:
    get:
      operationId: auth_providers_retrieve
      description: Base of the routes that need no session.
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Providers'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/reset-code:
    post:
      operationId: auth_reset_code_create
      description: Mail a password reset code. The response is the same whether or
        not the account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/reset-password:
    post:
      operationId: auth_reset_password_create
      description: Set a new password with a mailed code, end every session, and start
        a new one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/session:
    post:
      operationId: auth_session_create
      description: Base of the routes that need no session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      tags:
      - auth
      security:
      - session: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /billing/plans:
    get:
      operationId: billing_plans_retrieve
      tags:
      - billing
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanTable'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /billing/purchases:
    post:
      operationId: billing_purchases_create
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /c/{token}:
    get:
      operationId: c_retrieve
      description: 'Return the client page: HTML, or its data when `Accept` prefers
        JSON.'
      parameters:
      - in: query
        name: decisionPage
        schema:
          type: integer
      - in: query
        name: item
        schema:
          type: string
        description: '`<itemType>:<itemId>`. A hidden item gives the home page.'
      - in: query
        name: lang
        schema:
          type: string
          enum:
          - en
          - hi
      - in: path
        name: token
        schema:
          type: string
        required: true
      - in: query
        name: visitPage
        schema:
          type: integer
      tags:
      - c
      responses:
        '200':
          content:
            text/html:
              schema:
                type: string
            application/json:
              schema:
                $ref: '#/components/schemas/ClientPage'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /c/{token}/media/{id}/{variant}:
    get:
      operationId: c_media_retrieve
      description: Return a copy of an image that the client page shows.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: token
        schema:
          type: string
        required: true
      - in: path
        name: variant
        schema:
          type: string
        required: true
      tags:
      - c
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /c/{token}/photos:
    post:
      operationId: c_photos_create
      description: Add a client's photo to an item or a visit.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - c
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ClientUploadRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientWriteResult'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /c/{token}/pin-comments:
    post:
      operationId: c_pin_comments_create
      description: Pin a comment, with an optional photo, to a page of a revision.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - c
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientPinRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ClientPinRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientWriteResult'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /c/{token}/respond:
    post:
      operationId: c_respond_create
      description: 'Approve an item or request a change. 409: `newer_version_exists`
        or `already_decided`.'
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - c
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientResponseRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientWriteResult'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /c/{token}/todos/{id}:
    post:
      operationId: c_todos_create
      description: Mark a to-do as done or not done.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - c
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientTodoChangeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientWriteResult'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /decisions:
    get:
      operationId: decisions_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - decisions
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDecisionList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /device:
    get:
      operationId: device_retrieve
      description: The push token and alert setting of the request's session.
      tags:
      - device
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertSettings'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: device_update
      description: The push token and alert setting of the request's session.
      tags:
      - device
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRegistrationRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertSettings'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: device_destroy
      description: The push token and alert setting of the request's session.
      tags:
      - device
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertSettings'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /drawings:
    get:
      operationId: drawings_list
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - drawings
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDrawingList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: drawings_create
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - drawings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DrawingRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Drawing'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /drawings/{id}:
    get:
      operationId: drawings_retrieve
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - drawings
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Drawing'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: drawings_partial_update
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - drawings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDrawingRequest'
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Drawing'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: drawings_destroy
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - drawings
      security:
      - session: []
      responses:
        '200':
          description: The record is deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events:
    get:
      operationId: events_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - events
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEventList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{id}/read:
    post:
      operationId: events_read_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/read-all:
    post:
      operationId: events_read_all_create
      tags:
      - events
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/unread-count:
    get:
      operationId: events_unread_count_retrieve
      tags:
      - events
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports:
    get:
      operationId: exports_list
      description: A project's ZIP. The owner can export on every plan, also an archived
        or read-only project.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - exports
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedExportList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: exports_create
      description: A project's ZIP. The owner can export on every plan, also an archived
        or read-only project.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - exports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExportRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports/{id}:
    get:
      operationId: exports_retrieve
      description: A project's ZIP. The owner can export on every plan, also an archived
        or read-only project.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports/{id}/download:
    get:
      operationId: exports_download_retrieve
      description: A project's ZIP. The owner can export on every plan, also an archived
        or read-only project.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - session: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /extra-work:
    get:
      operationId: extra_work_list
      description: Changes to a project's cost and time that the client approves.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - extra-work
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedExtraWorkList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: extra_work_create
      description: Changes to a project's cost and time that the client approves.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - extra-work
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExtraWorkRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExtraWork'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /extra-work/{id}:
    get:
      operationId: extra_work_retrieve
      description: Changes to a project's cost and time that the client approves.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - extra-work
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExtraWork'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: extra_work_partial_update
      description: Changes to a project's cost and time that the client approves.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - extra-work
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedExtraWorkRequest'
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExtraWork'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: extra_work_destroy
      description: Changes to a project's cost and time that the client approves.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - extra-work
      security:
      - session: []
      responses:
        '200':
          description: The record is deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /extra-work/{id}/record-decision:
    post:
      operationId: extra_work_record_decision_create
      description: Changes to a project's cost and time that the client approves.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - extra-work
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordedDecisionRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExtraWork'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /extra-work/{id}/revise:
    post:
      operationId: extra_work_revise_create
      description: Changes to a project's cost and time that the client approves.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - extra-work
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemVersionRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExtraWork'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /extra-work/{id}/send:
    post:
      operationId: extra_work_send_create
      description: Changes to a project's cost and time that the client approves.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - extra-work
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemVersionRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExtraWork'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /extra-work/summary:
    get:
      operationId: extra_work_summary_retrieve
      description: Changes to a project's cost and time that the client approves.
      parameters:
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - extra-work
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExtraWorkSummary'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fees:
    get:
      operationId: fees_list
      description: The owner reads on any plan, and writes on a plan with fees.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - fees
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFeeStageList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: fees_create
      description: The owner reads on any plan, and writes on a plan with fees.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - fees
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeeStageRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeStage'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fees/{id}:
    get:
      operationId: fees_retrieve
      description: The owner reads on any plan, and writes on a plan with fees.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fees
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeStage'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: fees_partial_update
      description: The owner reads on any plan, and writes on a plan with fees.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fees
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFeeStageRequest'
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeStage'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: fees_destroy
      description: The owner reads on any plan, and writes on a plan with fees.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fees
      security:
      - session: []
      responses:
        '200':
          description: The record is deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fees/summary:
    get:
      operationId: fees_summary_retrieve
      description: The owner reads on any plan, and writes on a plan with fees.
      parameters:
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fees
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeSummary'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: health_retrieve
      description: 'Query the database. 503: `database_unavailable`.'
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /insights:
    get:
      operationId: insights_retrieve
      parameters:
      - in: query
        name: days
        schema:
          enum:
          - 30
          - 90
          - 365
          type: integer
          x-spec-enum-id: e9b2ed449ea4c0bb
          default: 30
      tags:
      - insights
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Insights'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media:
    post:
      operationId: media_create
      description: |-
        Base of a collection that belongs to the member's studio.

        `queryset` carries the annotations that the serializer reads, and `studio_lookup` leads to the studio.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/{id}:
    delete:
      operationId: media_destroy
      description: |-
        Base of a collection that belongs to the member's studio.

        `queryset` carries the annotations that the serializer reads, and `studio_lookup` leads to the studio.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - session: []
      responses:
        '200':
          description: The record is deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/{id}/{variant}:
    get:
      operationId: media_retrieve
      description: Return a copy of an upload. Only drawings and voice notes have
        the variant `original`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: variant
        schema:
          type: string
        required: true
      tags:
      - media
      security:
      - session: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members:
    get:
      operationId: members_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - members
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: members_create
      description: Invite a teammate by mail.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}:
    delete:
      operationId: members_destroy
      description: Cancel an invite or remove a teammate.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - session: []
      responses:
        '200':
          description: The record is deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}/resend-invite:
    post:
      operationId: members_resend_invite_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}/transfer-ownership:
    post:
      operationId: members_transfer_ownership_create
      description: Make this teammate the owner, and the caller a teammate.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /overview:
    get:
      operationId: overview_retrieve
      tags:
      - overview
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Overview'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /overview/changed-projects:
    get:
      operationId: overview_changed_projects_list
      description: All rows of one Overview section.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - overview
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOverviewRowList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /overview/fees:
    get:
      operationId: overview_fees_list
      description: All rows of one Overview section.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - overview
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOverviewRowList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /overview/recent-visits:
    get:
      operationId: overview_recent_visits_list
      description: All rows of one Overview section.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - overview
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOverviewRowList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /overview/unvisited-sites:
    get:
      operationId: overview_unvisited_sites_list
      description: All rows of one Overview section.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - overview
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOverviewRowList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /overview/waiting-on-clients:
    get:
      operationId: overview_waiting_on_clients_list
      description: All rows of one Overview section.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - overview
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOverviewRowList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payments:
    get:
      operationId: payments_list
      description: The owner reads on any plan, and writes on a plan with fees.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - payments
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPaymentList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: payments_create
      description: The owner reads on any plan, and writes on a plan with fees.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payments/{id}:
    get:
      operationId: payments_retrieve
      description: The owner reads on any plan, and writes on a plan with fees.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payments/{id}/void:
    post:
      operationId: payments_void_create
      description: The owner reads on any plan, and writes on a plan with fees.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VoidPaymentRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pin-comments:
    get:
      operationId: pin_comments_list
      description: A client creates a pin comment on their link. The studio can only
        answer it.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - pin-comments
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPinCommentList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pin-comments/{id}:
    get:
      operationId: pin_comments_retrieve
      description: A client creates a pin comment on their link. The studio can only
        answer it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pin-comments
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PinComment'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: pin_comments_partial_update
      description: A client creates a pin comment on their link. The studio can only
        answer it.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pin-comments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPinCommentRequest'
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PinComment'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects:
    get:
      operationId: projects_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - projects
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProjectList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: projects_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProjectRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{id}:
    get:
      operationId: projects_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: projects_partial_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProjectRequest'
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: projects_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: name
        schema:
          type: string
          minLength: 1
        description: The name as the owner typed it to confirm the deletion.
        required: true
      tags:
      - projects
      security:
      - session: []
      responses:
        '200':
          description: The record is deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{id}/archive:
    post:
      operationId: projects_archive_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{id}/disable-link:
    post:
      operationId: projects_disable_link_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{id}/enable-link:
    post:
      operationId: projects_enable_link_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{id}/regenerate-link:
    post:
      operationId: projects_regenerate_link_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{id}/restore:
    post:
      operationId: projects_restore_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /queries:
    get:
      operationId: queries_list
      description: Questions from the site. A query is answered while its `answer`
        is not empty.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - queries
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSiteQueryList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: queries_create
      description: Questions from the site. A query is answered while its `answer`
        is not empty.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - queries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SiteQueryRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SiteQuery'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /queries/{id}:
    get:
      operationId: queries_retrieve
      description: Questions from the site. A query is answered while its `answer`
        is not empty.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queries
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SiteQuery'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: queries_partial_update
      description: Questions from the site. A query is answered while its `answer`
        is not empty.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSiteQueryRequest'
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SiteQuery'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: queries_destroy
      description: Questions from the site. A query is answered while its `answer`
        is not empty.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queries
      security:
      - session: []
      responses:
        '200':
          description: The record is deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /register-entries:
    get:
      operationId: register_entries_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - register-entries
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRegisterEntryList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /revisions:
    get:
      operationId: revisions_list
      description: A collection whose items a client decides on.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - revisions
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRevisionList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: revisions_create
      description: A collection whose items a client decides on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - revisions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RevisionRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /revisions/{id}:
    get:
      operationId: revisions_retrieve
      description: A collection whose items a client decides on.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - revisions
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: revisions_partial_update
      description: A collection whose items a client decides on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - revisions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRevisionRequest'
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: revisions_destroy
      description: A collection whose items a client decides on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - revisions
      security:
      - session: []
      responses:
        '200':
          description: The record is deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /revisions/{id}/record-decision:
    post:
      operationId: revisions_record_decision_create
      description: A collection whose items a client decides on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - revisions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordedDecisionRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /revisions/{id}/release:
    post:
      operationId: revisions_release_create
      description: A collection whose items a client decides on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - revisions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReleaseRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /revisions/{id}/revise:
    post:
      operationId: revisions_revise_create
      description: A collection whose items a client decides on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - revisions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemVersionRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /revisions/{id}/send:
    post:
      operationId: revisions_send_create
      description: A collection whose items a client decides on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - revisions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemVersionRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /search:
    get:
      operationId: search_retrieve
      parameters:
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
        description: All words must match.
        required: true
      tags:
      - search
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResults'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /snags:
    get:
      operationId: snags_list
      description: Defects found on site, numbered per project.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - snags
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSnagList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: snags_create
      description: Defects found on site, numbered per project.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - snags
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SnagRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Snag'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /snags/{id}:
    get:
      operationId: snags_retrieve
      description: Defects found on site, numbered per project.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - snags
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Snag'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: snags_partial_update
      description: Defects found on site, numbered per project.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - snags
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSnagRequest'
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Snag'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: snags_destroy
      description: Defects found on site, numbered per project.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - snags
      security:
      - session: []
      responses:
        '200':
          description: The record is deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /snags/{id}/close:
    post:
      operationId: snags_close_create
      description: Close an open or fixed snag. Without an "after" photo, respond
        with `after_photo_required`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - snags
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Snag'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /snags/{id}/fix:
    post:
      operationId: snags_fix_create
      description: Mark an open snag as fixed. A closed snag stays closed.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - snags
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Snag'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /snags/{id}/reopen:
    post:
      operationId: snags_reopen_create
      description: Return a fixed or closed snag to open. Its photos stay.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - snags
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Snag'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /specs:
    get:
      operationId: specs_list
      description: Finishes and fittings that the client signs off.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - specs
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSpecList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: specs_create
      description: Finishes and fittings that the client signs off.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - specs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SpecRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Spec'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /specs/{id}:
    get:
      operationId: specs_retrieve
      description: Finishes and fittings that the client signs off.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - specs
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Spec'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: specs_partial_update
      description: Finishes and fittings that the client signs off.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - specs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSpecRequest'
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Spec'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: specs_destroy
      description: Finishes and fittings that the client signs off.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - specs
      security:
      - session: []
      responses:
        '200':
          description: The record is deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /specs/{id}/record-decision:
    post:
      operationId: specs_record_decision_create
      description: Finishes and fittings that the client signs off.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - specs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordedDecisionRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Spec'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /specs/{id}/revise:
    post:
      operationId: specs_revise_create
      description: Finishes and fittings that the client signs off.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - specs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemVersionRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Spec'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /specs/{id}/send:
    post:
      operationId: specs_send_create
      description: Finishes and fittings that the client signs off.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - specs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemVersionRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Spec'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stages:
    get:
      operationId: stages_list
      description: A collection whose items a client decides on.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - stages
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStageList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: stages_create
      description: A collection whose items a client decides on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - stages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StageRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stage'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stages/{id}:
    get:
      operationId: stages_retrieve
      description: A collection whose items a client decides on.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stages
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stage'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: stages_partial_update
      description: A collection whose items a client decides on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedStageRequest'
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stage'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: stages_destroy
      description: A collection whose items a client decides on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stages
      security:
      - session: []
      responses:
        '200':
          description: The record is deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stages/{id}/record-decision:
    post:
      operationId: stages_record_decision_create
      description: A collection whose items a client decides on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordedDecisionRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stage'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stages/{id}/revise:
    post:
      operationId: stages_revise_create
      description: A collection whose items a client decides on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemVersionRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stage'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stages/{id}/send:
    post:
      operationId: stages_send_create
      description: A collection whose items a client decides on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemVersionRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stage'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stages/{id}/start:
    post:
      operationId: stages_start_create
      description: A collection whose items a client decides on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stages
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stage'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /studio:
    post:
      operationId: studio_create
      tags:
      - studio
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StudioRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: studio_partial_update
      tags:
      - studio
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedStudioRequest'
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /studio/join:
    post:
      operationId: studio_join_create
      tags:
      - studio
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinStudioRequest'
        required: true
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /studio/logo:
    delete:
      operationId: studio_logo_destroy
      description: Remove the logo. To set one, send `POST /media` with the `parentType`
        studio.
      tags:
      - studio
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /todos:
    get:
      operationId: todos_list
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - todos
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTodoList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: todos_create
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - todos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TodoRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Todo'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /todos/{id}:
    get:
      operationId: todos_retrieve
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - todos
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Todo'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: todos_partial_update
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - todos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTodoRequest'
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Todo'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: todos_destroy
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - todos
      security:
      - session: []
      responses:
        '200':
          description: The record is deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transcribe:
    post:
      operationId: transcribe_create
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - transcribe
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/RecordingRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceNote'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits:
    get:
      operationId: visits_list
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - visits
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVisitList'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: visits_create
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitRequest'
        required: true
      security:
      - session: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{id}:
    get:
      operationId: visits_retrieve
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: visits_partial_update
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedVisitRequest'
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: visits_destroy
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - session: []
      responses:
        '200':
          description: The record is deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /voice-notes/{id}:
    get:
      operationId: voice_notes_retrieve
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice-notes
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceNote'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: voice_notes_destroy
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice-notes
      security:
      - session: []
      responses:
        '200':
          description: The record is deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /voice-notes/{id}/retry:
    post:
      operationId: voice_notes_retry_create
      description: Scopes, locks, authorises and announces each write. Subclasses
        add rules in the `*_record` hooks.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 200
        description: A request that repeats a member's key succeeds without writing
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice-notes
      security:
      - session: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceNote'
          description: ''
        '208':
          description: The request is a replay, and the record has since been deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedRecord'
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AccountDeletionRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        studioName:
          type: string
          description: Required of an owner, whose studio is deleted too.
          maxLength: 200
    AccountRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        deviceName:
          type: string
          maxLength: 200
        name:
          type: string
          minLength: 1
          maxLength: 200
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - email
      - name
      - password
    AlertSettings:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        alertsOn:
          type: boolean
        availablePlatforms:
          type: array
          items:
            enum:
            - ios
            - android
            type: string
            x-spec-enum-id: f16174730ad20249
      required:
      - alertsOn
      - availablePlatforms
    AppleSignInRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        deviceName:
          type: string
          maxLength: 200
        method:
          enum:
          - apple
          type: string
          x-spec-enum-id: 0d671d0e1fd70878
        identityToken:
          type: string
          minLength: 1
          description: Requested with a nonce from `POST /auth/nonce`, unhashed.
          maxLength: 10000
        authorizationCode:
          type: string
          minLength: 1
          maxLength: 10000
        name:
          type: string
          description: The full name, which Apple returns at the first authorization
            only.
          maxLength: 200
      required:
      - authorizationCode
      - identityToken
      - method
    ClientDecision:
      type: object
      description: Needs the link's path, `/c/<token>`, as `link_path` in its context.
      properties:
        id:
          type: string
          format: uuid
        itemType:
          enum:
          - revision
          - spec
          - extra_work
          - stage
          type: string
          x-spec-enum-id: ea9910829052908c
        itemId:
          type: string
          format: uuid
        itemVersion:
          type: integer
        itemTitle:
          type: string
        outcome:
          enum:
          - approve
          - change
          type: string
          x-spec-enum-id: 73565dac44904a12
        comment:
          type: string
        responderName:
          type: string
        channel:
          enum:
          - client_link
          - in_person
          - whatsapp
          type: string
          x-spec-enum-id: 317dbef45de99015
        recordedByName:
          type: string
        createdAt:
          type: string
          format: date-time
        content:
          type: object
          additionalProperties: {}
          readOnly: true
          description: The item as it was when the decision was made.
        photos:
          type: array
          items:
            $ref: '#/components/schemas/ClientPhoto'
          readOnly: true
      required:
      - channel
      - comment
      - content
      - createdAt
      - id
      - itemId
      - itemTitle
      - itemType
      - itemVersion
      - outcome
      - photos
      - recordedByName
      - responderName
    ClientDrawingPage:
      type: object
      description: Needs the link's path, `/c/<token>`, as `link_path` in its context.
      properties:
        width:
          type: integer
        height:
          type: integer
        previewUrl:
          type: string
          readOnly: true
        zoomUrl:
          type: string
          readOnly: true
      required:
      - height
      - previewUrl
      - width
      - zoomUrl
    ClientHomePage:
      type: object
      description: Needs the link's path, `/c/<token>`, as `link_path` in its context.
      properties:
        studio:
          $ref: '#/components/schemas/ClientStudio'
        project:
          $ref: '#/components/schemas/ClientProject'
        coverUrl:
          type: string
          nullable: true
          readOnly: true
          description: A small crop for phones.
        largeCoverUrl:
          type: string
          nullable: true
          readOnly: true
        currentStage:
          allOf:
          - $ref: '#/components/schemas/CurrentStage'
          nullable: true
          readOnly: true
        pendingItems:
          type: array
          items:
            $ref: '#/components/schemas/ClientItem'
        stages:
          type: array
          items:
            $ref: '#/components/schemas/ClientStage'
        todos:
          type: array
          items:
            $ref: '#/components/schemas/ClientLinkTodo'
        visits:
          type: array
          items:
            $ref: '#/components/schemas/ClientVisit'
        nextVisitPage:
          type: integer
          nullable: true
        decisions:
          type: array
          items:
            $ref: '#/components/schemas/ClientDecision'
        nextDecisionPage:
          type: integer
          nullable: true
      required:
      - coverUrl
      - currentStage
      - decisions
      - largeCoverUrl
      - nextDecisionPage
      - nextVisitPage
      - pendingItems
      - project
      - stages
      - studio
      - todos
      - visits
    ClientItem:
      type: object
      description: Needs the link's path, `/c/<token>`, as `link_path` in its context.
      properties:
        id:
          type: string
          format: uuid
        photos:
          type: array
          items:
            $ref: '#/components/schemas/ClientPhoto'
          readOnly: true
        itemType:
          enum:
          - revision
          - spec
          - extra_work
          - stage
          type: string
          x-spec-enum-id: ea9910829052908c
        itemVersion:
          type: integer
        itemTitle:
          type: string
        approvalStatus:
          enum:
          - draft
          - sent
          - approved
          - change_requested
          - superseded
          type: string
          x-spec-enum-id: 5336eef524de8168
        sentAt:
          type: string
          format: date-time
          nullable: true
        content:
          type: object
          additionalProperties: {}
          readOnly: true
          description: The values that a decision's snapshot stores.
        previewUrl:
          type: string
          nullable: true
          readOnly: true
      required:
      - approvalStatus
      - content
      - id
      - itemTitle
      - itemType
      - itemVersion
      - photos
      - previewUrl
      - sentAt
    ClientItemPage:
      type: object
      description: Needs the link's path, `/c/<token>`, as `link_path` in its context.
      properties:
        studio:
          $ref: '#/components/schemas/ClientStudio'
        project:
          $ref: '#/components/schemas/ClientProject'
        item:
          $ref: '#/components/schemas/ClientItem'
        decisions:
          type: array
          items:
            $ref: '#/components/schemas/ClientDecision'
        revisions:
          type: array
          items:
            $ref: '#/components/schemas/ClientRevision'
          description: The drawing's sent revisions, newest first.
        pages:
          type: array
          items:
            $ref: '#/components/schemas/ClientDrawingPage'
        pinComments:
          type: array
          items:
            $ref: '#/components/schemas/ClientPinComment'
      required:
      - decisions
      - item
      - pages
      - pinComments
      - project
      - revisions
      - studio
    ClientLinkTodo:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        stageTitle:
          type: string
        text:
          type: string
        done:
          type: boolean
      required:
      - done
      - id
      - stageTitle
      - text
    ClientPage:
      oneOf:
      - $ref: '#/components/schemas/ClientHomePage'
      - $ref: '#/components/schemas/ClientItemPage'
      - $ref: '#/components/schemas/ClientVisitPage'
    ClientPhoto:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - processing
          - ready
          - failed
          type: string
          x-spec-enum-id: d38f72457ef869fc
        clientName:
          type: string
          description: Who added the photo on the link; empty for the studio's.
        url:
          type: string
        mediumUrl:
          type: string
        thumbnailUrl:
          type: string
      required:
      - clientName
      - id
      - mediumUrl
      - status
      - thumbnailUrl
      - url
    ClientPinComment:
      type: object
      description: Needs the link's path, `/c/<token>`, as `link_path` in its context.
      properties:
        id:
          type: string
          format: uuid
        photos:
          type: array
          items:
            $ref: '#/components/schemas/ClientPhoto'
          readOnly: true
        number:
          type: integer
        pageIndex:
          type: integer
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        text:
          type: string
        author:
          type: string
        answer:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - answer
      - author
      - createdAt
      - id
      - number
      - pageIndex
      - photos
      - text
      - x
      - y
    ClientPinRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        responderName:
          type: string
          minLength: 1
          maxLength: 200
        id:
          type: string
          format: uuid
          description: A request that repeats an id succeeds without writing again.
        revisionId:
          type: string
          format: uuid
        pageIndex:
          type: integer
          minimum: 0
        x:
          type: number
          format: double
          maximum: 1
          minimum: 0
        y:
          type: number
          format: double
          maximum: 1
          minimum: 0
        text:
          type: string
          minLength: 1
          maxLength: 10000
        file:
          type: string
          format: binary
      required:
      - pageIndex
      - responderName
      - revisionId
      - text
      - x
      - y
    ClientProject:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        name:
          type: string
        isReadOnly:
          type: boolean
          readOnly: true
      required:
      - isReadOnly
      - name
    ClientResponseRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        responderName:
          type: string
          minLength: 1
          maxLength: 200
        id:
          type: string
          format: uuid
          description: A request that repeats an id succeeds without writing again.
        itemVersion:
          type: integer
          maximum: 2147483647
          minimum: 1
        decision:
          enum:
          - approve
          - change
          type: string
          x-spec-enum-id: 73565dac44904a12
        comment:
          type: string
          maxLength: 10000
        itemType:
          enum:
          - revision
          - spec
          - extra_work
          - stage
          type: string
          x-spec-enum-id: ea9910829052908c
        itemId:
          type: string
          format: uuid
      required:
      - decision
      - itemId
      - itemType
      - itemVersion
      - responderName
    ClientRevision:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
        approvalStatus:
          enum:
          - draft
          - sent
          - approved
          - change_requested
          - superseded
          type: string
          x-spec-enum-id: 5336eef524de8168
      required:
      - approvalStatus
      - id
      - label
    ClientStage:
      type: object
      description: Needs the link's path, `/c/<token>`, as `link_path` in its context.
      properties:
        id:
          type: string
          format: uuid
        photos:
          type: array
          items:
            $ref: '#/components/schemas/ClientPhoto'
          readOnly: true
        title:
          type: string
        area:
          type: string
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
        status:
          enum:
          - planned
          - in_progress
          - awaiting_signoff
          - signed_off
          type: string
          x-spec-enum-id: cf8aa0a4d83859fd
      required:
      - area
      - endDate
      - id
      - photos
      - startDate
      - status
      - title
    ClientStudio:
      type: object
      description: Needs the link's path, `/c/<token>`, as `link_path` in its context.
      properties:
        name:
          type: string
        logoUrl:
          type: string
          nullable: true
          readOnly: true
        language:
          enum:
          - en
          - hi
          type: string
          x-spec-enum-id: 71abefaf1723c6a1
        timeZone:
          type: string
      required:
      - language
      - logoUrl
      - name
      - timeZone
    ClientTodoChangeRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        responderName:
          type: string
          minLength: 1
          maxLength: 200
        done:
          type: boolean
      required:
      - done
      - responderName
    ClientUploadRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        responderName:
          type: string
          minLength: 1
          maxLength: 200
        id:
          type: string
          format: uuid
          description: A request that repeats an id succeeds without writing again.
        itemType:
          enum:
          - revision
          - spec
          - extra_work
          - stage
          - visit
          type: string
          x-spec-enum-id: 8b6320c857844124
        itemId:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
      - itemId
      - itemType
      - responderName
    ClientVisit:
      type: object
      description: Needs the link's path, `/c/<token>`, as `link_path` in its context.
      properties:
        id:
          type: string
          format: uuid
        photos:
          type: array
          items:
            $ref: '#/components/schemas/ClientPhoto'
          readOnly: true
        date:
          type: string
          format: date
        note:
          type: string
        verified:
          type: boolean
        authorName:
          type: string
      required:
      - authorName
      - date
      - id
      - note
      - photos
      - verified
    ClientVisitPage:
      type: object
      description: Needs the link's path, `/c/<token>`, as `link_path` in its context.
      properties:
        studio:
          $ref: '#/components/schemas/ClientStudio'
        project:
          $ref: '#/components/schemas/ClientProject'
        visit:
          $ref: '#/components/schemas/ClientVisit'
      required:
      - project
      - studio
      - visit
    ClientWriteResult:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    CurrentStage:
      type: object
      description: The first stage that is not signed off, or the last one when `isComplete`.
        `number` starts at 1.
      properties:
        title:
          type: string
        number:
          type: integer
        stageCount:
          type: integer
        isComplete:
          type: boolean
      required:
      - isComplete
      - number
      - stageCount
      - title
    Decision:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        itemType:
          enum:
          - revision
          - spec
          - extra_work
          - stage
          type: string
          x-spec-enum-id: ea9910829052908c
        itemId:
          type: string
          format: uuid
        itemVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        itemTitle:
          type: string
        outcome:
          enum:
          - approve
          - change
          type: string
          x-spec-enum-id: 73565dac44904a12
        comment:
          type: string
          maxLength: 10000
        responderName:
          type: string
          maxLength: 200
        channel:
          enum:
          - client_link
          - in_person
          - whatsapp
          type: string
          x-spec-enum-id: 317dbef45de99015
        recordedByName:
          type: string
          maxLength: 200
        sentAt:
          type: string
          format: date-time
          nullable: true
        snapshot:
          type: object
          additionalProperties: {}
        photos:
          type: array
          items:
            $ref: '#/components/schemas/SnapshotPhoto'
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - channel
      - comment
      - createdAt
      - id
      - itemId
      - itemTitle
      - itemType
      - itemVersion
      - outcome
      - photos
      - projectId
      - recordedByName
      - responderName
      - sentAt
      - snapshot
    DecisionBucket:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
        approvedCount:
          type: integer
        changeRequestedCount:
          type: integer
        signedOffCount:
          type: integer
          description: The approvals that signed off a stage.
      required:
      - approvedCount
      - changeRequestedCount
      - endDate
      - signedOffCount
      - startDate
    DecisionInsights:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        approvedCount:
          type: integer
        changeRequestedCount:
          type: integer
        signedOffCount:
          type: integer
          description: The approvals that signed off a stage.
        medianResponseHours:
          type: number
          format: double
          nullable: true
          description: From sending to the decision.
        series:
          type: array
          items:
            $ref: '#/components/schemas/DecisionBucket'
      required:
      - approvedCount
      - changeRequestedCount
      - medianResponseHours
      - series
      - signedOffCount
    DeletedRecord:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        isDeleted:
          type: boolean
      required:
      - id
      - isDeleted
    DeviceRegistrationRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: f16174730ad20249
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[A-Za-z0-9_:-]+$
        alertsOn:
          type: boolean
      required:
      - alertsOn
      - platform
      - token
    Drawing:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        createdByName:
          type: string
          readOnly: true
        updatedByName:
          type: string
          readOnly: true
        title:
          type: string
          maxLength: 200
        number:
          type: string
          maxLength: 50
        currentRevisionId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - createdAt
      - createdByName
      - currentRevisionId
      - id
      - number
      - projectId
      - title
      - updatedAt
      - updatedByName
    DrawingRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        number:
          type: string
          maxLength: 50
      required:
      - projectId
      - title
    Error:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - fieldErrors
      - message
    Event:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        projectName:
          type: string
        type:
          enum:
          - approved
          - change_requested
          - comment_added
          - photo_added
          - todo_done
          type: string
          x-spec-enum-id: bd77103bbbbcf193
        refType:
          enum:
          - revision
          - spec
          - extra_work
          - stage
          - visit
          type: string
          x-spec-enum-id: 8b6320c857844124
        refId:
          type: string
          format: uuid
        refTitle:
          type: string
        drawingId:
          type: string
          format: uuid
          nullable: true
          description: The drawing of the revision that `refId` names; null for other
            items.
        actor:
          type: string
          maxLength: 200
        text:
          type: string
        read:
          type: boolean
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - actor
      - createdAt
      - drawingId
      - id
      - projectId
      - projectName
      - read
      - refId
      - refTitle
      - refType
      - text
      - type
    Export:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          enum:
          - processing
          - ready
          - failed
          type: string
          x-spec-enum-id: d38f72457ef869fc
          readOnly: true
        fileName:
          type: string
          readOnly: true
        byteCount:
          type: integer
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        projectId:
          type: string
          format: uuid
        downloadUrl:
          type: string
          nullable: true
          readOnly: true
          description: Null until `status` is `ready`.
        expiresAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - byteCount
      - createdAt
      - downloadUrl
      - expiresAt
      - fileName
      - id
      - projectId
      - status
    ExportRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        projectId:
          type: string
          format: uuid
      required:
      - projectId
    ExtraWork:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        createdByName:
          type: string
          readOnly: true
        updatedByName:
          type: string
          readOnly: true
        status:
          enum:
          - draft
          - sent
          - approved
          - change_requested
          type: string
          x-spec-enum-id: 1f74f59c9a3fc2dd
          readOnly: true
        approvalStatus:
          enum:
          - draft
          - sent
          - approved
          - change_requested
          - superseded
          type: string
          x-spec-enum-id: 5336eef524de8168
          readOnly: true
        itemVersion:
          type: integer
          readOnly: true
        sentAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        description:
          type: string
          maxLength: 10000
        cost:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          description: Zero for work that only adds time; negative for a credit to
            the client.
        days:
          type: integer
          maximum: 3650
          minimum: 0
        clientComment:
          type: string
          readOnly: true
          description: The comment of the decision on this `itemVersion`.
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
          readOnly: true
      required:
      - approvalStatus
      - clientComment
      - cost
      - createdAt
      - createdByName
      - days
      - description
      - id
      - itemVersion
      - photos
      - projectId
      - sentAt
      - status
      - updatedAt
      - updatedByName
    ExtraWorkRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        description:
          type: string
          minLength: 1
          maxLength: 10000
        cost:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          description: Zero for work that only adds time; negative for a credit to
            the client.
        days:
          type: integer
          maximum: 3650
          minimum: 0
      required:
      - cost
      - description
      - projectId
    ExtraWorkSummary:
      type: object
      description: Totals of the approved items, and of the sent items that wait for
        a decision. Credits are deducted.
      properties:
        projectId:
          type: string
          format: uuid
        approvedCount:
          type: integer
        approvedCost:
          type: string
          format: decimal
        approvedDays:
          type: integer
        waitingCount:
          type: integer
        waitingCost:
          type: string
          format: decimal
        waitingDays:
          type: integer
      required:
      - approvedCost
      - approvedCount
      - approvedDays
      - projectId
      - waitingCost
      - waitingCount
      - waitingDays
    FeeBucket:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
        receivedAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        dueAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
          description: The fees that fell due, paid or not.
      required:
      - dueAmount
      - endDate
      - receivedAmount
      - startDate
    FeeInsights:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        receivedAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        dueAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
          description: The fees that fell due, paid or not.
        outstandingAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
          description: Today's balance of all active projects.
        overdueAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
          description: The overdue part of `outstandingAmount`.
        series:
          type: array
          items:
            $ref: '#/components/schemas/FeeBucket'
      required:
      - dueAmount
      - outstandingAmount
      - overdueAmount
      - receivedAmount
      - series
    FeeStage:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        createdByName:
          type: string
          readOnly: true
        updatedByName:
          type: string
          readOnly: true
        title:
          type: string
          maxLength: 200
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        dueDate:
          type: string
          format: date
        paidAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        balance:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        isOverdue:
          type: boolean
          readOnly: true
        overdueDays:
          type: integer
          readOnly: true
      required:
      - amount
      - balance
      - createdAt
      - createdByName
      - dueDate
      - id
      - isOverdue
      - overdueDays
      - paidAmount
      - projectId
      - title
      - updatedAt
      - updatedByName
    FeeStageRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        dueDate:
          type: string
          format: date
      required:
      - amount
      - dueDate
      - projectId
      - title
    FeeSummary:
      type: object
      description: Sums over fee stages. They can have more digits than one amount.
      properties:
        total:
          type: string
          format: decimal
        paid:
          type: string
          format: decimal
        balance:
          type: string
          format: decimal
        overdue:
          type: string
          format: decimal
      required:
      - balance
      - overdue
      - paid
      - total
    GoogleSignInRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        deviceName:
          type: string
          maxLength: 200
        method:
          enum:
          - google
          type: string
          x-spec-enum-id: 6ad05742f68a2748
        identityToken:
          type: string
          minLength: 1
          description: Google's `idToken`.
          maxLength: 10000
      required:
      - identityToken
      - method
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Identity:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        provider:
          enum:
          - apple
          - google
          type: string
          x-spec-enum-id: 760ca6bbaa2d822d
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - email
      - id
      - provider
    Insights:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        period:
          $ref: '#/components/schemas/InsightsPeriod'
        progress:
          $ref: '#/components/schemas/ProgressInsights'
        decisions:
          $ref: '#/components/schemas/DecisionInsights'
        visits:
          $ref: '#/components/schemas/VisitInsights'
        fees:
          allOf:
          - $ref: '#/components/schemas/FeeInsights'
          nullable: true
          description: Null for a teammate.
      required:
      - decisions
      - fees
      - period
      - progress
      - visits
    InsightsPeriod:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
        days:
          type: integer
        bucketSize:
          enum:
          - day
          - week
          - month
          type: string
          x-spec-enum-id: 079acb62755ca2a7
      required:
      - bucketSize
      - days
      - endDate
      - startDate
    Invite:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        expiresAt:
          type: string
          format: date-time
        isExpired:
          type: boolean
        mailStatus:
          enum:
          - sending
          - sent
          - failed
          type: string
          x-spec-enum-id: 7df291210d30f7b2
      required:
      - expiresAt
      - isExpired
      - mailStatus
    InviteRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        expiresAt:
          type: string
          format: date-time
        isExpired:
          type: boolean
        mailStatus:
          enum:
          - sending
          - sent
          - failed
          type: string
          x-spec-enum-id: 7df291210d30f7b2
      required:
      - expiresAt
      - isExpired
    ItemVersionRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        itemVersion:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - itemVersion
    JoinStudioRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - code
    Me:
      type: object
      description: The signed-in account. All but `user` and `isReadOnly` are null
        until it creates or joins a studio.
      properties:
        user:
          $ref: '#/components/schemas/User'
        memberId:
          type: string
          format: uuid
          nullable: true
        role:
          enum:
          - owner
          - teammate
          - null
          type: string
          x-spec-enum-id: 4ced6f4ae7442fbe
          nullable: true
        studio:
          allOf:
          - $ref: '#/components/schemas/Studio'
          nullable: true
        plan:
          allOf:
          - $ref: '#/components/schemas/Plan'
          nullable: true
        isReadOnly:
          type: boolean
      required:
      - isReadOnly
      - memberId
      - plan
      - role
      - studio
      - user
    Member:
      type: object
      description: A member of the studio. Until an invite is accepted, `name` is
        empty and `invite` is not null.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          readOnly: true
        email:
          type: string
          format: email
          maxLength: 254
        role:
          enum:
          - owner
          - teammate
          type: string
          x-spec-enum-id: 4ced6f4ae7442fbe
          readOnly: true
        status:
          enum:
          - invited
          - active
          - removed
          type: string
          x-spec-enum-id: c6276b47b99047c9
          readOnly: true
        invite:
          allOf:
          - $ref: '#/components/schemas/Invite'
          readOnly: true
          nullable: true
        isReadOnly:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - email
      - id
      - invite
      - isReadOnly
      - name
      - role
      - status
      - updatedAt
    MemberRequest:
      type: object
      description: A member of the studio. Until an invite is accepted, `name` is
        empty and `invite` is not null.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    NewIdentityRequest:
      oneOf:
      - $ref: '#/components/schemas/AppleSignInRequest'
      - $ref: '#/components/schemas/GoogleSignInRequest'
      discriminator:
        propertyName: method
        mapping:
          apple: '#/components/schemas/AppleSignInRequest'
          google: '#/components/schemas/GoogleSignInRequest'
    NewPasskeyRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        credential:
          type: object
          additionalProperties: {}
          description: WebAuthn's RegistrationResponseJSON, unchanged.
        name:
          type: string
          description: Defaults to the session's device name.
          maxLength: 200
      required:
      - credential
    Nonce:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        nonce:
          type: string
      required:
      - nonce
    Overview:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        today:
          type: string
          format: date
          description: The date in the studio's time zone.
        projectCount:
          type: integer
          description: Includes archived projects, unlike the sections.
        overdueAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
          nullable: true
          description: Null for a teammate.
        waitingOnClients:
          $ref: '#/components/schemas/OverviewSection'
        recentVisits:
          $ref: '#/components/schemas/OverviewSection'
        unvisitedSites:
          $ref: '#/components/schemas/OverviewSection'
        fees:
          allOf:
          - $ref: '#/components/schemas/OverviewSection'
          nullable: true
          description: Unpaid fees. Null for a teammate.
        changedProjects:
          $ref: '#/components/schemas/OverviewSection'
      required:
      - changedProjects
      - fees
      - overdueAmount
      - projectCount
      - recentVisits
      - today
      - unvisitedSites
      - waitingOnClients
    OverviewRow:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        type:
          enum:
          - revision
          - spec
          - extra_work
          - stage
          - visit
          - fee
          - project
          type: string
          x-spec-enum-id: dbe56ec438641dd5
        id:
          type: string
          format: uuid
        title:
          type: string
          description: Empty for a visit without a note.
        projectId:
          type: string
          format: uuid
        projectName:
          type: string
        drawingId:
          type: string
          format: uuid
          nullable: true
          description: Set for a revision.
        date:
          type: string
          format: date
          nullable: true
          description: When the item was sent, visited, due or changed. Null for a
            site that has no visit.
        ageDays:
          type: integer
          description: Days since `date`, negative before it; for a site that has
            no visit, since its creation.
        thumbnailUrl:
          type: string
          nullable: true
        verified:
          type: boolean
          description: True only for a verified visit.
        balance:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
          nullable: true
          description: Set for a fee.
        isOverdue:
          type: boolean
          description: True only for an overdue fee.
      required:
      - ageDays
      - balance
      - date
      - drawingId
      - id
      - isOverdue
      - projectId
      - projectName
      - thumbnailUrl
      - title
      - type
      - verified
    OverviewSection:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        count:
          type: integer
          description: The number of rows in the whole section.
        rows:
          type: array
          items:
            $ref: '#/components/schemas/OverviewRow'
          description: The first rows.
      required:
      - count
      - rows
    PaginatedDecisionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Decision'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedDrawingList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Drawing'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedEventList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Event'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedExportList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Export'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedExtraWorkList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ExtraWork'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedFeeStageList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FeeStage'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedMemberList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedOverviewRowList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OverviewRow'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedPaymentList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedPinCommentList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PinComment'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedProjectList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Project'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedRegisterEntryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RegisterEntry'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedRevisionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Revision'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedSessionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Session'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedSiteQueryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SiteQuery'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedSnagList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Snag'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedSpecList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Spec'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedStageList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Stage'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedTodoList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Todo'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedVisitList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Passkey:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        createdAt:
          type: string
          format: date-time
          readOnly: true
        lastUsedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - id
      - lastUsedAt
      - name
    PasskeyAlgorithm:
      type: object
      properties:
        type:
          type: string
        alg:
          type: integer
      required:
      - alg
      - type
    PasskeyDescriptor:
      type: object
      properties:
        type:
          type: string
        id:
          type: string
      required:
      - id
      - type
    PasskeyRegistrationOptions:
      type: object
      properties:
        challenge:
          type: string
        rp:
          $ref: '#/components/schemas/PasskeyRelyingParty'
        user:
          $ref: '#/components/schemas/PasskeyUser'
        pubKeyCredParams:
          type: array
          items:
            $ref: '#/components/schemas/PasskeyAlgorithm'
        excludeCredentials:
          type: array
          items:
            $ref: '#/components/schemas/PasskeyDescriptor'
        authenticatorSelection:
          $ref: '#/components/schemas/PasskeySelection'
        attestation:
          type: string
        timeout:
          type: integer
      required:
      - attestation
      - authenticatorSelection
      - challenge
      - excludeCredentials
      - pubKeyCredParams
      - rp
      - timeout
      - user
    PasskeyRelyingParty:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
      required:
      - id
      - name
    PasskeySelection:
      type: object
      properties:
        residentKey:
          type: string
        requireResidentKey:
          type: boolean
        userVerification:
          type: string
      required:
      - requireResidentKey
      - residentKey
      - userVerification
    PasskeySignInOptions:
      type: object
      properties:
        challenge:
          type: string
        rpId:
          type: string
        allowCredentials:
          type: array
          items:
            type: object
            additionalProperties: {}
          maxItems: 0
        userVerification:
          type: string
        timeout:
          type: integer
      required:
      - allowCredentials
      - challenge
      - rpId
      - timeout
      - userVerification
    PasskeySignInRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        deviceName:
          type: string
          maxLength: 200
        method:
          enum:
          - passkey
          type: string
          x-spec-enum-id: 5bd8449d3477ce15
        credential:
          type: object
          additionalProperties: {}
          description: WebAuthn's AuthenticationResponseJSON, unchanged.
      required:
      - credential
      - method
    PasskeyUser:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        displayName:
          type: string
      required:
      - displayName
      - id
      - name
    PasswordChangeRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        currentPassword:
          type: string
          description: Required if `hasPassword`.
          maxLength: 256
        newPassword:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - newPassword
    PasswordResetRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        deviceName:
          type: string
          maxLength: 200
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: The eight digits from the mail.
          maxLength: 200
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - code
      - email
      - password
    PasswordSignInRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        deviceName:
          type: string
          maxLength: 200
        method:
          enum:
          - password
          type: string
          x-spec-enum-id: 08098e0432511af4
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - email
      - method
      - password
    PatchedDrawingRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        number:
          type: string
          maxLength: 50
    PatchedExtraWorkRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        description:
          type: string
          minLength: 1
          maxLength: 10000
        cost:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          description: Zero for work that only adds time; negative for a credit to
            the client.
        days:
          type: integer
          maximum: 3650
          minimum: 0
    PatchedFeeStageRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        dueDate:
          type: string
          format: date
    PatchedPinCommentRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        answer:
          type: string
          maxLength: 10000
    PatchedProjectRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        clientName:
          type: string
          maxLength: 200
        clientWhatsapp:
          type: string
          nullable: true
          maxLength: 40
        address:
          type: string
          maxLength: 1000
        pinLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        pinLng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
    PatchedRevisionRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        drawingId:
          type: string
          format: uuid
        mediaId:
          type: string
          format: uuid
        note:
          type: string
          maxLength: 10000
    PatchedSiteQueryRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        question:
          type: string
          minLength: 1
          maxLength: 10000
        neededBy:
          type: string
          format: date
        answer:
          type: string
          maxLength: 10000
    PatchedSnagRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 500
        assignee:
          type: string
          maxLength: 200
    PatchedSpecRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        code:
          type: string
          maxLength: 50
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 10000
        location:
          type: string
          maxLength: 200
    PatchedStageRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        order:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
          description: Stages sort by `order`, then by `createdAt`. A new stage without
            it goes last.
        title:
          type: string
          minLength: 1
          maxLength: 200
        area:
          type: string
          maxLength: 200
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
    PatchedStudioRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        currency:
          type: string
          minLength: 1
          maxLength: 3
        language:
          enum:
          - en
          - hi
          type: string
          x-spec-enum-id: 71abefaf1723c6a1
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        countryCode:
          type: string
          minLength: 1
          maxLength: 2
    PatchedTodoRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        stageId:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 500
        done:
          type: boolean
    PatchedVisitRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          writeOnly: true
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          writeOnly: true
          nullable: true
        accuracyM:
          type: number
          format: double
          writeOnly: true
          nullable: true
        locatedAt:
          type: string
          format: date-time
          writeOnly: true
          nullable: true
        savedAt:
          type: string
          format: date-time
          nullable: true
        isMocked:
          type: boolean
          writeOnly: true
        date:
          type: string
          format: date
        note:
          type: string
          maxLength: 10000
        showToClient:
          type: boolean
    Payment:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        createdByName:
          type: string
          readOnly: true
        updatedByName:
          type: string
          readOnly: true
        feeStageId:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        paidOn:
          type: string
          format: date
        method:
          enum:
          - bank_transfer
          - upi
          - cheque
          - cash
          - card
          - tax_deducted
          - other
          type: string
          x-spec-enum-id: 21fc0d3d96881c4e
        reference:
          type: string
          maxLength: 200
        receiptNo:
          type: string
          readOnly: true
        voidedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        voidReason:
          type: string
          readOnly: true
      required:
      - amount
      - createdAt
      - createdByName
      - feeStageId
      - id
      - method
      - paidOn
      - projectId
      - receiptNo
      - reference
      - updatedAt
      - updatedByName
      - voidReason
      - voidedAt
    PaymentRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        feeStageId:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        paidOn:
          type: string
          format: date
        method:
          enum:
          - bank_transfer
          - upi
          - cheque
          - cash
          - card
          - tax_deducted
          - other
          type: string
          x-spec-enum-id: 21fc0d3d96881c4e
        reference:
          type: string
          maxLength: 200
      required:
      - amount
      - feeStageId
      - method
      - paidOn
    Photo:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        side:
          enum:
          - before
          - after
          - general
          type: string
          x-spec-enum-id: cda335f73fead854
        status:
          enum:
          - processing
          - ready
          - failed
          type: string
          x-spec-enum-id: d38f72457ef869fc
        uploadedBy:
          enum:
          - studio
          - client
          type: string
          x-spec-enum-id: d66ffc146a38345e
        uploaderName:
          type: string
          maxLength: 200
        url:
          type: string
          readOnly: true
        mediumUrl:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
      required:
      - id
      - mediumUrl
      - side
      - status
      - thumbnailUrl
      - uploadedBy
      - uploaderName
      - url
    PhotoRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        side:
          enum:
          - before
          - after
          - general
          type: string
          x-spec-enum-id: cda335f73fead854
        status:
          enum:
          - processing
          - ready
          - failed
          type: string
          x-spec-enum-id: d38f72457ef869fc
        uploadedBy:
          enum:
          - studio
          - client
          type: string
          x-spec-enum-id: d66ffc146a38345e
        uploaderName:
          type: string
          maxLength: 200
    PinComment:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        createdByName:
          type: string
          readOnly: true
        updatedByName:
          type: string
          readOnly: true
        number:
          type: integer
          readOnly: true
        pageIndex:
          type: integer
          readOnly: true
        x:
          type: number
          format: double
          readOnly: true
        y:
          type: number
          format: double
          readOnly: true
        text:
          type: string
          readOnly: true
        author:
          type: string
          readOnly: true
        revisionId:
          type: string
          format: uuid
          readOnly: true
        drawingId:
          type: string
          format: uuid
          readOnly: true
        answer:
          type: string
          maxLength: 10000
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
          readOnly: true
      required:
      - answer
      - author
      - createdAt
      - createdByName
      - drawingId
      - id
      - number
      - pageIndex
      - photos
      - projectId
      - revisionId
      - text
      - updatedAt
      - updatedByName
      - x
      - y
    Plan:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        name:
          enum:
          - free
          - solo
          - pro
          - studio
          - firm
          type: string
          x-spec-enum-id: 9d4d8b562183182b
        projectLimit:
          type: integer
          nullable: true
        teammateLimit:
          type: integer
        features:
          type: array
          items:
            enum:
            - fees
            - client_link
            - branding
            - teammates
            - voice_notes
            type: string
            x-spec-enum-id: 4afc017d9e065ba4
      required:
      - features
      - name
      - projectLimit
      - teammateLimit
    PlanOffer:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        name:
          enum:
          - free
          - solo
          - pro
          - studio
          - firm
          type: string
          x-spec-enum-id: 9d4d8b562183182b
        projectLimit:
          type: integer
          nullable: true
        teammateLimit:
          type: integer
        features:
          type: array
          items:
            enum:
            - fees
            - client_link
            - branding
            - teammates
            - voice_notes
            type: string
            x-spec-enum-id: 4afc017d9e065ba4
        productId:
          type: string
          nullable: true
      required:
      - features
      - name
      - productId
      - projectLimit
      - teammateLimit
    PlanTable:
      type: object
      description: All plans in ascending order. `subscription` is null unless the
        current plan was bought in a store.
      properties:
        plans:
          type: array
          items:
            $ref: '#/components/schemas/PlanOffer'
        currentPlan:
          enum:
          - free
          - solo
          - pro
          - studio
          - firm
          type: string
          x-spec-enum-id: 9d4d8b562183182b
        usage:
          $ref: '#/components/schemas/PlanUsage'
        subscription:
          allOf:
          - $ref: '#/components/schemas/Subscription'
          nullable: true
        availableStores:
          type: array
          items:
            enum:
            - app_store
            - play_store
            type: string
            x-spec-enum-id: e966ac465f7841ea
      required:
      - availableStores
      - currentPlan
      - plans
      - subscription
      - usage
    PlanUsage:
      type: object
      description: 'What counts against the limits: active projects, and teammates
        with open invites.'
      properties:
        projectCount:
          type: integer
        teammateCount:
          type: integer
      required:
      - projectCount
      - teammateCount
    ProgressInsights:
      type: object
      description: Today's state of the active projects that have stages.
      properties:
        stageCount:
          type: integer
        signedOffCount:
          type: integer
        awaitingSignoffCount:
          type: integer
        signedOffShare:
          type: number
          format: double
          nullable: true
          description: From 0 to 1; null without stages.
        projectCount:
          type: integer
        projects:
          type: array
          items:
            $ref: '#/components/schemas/ProjectProgress'
          description: The most recently changed ones.
      required:
      - awaitingSignoffCount
      - projectCount
      - projects
      - signedOffCount
      - signedOffShare
      - stageCount
    Project:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        clientName:
          type: string
          maxLength: 200
        clientWhatsapp:
          type: string
          nullable: true
          maxLength: 40
        address:
          type: string
          maxLength: 1000
        pinLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        pinLng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        status:
          enum:
          - active
          - archived
          type: string
          x-spec-enum-id: 24483b2c7a978b29
          readOnly: true
        linkEnabled:
          type: boolean
          readOnly: true
        clientToken:
          type: string
          readOnly: true
          nullable: true
        clientLinkUrl:
          type: string
          nullable: true
          readOnly: true
        readOnlyReason:
          enum:
          - project_archived
          - project_over_limit
          - member_over_limit
          - null
          type: string
          x-spec-enum-id: 09f17b81e350debe
          nullable: true
          readOnly: true
        currentStage:
          allOf:
          - $ref: '#/components/schemas/CurrentStage'
          nullable: true
          readOnly: true
        lastVisitDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        waitingCount:
          type: integer
          readOnly: true
        coverUrl:
          type: string
          readOnly: true
          nullable: true
        coverThumbnailUrl:
          type: string
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - address
      - clientLinkUrl
      - clientName
      - clientToken
      - clientWhatsapp
      - coverThumbnailUrl
      - coverUrl
      - createdAt
      - currentStage
      - id
      - lastVisitDate
      - linkEnabled
      - name
      - pinLat
      - pinLng
      - readOnlyReason
      - status
      - updatedAt
      - waitingCount
    ProjectProgress:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        stageCount:
          type: integer
        signedOffCount:
          type: integer
        awaitingSignoffCount:
          type: integer
        signedOffShare:
          type: number
          format: double
          nullable: true
          description: From 0 to 1; null without stages.
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - awaitingSignoffCount
      - id
      - name
      - signedOffCount
      - signedOffShare
      - stageCount
    ProjectRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        clientName:
          type: string
          maxLength: 200
        clientWhatsapp:
          type: string
          nullable: true
          maxLength: 40
        address:
          type: string
          maxLength: 1000
        pinLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        pinLng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
      required:
      - name
    Providers:
      type: object
      description: The sign-in methods to offer on each platform. A client id that
        is not configured is empty.
      properties:
        ios:
          type: array
          items:
            enum:
            - password
            - apple
            - google
            - passkey
            type: string
            x-spec-enum-id: 791cb02ee0a1b443
        android:
          type: array
          items:
            enum:
            - password
            - apple
            - google
            - passkey
            type: string
            x-spec-enum-id: 791cb02ee0a1b443
        googleWebClientId:
          type: string
        googleIosClientId:
          type: string
      required:
      - android
      - googleIosClientId
      - googleWebClientId
      - ios
    PurchaseRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        store:
          enum:
          - app_store
          - play_store
          type: string
          x-spec-enum-id: e966ac465f7841ea
        purchaseToken:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - purchaseToken
      - store
    RecipientRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        company:
          type: string
          default: ''
          maxLength: 200
      required:
      - name
    RecordedDecisionRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        itemVersion:
          type: integer
          maximum: 2147483647
          minimum: 1
        decision:
          enum:
          - approve
          - change
          type: string
          x-spec-enum-id: 73565dac44904a12
        comment:
          type: string
          maxLength: 10000
        responderName:
          type: string
          minLength: 1
          maxLength: 200
        channel:
          enum:
          - in_person
          - whatsapp
          type: string
          x-spec-enum-id: eec715ec11ffb8f2
      required:
      - channel
      - decision
      - itemVersion
      - responderName
    RecordingRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        visitId:
          type: string
          format: uuid
          nullable: true
        file:
          type: string
          format: binary
      required:
      - file
      - id
      - projectId
    RegisterEntry:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        createdByName:
          type: string
          readOnly: true
        updatedByName:
          type: string
          readOnly: true
        revisionId:
          type: string
          format: uuid
        revisionLabel:
          type: string
        drawingId:
          type: string
          format: uuid
        drawingNumber:
          type: string
        drawingTitle:
          type: string
        recipient:
          type: string
          maxLength: 200
        company:
          type: string
          maxLength: 200
        issuedOn:
          type: string
          format: date
        newerLabel:
          type: string
          nullable: true
          description: The label of the revision on site, if that is a later one.
        isOutdated:
          type: boolean
          description: A later revision is released, and this is the last one that
            the recipient was issued.
      required:
      - company
      - createdAt
      - createdByName
      - drawingId
      - drawingNumber
      - drawingTitle
      - id
      - isOutdated
      - issuedOn
      - newerLabel
      - projectId
      - recipient
      - revisionId
      - revisionLabel
      - updatedAt
      - updatedByName
    ReleaseRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        itemVersion:
          type: integer
          maximum: 2147483647
          minimum: 1
        recipients:
          type: array
          items:
            $ref: '#/components/schemas/RecipientRequest'
          maxItems: 50
          minItems: 1
        issuedOn:
          type: string
          format: date
          description: Defaults to today in the studio's time zone.
      required:
      - itemVersion
      - recipients
    ResetCodeRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          enum:
          - en
          - hi
          type: string
          x-spec-enum-id: c5e3864592d25f0f
          description: The mail's language if the account has no studio.
      required:
      - email
    Revision:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        createdByName:
          type: string
          readOnly: true
        updatedByName:
          type: string
          readOnly: true
        status:
          enum:
          - draft
          - sent
          - approved
          - change_requested
          - superseded
          type: string
          x-spec-enum-id: 5336eef524de8168
          readOnly: true
        approvalStatus:
          enum:
          - draft
          - sent
          - approved
          - change_requested
          - superseded
          type: string
          x-spec-enum-id: 5336eef524de8168
          readOnly: true
        itemVersion:
          type: integer
          readOnly: true
        sentAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        drawingId:
          type: string
          format: uuid
        mediaId:
          type: string
          format: uuid
        label:
          type: string
          readOnly: true
        note:
          type: string
          maxLength: 10000
        processingStatus:
          enum:
          - processing
          - ready
          - failed
          type: string
          x-spec-enum-id: d38f72457ef869fc
          readOnly: true
        failureCode:
          type: string
          readOnly: true
          description: Empty unless processing has failed.
        fileName:
          type: string
          readOnly: true
        contentType:
          type: string
          readOnly: true
        byteCount:
          type: integer
          readOnly: true
        sha256:
          type: string
          readOnly: true
        fileUrl:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          nullable: true
          readOnly: true
        pages:
          type: array
          items:
            $ref: '#/components/schemas/RevisionPage'
          readOnly: true
        releasedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        isOnSite:
          type: boolean
          readOnly: true
        canRelease:
          type: boolean
          readOnly: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
          readOnly: true
      required:
      - approvalStatus
      - byteCount
      - canRelease
      - contentType
      - createdAt
      - createdByName
      - drawingId
      - failureCode
      - fileName
      - fileUrl
      - id
      - isOnSite
      - itemVersion
      - label
      - mediaId
      - note
      - pages
      - photos
      - processingStatus
      - projectId
      - releasedAt
      - sentAt
      - sha256
      - status
      - thumbnailUrl
      - updatedAt
      - updatedByName
    RevisionPage:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        width:
          type: integer
          description: Of the zoom image, in pixels.
        height:
          type: integer
          description: Of the zoom image, in pixels.
        previewUrl:
          type: string
        zoomUrl:
          type: string
      required:
      - height
      - previewUrl
      - width
      - zoomUrl
    RevisionRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        drawingId:
          type: string
          format: uuid
        mediaId:
          type: string
          format: uuid
        note:
          type: string
          maxLength: 10000
      required:
      - drawingId
      - mediaId
    SearchResult:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        type:
          enum:
          - project
          - drawing
          - spec
          - visit
          - snag
          - query
          - extra_work
          type: string
          x-spec-enum-id: 2c7d46aecb448ead
        id:
          type: string
          format: uuid
        title:
          type: string
        excerpt:
          type: string
          description: Empty if `title` holds all the text.
        projectId:
          type: string
          format: uuid
        projectName:
          type: string
        date:
          type: string
          format: date
          description: A visit's date, or the day on which another record was created.
        thumbnailUrl:
          type: string
          nullable: true
      required:
      - date
      - excerpt
      - id
      - projectId
      - projectName
      - thumbnailUrl
      - title
      - type
    SearchResults:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
          description: Grouped by type; the newest of each type first.
        hasMore:
          type: boolean
          description: A type has more matches, which a narrower search finds.
      required:
      - hasMore
      - results
    Session:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
          maxLength: 200
        createdAt:
          type: string
          format: date-time
          readOnly: true
        lastUsedAt:
          type: string
          format: date-time
        isCurrent:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - deviceName
      - id
      - isCurrent
      - lastUsedAt
    SignInMethods:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        hasPassword:
          type: boolean
        identities:
          type: array
          items:
            $ref: '#/components/schemas/Identity'
        passkeys:
          type: array
          items:
            $ref: '#/components/schemas/Passkey'
      required:
      - hasPassword
      - identities
      - passkeys
    SignInRequest:
      oneOf:
      - $ref: '#/components/schemas/PasswordSignInRequest'
      - $ref: '#/components/schemas/AppleSignInRequest'
      - $ref: '#/components/schemas/GoogleSignInRequest'
      - $ref: '#/components/schemas/PasskeySignInRequest'
      discriminator:
        propertyName: method
        mapping:
          password: '#/components/schemas/PasswordSignInRequest'
          apple: '#/components/schemas/AppleSignInRequest'
          google: '#/components/schemas/GoogleSignInRequest'
          passkey: '#/components/schemas/PasskeySignInRequest'
    SiteQuery:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        createdByName:
          type: string
          readOnly: true
        updatedByName:
          type: string
          readOnly: true
        question:
          type: string
          maxLength: 10000
        neededBy:
          type: string
          format: date
        answer:
          type: string
          maxLength: 10000
        answeredByName:
          type: string
          readOnly: true
        answeredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        status:
          enum:
          - open
          - answered
          type: string
          x-spec-enum-id: d89d99040d56ba77
          readOnly: true
        isOverdue:
          type: boolean
          readOnly: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
          readOnly: true
      required:
      - answer
      - answeredAt
      - answeredByName
      - createdAt
      - createdByName
      - id
      - isOverdue
      - neededBy
      - photos
      - projectId
      - question
      - status
      - updatedAt
      - updatedByName
    SiteQueryRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        question:
          type: string
          minLength: 1
          maxLength: 10000
        neededBy:
          type: string
          format: date
        answer:
          type: string
          maxLength: 10000
      required:
      - neededBy
      - projectId
      - question
    Snag:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        createdByName:
          type: string
          readOnly: true
        updatedByName:
          type: string
          readOnly: true
        number:
          type: integer
          readOnly: true
        title:
          type: string
          maxLength: 500
        assignee:
          type: string
          maxLength: 200
        status:
          enum:
          - open
          - fixed
          - closed
          type: string
          x-spec-enum-id: 62fab445604ad3d4
          readOnly: true
        closedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
          readOnly: true
      required:
      - assignee
      - closedAt
      - createdAt
      - createdByName
      - id
      - number
      - photos
      - projectId
      - status
      - title
      - updatedAt
      - updatedByName
    SnagRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 500
        assignee:
          type: string
          maxLength: 200
      required:
      - projectId
      - title
    SnapshotPhoto:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          readOnly: true
        mediumUrl:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
      required:
      - id
      - mediumUrl
      - thumbnailUrl
      - url
    Spec:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        createdByName:
          type: string
          readOnly: true
        updatedByName:
          type: string
          readOnly: true
        status:
          enum:
          - proposed
          - approved
          - change_requested
          type: string
          x-spec-enum-id: 9f8f7d74f6c54cf8
          readOnly: true
        approvalStatus:
          enum:
          - draft
          - sent
          - approved
          - change_requested
          - superseded
          type: string
          x-spec-enum-id: 5336eef524de8168
          readOnly: true
        itemVersion:
          type: integer
          readOnly: true
        sentAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        code:
          type: string
          maxLength: 50
        title:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 10000
        location:
          type: string
          maxLength: 200
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
          readOnly: true
      required:
      - approvalStatus
      - code
      - createdAt
      - createdByName
      - description
      - id
      - itemVersion
      - location
      - photos
      - projectId
      - sentAt
      - status
      - title
      - updatedAt
      - updatedByName
    SpecRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        code:
          type: string
          maxLength: 50
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 10000
        location:
          type: string
          maxLength: 200
      required:
      - projectId
      - title
    Stage:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        createdByName:
          type: string
          readOnly: true
        updatedByName:
          type: string
          readOnly: true
        status:
          enum:
          - planned
          - in_progress
          - awaiting_signoff
          - signed_off
          type: string
          x-spec-enum-id: cf8aa0a4d83859fd
          readOnly: true
        approvalStatus:
          enum:
          - draft
          - sent
          - approved
          - change_requested
          - superseded
          type: string
          x-spec-enum-id: 5336eef524de8168
          readOnly: true
        itemVersion:
          type: integer
          readOnly: true
        sentAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        order:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
          description: Stages sort by `order`, then by `createdAt`. A new stage without
            it goes last.
        title:
          type: string
          maxLength: 200
        area:
          type: string
          maxLength: 200
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
          readOnly: true
      required:
      - approvalStatus
      - area
      - createdAt
      - createdByName
      - endDate
      - id
      - itemVersion
      - order
      - photos
      - projectId
      - sentAt
      - startDate
      - status
      - title
      - updatedAt
      - updatedByName
    StageRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        order:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
          description: Stages sort by `order`, then by `createdAt`. A new stage without
            it goes last.
        title:
          type: string
          minLength: 1
          maxLength: 200
        area:
          type: string
          maxLength: 200
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
      required:
      - projectId
      - title
    Studio:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 200
        currency:
          type: string
          maxLength: 3
        isCurrencyFixed:
          type: boolean
          readOnly: true
          description: Always true for a teammate.
        language:
          enum:
          - en
          - hi
          type: string
          x-spec-enum-id: 71abefaf1723c6a1
        timeZone:
          type: string
          maxLength: 64
        countryCode:
          type: string
          maxLength: 2
        logoUrl:
          type: string
          nullable: true
          readOnly: true
        plan:
          enum:
          - free
          - solo
          - pro
          - studio
          - firm
          type: string
          x-spec-enum-id: 9d4d8b562183182b
          readOnly: true
        planRenewsAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - countryCode
      - currency
      - id
      - isCurrencyFixed
      - language
      - logoUrl
      - name
      - plan
      - planRenewsAt
      - timeZone
    StudioRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        currency:
          type: string
          minLength: 1
          maxLength: 3
        language:
          enum:
          - en
          - hi
          type: string
          x-spec-enum-id: 71abefaf1723c6a1
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        countryCode:
          type: string
          minLength: 1
          maxLength: 2
      required:
      - countryCode
      - currency
      - name
      - timeZone
    Subscription:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        store:
          enum:
          - app_store
          - play_store
          type: string
          x-spec-enum-id: e966ac465f7841ea
        expiresAt:
          type: string
          format: date-time
        willRenew:
          type: boolean
      required:
      - expiresAt
      - store
      - willRenew
    Todo:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        createdByName:
          type: string
          readOnly: true
        updatedByName:
          type: string
          readOnly: true
        stageId:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 500
        done:
          type: boolean
      required:
      - createdAt
      - createdByName
      - done
      - id
      - projectId
      - stageId
      - text
      - updatedAt
      - updatedByName
    TodoRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        stageId:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 500
        done:
          type: boolean
      required:
      - stageId
      - text
    Token:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        token:
          type: string
      required:
      - token
    UnreadCount:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    UploadRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        parentType:
          enum:
          - visit
          - snag
          - spec
          - query
          - extra
          - stage
          - drawing_comment
          - revision
          - drawing
          - studio
          type: string
          x-spec-enum-id: 535da2ab128ee4aa
        parentId:
          type: string
          format: uuid
        side:
          enum:
          - before
          - after
          - general
          type: string
          x-spec-enum-id: cda335f73fead854
          default: general
        file:
          type: string
          format: binary
      required:
      - file
      - parentId
      - parentType
    User:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
      - id
      - name
    Visit:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        createdByName:
          type: string
          readOnly: true
        updatedByName:
          type: string
          readOnly: true
        savedAt:
          type: string
          format: date-time
          nullable: true
        authorId:
          type: string
          format: uuid
          readOnly: true
        date:
          type: string
          format: date
        note:
          type: string
          maxLength: 10000
        showToClient:
          type: boolean
        verified:
          type: boolean
          readOnly: true
        unverifiedReason:
          enum:
          - no_pin
          - no_fix
          - mocked
          - inaccurate
          - stale_fix
          - other_day
          - too_far
          - ''
          type: string
          x-spec-enum-id: 5b56866cc01a92d2
          readOnly: true
        distanceM:
          type: integer
          readOnly: true
          nullable: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
          readOnly: true
        voiceNotes:
          type: array
          items:
            $ref: '#/components/schemas/VoiceNote'
          readOnly: true
      required:
      - authorId
      - createdAt
      - createdByName
      - date
      - distanceM
      - id
      - note
      - photos
      - projectId
      - savedAt
      - showToClient
      - unverifiedReason
      - updatedAt
      - updatedByName
      - verified
      - voiceNotes
    VisitBucket:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
        visitCount:
          type: integer
        verifiedCount:
          type: integer
      required:
      - endDate
      - startDate
      - verifiedCount
      - visitCount
    VisitInsights:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        visitCount:
          type: integer
        verifiedCount:
          type: integer
        verifiedShare:
          type: number
          format: double
          nullable: true
          description: From 0 to 1; null without visits.
        series:
          type: array
          items:
            $ref: '#/components/schemas/VisitBucket'
      required:
      - series
      - verifiedCount
      - verifiedShare
      - visitCount
    VisitRequest:
      type: object
      description: A record whose id the app may generate. An update ignores `id`
        and the `create_only_fields`.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          writeOnly: true
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          writeOnly: true
          nullable: true
        accuracyM:
          type: number
          format: double
          writeOnly: true
          nullable: true
        locatedAt:
          type: string
          format: date-time
          writeOnly: true
          nullable: true
        savedAt:
          type: string
          format: date-time
          nullable: true
        isMocked:
          type: boolean
          writeOnly: true
        date:
          type: string
          format: date
        note:
          type: string
          maxLength: 10000
        showToClient:
          type: boolean
      required:
      - date
      - projectId
    VoiceNote:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        visitId:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - processing
          - ready
          - failed
          type: string
          x-spec-enum-id: d38f72457ef869fc
        failureCode:
          enum:
          - no_speech
          - audio_damaged
          - transcription_failed
          - ''
          type: string
          x-spec-enum-id: 115b24faf1f8965e
        transcript:
          type: string
        audioUrl:
          type: string
          readOnly: true
        durationSeconds:
          type: integer
      required:
      - audioUrl
      - durationSeconds
      - failureCode
      - id
      - projectId
      - status
      - transcript
      - visitId
    VoiceNoteRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        visitId:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - processing
          - ready
          - failed
          type: string
          x-spec-enum-id: d38f72457ef869fc
        failureCode:
          enum:
          - no_speech
          - audio_damaged
          - transcription_failed
          - ''
          type: string
          x-spec-enum-id: 115b24faf1f8965e
        transcript:
          type: string
        durationSeconds:
          type: integer
      required:
      - durationSeconds
      - failureCode
      - id
      - projectId
      - status
      - transcript
      - visitId
    VoidPaymentRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

        DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 10000
      required:
      - reason
  securitySchemes:
    session:
      type: http
      scheme: bearer
