openapi: 3.0.3
info:
  title: Plinth API
  version: 1.0.0
paths:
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
              $ref: '#/components/schemas/PasswordSignInRequest'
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
  /health:
    get:
      operationId: health_retrieve
      description: Base of the routes that need no session.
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
components:
  schemas:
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
      - projectId
      - recordedByName
      - responderName
      - sentAt
      - snapshot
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
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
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
          minimum: 0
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
          writeOnly: true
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
          x-spec-enum-id: 07c156c51c7dc672
        purchaseToken:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - purchaseToken
      - store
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
      - showToClient
      - unverifiedReason
      - updatedAt
      - updatedByName
      - verified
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
          minimum: 0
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
          writeOnly: true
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
  securitySchemes:
    session:
      type: http
      scheme: bearer
