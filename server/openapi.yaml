openapi: 3.0.3
info:
  title: Deskspeak API
  version: 1.0.0
paths:
  /account:
    delete:
      operationId: account_destroy
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /attempts:
    post:
      operationId: submitAttempt
      tags:
      - attempts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AttemptSubmissionRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attempt'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/apple:
    post:
      operationId: auth_apple_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/email/request:
    post:
      operationId: auth_email_request_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/email/verify:
    post:
      operationId: auth_email_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/google:
    post:
      operationId: auth_google_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/signout:
    post:
      operationId: auth_signout_create
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /badges:
    get:
      operationId: listBadges
      description: Replies in the language of the `lang` parameter.
      parameters:
      - in: query
        name: lang
        schema:
          enum:
          - vi
          - ja
          - es
          - pt
          - th
          - id
          type: string
          minLength: 1
        required: true
      tags:
      - badges
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Badge'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /concepts:
    get:
      operationId: listConcepts
      description: Replies in the language of the `lang` parameter.
      parameters:
      - in: query
        name: lang
        schema:
          enum:
          - vi
          - ja
          - es
          - pt
          - th
          - id
          type: string
          minLength: 1
        required: true
      tags:
      - concepts
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ConceptSummary'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /content/courses:
    get:
      operationId: listCourses
      description: Replies in the language of the `lang` parameter.
      parameters:
      - in: query
        name: lang
        schema:
          enum:
          - vi
          - ja
          - es
          - pt
          - th
          - id
          type: string
          minLength: 1
        required: true
      tags:
      - content
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Course'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /entitlement/verify:
    post:
      operationId: entitlement_verify_create
      tags:
      - entitlement
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /health:
    get:
      operationId: health_retrieve
      description: Answer 200 if PostgreSQL and Redis respond, and 503 otherwise.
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
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /lessons/{id}:
    get:
      operationId: getLesson
      description: Replies in the language of the `lang` parameter.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: lang
        schema:
          enum:
          - vi
          - ja
          - es
          - pt
          - th
          - id
          type: string
          minLength: 1
        required: true
      tags:
      - lessons
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lesson'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /lessons/{lesson_id}/start:
    post:
      operationId: lessons_start_create
      parameters:
      - in: path
        name: lesson_id
        schema:
          type: string
        required: true
      tags:
      - lessons
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /missions/{id}:
    get:
      operationId: getMission
      description: Replies in the language of the `lang` parameter.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: lang
        schema:
          enum:
          - vi
          - ja
          - es
          - pt
          - th
          - id
          type: string
          minLength: 1
        required: true
      tags:
      - missions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Mission'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications/app-store:
    post:
      operationId: notifications_app_store_create
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppStoreNotificationRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications/google-play:
    post:
      operationId: notifications_google_play_create
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GooglePlayNotificationRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /profile:
    get:
      operationId: profile_retrieve
      tags:
      - profile
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reads:
    get:
      operationId: listReads
      description: Replies in the language of the `lang` parameter.
      parameters:
      - in: query
        name: lang
        schema:
          enum:
          - vi
          - ja
          - es
          - pt
          - th
          - id
          type: string
          minLength: 1
        required: true
      tags:
      - reads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ReadSummary'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reads/{id}:
    get:
      operationId: getRead
      description: Counts toward the free monthly limit; past it, replies 403 `free_limit_reached`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: lang
        schema:
          enum:
          - vi
          - ja
          - es
          - pt
          - th
          - id
          type: string
          minLength: 1
        required: true
      tags:
      - reads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Read'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /recordings:
    post:
      operationId: uploadRecording
      tags:
      - recordings
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/RecordingUploadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recording'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /recordings/{audio_key}:
    get:
      operationId: getRecording
      parameters:
      - in: path
        name: audio_key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recordings
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /roleplays/{id}:
    get:
      operationId: getRoleplay
      description: Replies in the language of the `lang` parameter.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: lang
        schema:
          enum:
          - vi
          - ja
          - es
          - pt
          - th
          - id
          type: string
          minLength: 1
        required: true
      tags:
      - roleplays
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Roleplay'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sounds:
    get:
      operationId: listWeakPhonemes
      tags:
      - sounds
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/WeakPhoneme'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sounds/{phoneme}/drill:
    get:
      operationId: getDrill
      parameters:
      - in: path
        name: phoneme
        schema:
          type: string
        required: true
      tags:
      - sounds
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DrillItem'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /state:
    get:
      operationId: state_retrieve
      tags:
      - state
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LearnerState'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync:
    post:
      operationId: sync_create
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncBatchRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResult'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /templates:
    get:
      operationId: listTemplates
      description: Replies in the language of the `lang` parameter.
      parameters:
      - in: query
        name: lang
        schema:
          enum:
          - vi
          - ja
          - es
          - pt
          - th
          - id
          type: string
          minLength: 1
        required: true
      tags:
      - templates
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TemplateSummary'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /templates/{id}:
    get:
      operationId: getTemplate
      description: Replies in the language of the `lang` parameter.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: lang
        schema:
          enum:
          - vi
          - ja
          - es
          - pt
          - th
          - id
          type: string
          minLength: 1
        required: true
      tags:
      - templates
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /tips:
    get:
      operationId: listTips
      description: Replies in the language of the `lang` parameter.
      parameters:
      - in: query
        name: lang
        schema:
          enum:
          - vi
          - ja
          - es
          - pt
          - th
          - id
          type: string
          minLength: 1
        required: true
      tags:
      - tips
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PhonemeTip'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Retry later
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    AppStoreNotificationRequest:
      type: object
      properties:
        signedPayload:
          type: string
          minLength: 1
          maxLength: 100000
      required:
      - signedPayload
    AppleSignInRequest:
      type: object
      properties:
        identityToken:
          type: string
          minLength: 1
          maxLength: 8192
        authorizationCode:
          type: string
          minLength: 1
          maxLength: 1024
        nonce:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - authorizationCode
      - identityToken
      - nonce
    Attempt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        outcome:
          $ref: '#/components/schemas/Outcome'
        matchedText:
          type: string
          nullable: true
        words:
          type: array
          items:
            $ref: '#/components/schemas/AttemptWord'
      required:
      - id
      - matchedText
      - outcome
      - words
    AttemptPhoneme:
      type: object
      properties:
        phoneme:
          type: string
        ipa:
          type: string
          readOnly: true
        confidence:
          type: number
          format: double
      required:
      - confidence
      - ipa
      - phoneme
    AttemptSubmissionRequest:
      type: object
      properties:
        audioKey:
          type: string
          format: uuid
        refType:
          $ref: '#/components/schemas/RefType'
        refId:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - audioKey
      - refId
      - refType
    AttemptWord:
      type: object
      properties:
        word:
          type: string
        confidence:
          type: number
          format: double
        status:
          $ref: '#/components/schemas/Status'
        startMs:
          type: integer
          nullable: true
        endMs:
          type: integer
          nullable: true
        changesMeaning:
          type: boolean
        audioUrl:
          type: string
          nullable: true
          readOnly: true
        phonemes:
          type: array
          items:
            $ref: '#/components/schemas/AttemptPhoneme'
        tipPhoneme:
          type: string
          nullable: true
      required:
      - audioUrl
      - changesMeaning
      - confidence
      - endMs
      - phonemes
      - startMs
      - status
      - tipPhoneme
      - word
    Badge:
      type: object
      properties:
        id:
          type: string
        family:
          $ref: '#/components/schemas/BadgeFamily'
        icon:
          type: string
        title:
          $ref: '#/components/schemas/Title'
        description:
          $ref: '#/components/schemas/Title'
        metric:
          allOf:
          - $ref: '#/components/schemas/BadgeMetric'
          nullable: true
        threshold:
          type: integer
          nullable: true
        missionId:
          type: string
          nullable: true
      required:
      - description
      - family
      - icon
      - id
      - metric
      - missionId
      - threshold
      - title
    BadgeFamily:
      enum:
      - speaking
      - missions
      - lessons
      - streak
      - review
      - library
      - levels
      type: string
    BadgeMetric:
      enum:
      - lessons_completed
      - high_score_lessons
      - roleplays_completed
      - best_streak
      - active_days
      - level
      - coins
      - recordings_scored
      - all_green_recordings
      - green_words
      - correct_reviews
      - concepts_learned
      - concepts_mastered
      - reads_finished
      - words_saved
      - templates_completed
      type: string
    Challenge:
      type: object
      properties:
        id:
          type: string
        type:
          $ref: '#/components/schemas/ChallengeType'
        prompt:
          type: string
          nullable: true
        translation:
          type: string
          nullable: true
        textBefore:
          type: string
        textAfter:
          type: string
        options:
          type: array
          items:
            type: string
        answers:
          type: array
          items:
            type: string
        hint:
          type: string
          nullable: true
        sentence:
          $ref: '#/components/schemas/Sentence'
      required:
      - answers
      - hint
      - id
      - options
      - prompt
      - sentence
      - textAfter
      - textBefore
      - translation
      - type
    ChallengeType:
      enum:
      - choice
      - gap
      - order
      type: string
    Concept:
      type: object
      properties:
        id:
          type: string
        lessonId:
          type: string
        kind:
          $ref: '#/components/schemas/ConceptKind'
        partOfSpeech:
          allOf:
          - $ref: '#/components/schemas/WordClass'
          nullable: true
        text:
          type: string
        ipa:
          type: string
          nullable: true
        strictForm:
          type: boolean
        meaning:
          type: string
        explanation:
          type: string
        steps:
          type: array
          items:
            $ref: '#/components/schemas/Step'
        reviews:
          type: array
          items:
            $ref: '#/components/schemas/Challenge'
      required:
      - explanation
      - id
      - ipa
      - kind
      - lessonId
      - meaning
      - partOfSpeech
      - reviews
      - steps
      - strictForm
      - text
    ConceptKind:
      enum:
      - word
      - grammar
      type: string
    ConceptSummary:
      type: object
      properties:
        id:
          type: string
        lessonId:
          type: string
        kind:
          $ref: '#/components/schemas/ConceptKind'
        text:
          type: string
        meaning:
          type: string
        audioUrl:
          type: string
        example:
          $ref: '#/components/schemas/Sentence'
        translation:
          type: string
      required:
      - audioUrl
      - example
      - id
      - kind
      - lessonId
      - meaning
      - text
      - translation
    ConceptsFlaggedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        conceptIds:
          type: array
          items:
            type: string
            maxLength: 200
          maxItems: 50
      required:
      - conceptIds
      - id
      - occurredAt
      - timezone
      - type
    Course:
      type: object
      properties:
        id:
          type: string
        level:
          type: string
        title:
          $ref: '#/components/schemas/Title'
        description:
          $ref: '#/components/schemas/Title'
        units:
          type: array
          items:
            $ref: '#/components/schemas/Unit'
      required:
      - description
      - id
      - level
      - title
      - units
    DailyActivity:
      type: object
      properties:
        date:
          type: string
          format: date
        count:
          type: integer
      required:
      - count
      - date
    DraftCompletedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        templateId:
          type: string
          maxLength: 200
      required:
      - id
      - occurredAt
      - templateId
      - timezone
      - type
    DraftFieldSavedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        templateId:
          type: string
          maxLength: 200
        field:
          type: string
          maxLength: 40
          pattern: ^[-a-zA-Z0-9_]+$
        value:
          type: string
          maxLength: 80
      required:
      - field
      - id
      - occurredAt
      - templateId
      - timezone
      - type
      - value
    DraftResetEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        templateId:
          type: string
          maxLength: 200
      required:
      - id
      - occurredAt
      - templateId
      - timezone
      - type
    DraftSentenceSavedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        templateId:
          type: string
          maxLength: 200
        sentenceIndex:
          type: integer
          maximum: 19
          minimum: 0
        text:
          type: string
          maxLength: 300
      required:
      - id
      - occurredAt
      - sentenceIndex
      - templateId
      - text
      - timezone
      - type
    DrillItem:
      type: object
      properties:
        refId:
          type: string
        sentence:
          $ref: '#/components/schemas/Sentence'
      required:
      - refId
      - sentence
    EmailCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          $ref: '#/components/schemas/InterfaceLanguage'
      required:
      - email
    EmailSignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 32
      required:
      - code
      - email
    Entitlement:
      type: object
      properties:
        pro:
          type: boolean
        productId:
          type: string
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
      required:
      - expiresAt
      - pro
      - productId
    ErrorDetail:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
      required:
      - attr
      - code
      - detail
    ErrorResponse:
      type: object
      properties:
        type:
          type: string
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorDetail'
      required:
      - errors
      - type
    ExplanationLanguage:
      enum:
      - vi
      - ja
      - es
      - pt
      - th
      - id
      type: string
    Gamification:
      type: object
      properties:
        streak:
          type: integer
        bestStreak:
          type: integer
        lastActiveDate:
          type: string
          format: date
          nullable: true
        streakExpiresAt:
          type: string
          format: date-time
          nullable: true
        coins:
          type: integer
        xp:
          type: integer
        level:
          type: integer
        activity:
          type: array
          items:
            $ref: '#/components/schemas/DailyActivity'
      required:
      - activity
      - bestStreak
      - coins
      - lastActiveDate
      - level
      - streak
      - streakExpiresAt
      - xp
    GlossaryEntry:
      type: object
      properties:
        id:
          type: string
        lemma:
          type: string
        partOfSpeech:
          $ref: '#/components/schemas/PartOfSpeech'
        meaning:
          type: string
        audioUrl:
          type: string
      required:
      - audioUrl
      - id
      - lemma
      - meaning
      - partOfSpeech
    GooglePlayNotificationRequest:
      type: object
      properties:
        message:
          $ref: '#/components/schemas/PubSubMessageRequest'
      required:
      - message
    GoogleSignInRequest:
      type: object
      properties:
        idToken:
          type: string
          minLength: 1
          maxLength: 8192
        nonce:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - idToken
      - nonce
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    HearStep:
      type: object
      properties:
        audioUrl:
          type: string
        slowAudioUrl:
          type: string
        id:
          type: string
        type:
          $ref: '#/components/schemas/HearStepType'
        speaker:
          $ref: '#/components/schemas/Speaker'
        prompt:
          type: string
        highlights:
          type: array
          items:
            $ref: '#/components/schemas/TextRange'
        translation:
          type: string
      required:
      - audioUrl
      - highlights
      - id
      - prompt
      - slowAudioUrl
      - speaker
      - translation
      - type
    HearStepType:
      enum:
      - hear
      type: string
    InterfaceLanguage:
      enum:
      - en
      - vi
      - ja
      - es
      - pt
      - th
      - id
      type: string
    KnowledgeItem:
      type: object
      properties:
        conceptId:
          type: string
        strength:
          type: integer
        dueAt:
          type: string
          format: date-time
        lastSeen:
          type: string
          format: date-time
        reviewCount:
          type: integer
        lastChallengeId:
          type: string
          nullable: true
      required:
      - conceptId
      - dueAt
      - lastChallengeId
      - lastSeen
      - reviewCount
      - strength
    LearnerState:
      type: object
      properties:
        serverTime:
          type: string
          format: date-time
        profile:
          allOf:
          - $ref: '#/components/schemas/Profile'
          nullable: true
        lessons:
          type: array
          items:
            $ref: '#/components/schemas/LessonProgress'
        roleplays:
          type: array
          items:
            $ref: '#/components/schemas/RoleplayProgress'
        knowledge:
          type: array
          items:
            $ref: '#/components/schemas/KnowledgeItem'
        notebook:
          type: array
          items:
            $ref: '#/components/schemas/NotebookEntry'
        drafts:
          type: array
          items:
            $ref: '#/components/schemas/TemplateDraft'
        reads:
          type: array
          items:
            $ref: '#/components/schemas/ReadProgress'
        gamification:
          $ref: '#/components/schemas/Gamification'
        badges:
          type: array
          items:
            $ref: '#/components/schemas/UserBadge'
        metrics:
          type: object
          additionalProperties:
            type: integer
        usage:
          $ref: '#/components/schemas/Usage'
        rules:
          $ref: '#/components/schemas/Rules'
        entitlement:
          $ref: '#/components/schemas/Entitlement'
      required:
      - badges
      - drafts
      - entitlement
      - gamification
      - knowledge
      - lessons
      - metrics
      - notebook
      - profile
      - reads
      - roleplays
      - rules
      - serverTime
      - usage
    Lesson:
      type: object
      properties:
        id:
          type: string
        missionId:
          type: string
        order:
          type: integer
        title:
          $ref: '#/components/schemas/Title'
        estMinutes:
          type: integer
        concepts:
          type: array
          items:
            $ref: '#/components/schemas/Concept'
      required:
      - concepts
      - estMinutes
      - id
      - missionId
      - order
      - title
    LessonCompletedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        lessonId:
          type: string
          maxLength: 200
        score:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
      required:
      - id
      - lessonId
      - occurredAt
      - score
      - timezone
      - type
    LessonProgress:
      type: object
      properties:
        lessonId:
          type: string
        state:
          $ref: '#/components/schemas/LessonState'
        stepIndex:
          type: integer
        score:
          type: integer
          nullable: true
        completedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - completedAt
      - lessonId
      - score
      - state
      - stepIndex
    LessonProgressedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        lessonId:
          type: string
          maxLength: 200
        stepIndex:
          type: integer
          maximum: 100
          minimum: 0
      required:
      - id
      - lessonId
      - occurredAt
      - stepIndex
      - timezone
      - type
    LessonScoredEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        lessonId:
          type: string
          maxLength: 200
        score:
          type: integer
          maximum: 100
          minimum: 0
      required:
      - id
      - lessonId
      - occurredAt
      - score
      - timezone
      - type
    LessonState:
      enum:
      - inProgress
      - done
      type: string
    LessonSummary:
      type: object
      properties:
        id:
          type: string
        title:
          $ref: '#/components/schemas/Title'
        estMinutes:
          type: integer
        conceptIds:
          type: array
          items:
            type: string
      required:
      - conceptIds
      - estMinutes
      - id
      - title
    MeetStep:
      type: object
      properties:
        audioUrl:
          type: string
        slowAudioUrl:
          type: string
        id:
          type: string
        type:
          $ref: '#/components/schemas/MeetStepType'
        prompt:
          type: string
      required:
      - audioUrl
      - id
      - prompt
      - slowAudioUrl
      - type
    MeetStepType:
      enum:
      - meet
      type: string
    Mission:
      type: object
      properties:
        id:
          type: string
        courseId:
          type: string
        unitId:
          type: string
        order:
          type: integer
        icon:
          type: string
        title:
          $ref: '#/components/schemas/Title'
        goal:
          $ref: '#/components/schemas/Title'
        lessons:
          type: array
          items:
            $ref: '#/components/schemas/LessonSummary'
        roleplayId:
          type: string
        templateId:
          type: string
          nullable: true
      required:
      - courseId
      - goal
      - icon
      - id
      - lessons
      - order
      - roleplayId
      - templateId
      - title
      - unitId
    NotebookEntry:
      type: object
      properties:
        glossaryId:
          type: string
        word:
          type: string
        meaning:
          type: string
        audioUrl:
          type: string
          nullable: true
        sentence:
          type: string
        sourceReadId:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - audioUrl
      - createdAt
      - glossaryId
      - meaning
      - sentence
      - sourceReadId
      - word
    Outcome:
      enum:
      - scored
      - silent
      - tooNoisy
      type: string
    OwnStep:
      type: object
      properties:
        id:
          type: string
        type:
          $ref: '#/components/schemas/OwnStepType'
        prompt:
          type: string
        answers:
          type: array
          items:
            $ref: '#/components/schemas/Sentence'
      required:
      - answers
      - id
      - prompt
      - type
    OwnStepType:
      enum:
      - own
      type: string
    PartOfSpeech:
      enum:
      - noun
      - verb
      - adjective
      - adverb
      - pronoun
      - determiner
      - preposition
      - conjunction
      - interjection
      - phrase
      - contraction
      - name
      - number
      type: string
    PhonemeTip:
      type: object
      properties:
        phoneme:
          type: string
        ipa:
          type: string
        exampleWord:
          type: string
        exampleAudioUrl:
          type: string
        tip:
          type: string
      required:
      - exampleAudioUrl
      - exampleWord
      - ipa
      - phoneme
      - tip
    Profile:
      type: object
      properties:
        explanationLang:
          $ref: '#/components/schemas/ExplanationLanguage'
        uiLang:
          $ref: '#/components/schemas/InterfaceLanguage'
        courseId:
          type: string
        reminderTime:
          type: string
          pattern: ^\d\d:\d\d$
          nullable: true
        timezone:
          type: string
        dailyGoal:
          type: integer
        readLevel:
          $ref: '#/components/schemas/ReadLevel'
        createdAt:
          type: string
          format: date-time
      required:
      - courseId
      - createdAt
      - dailyGoal
      - explanationLang
      - readLevel
      - reminderTime
      - timezone
      - uiLang
    ProfileChanges:
      type: object
      properties:
        explanationLang:
          $ref: '#/components/schemas/ExplanationLanguage'
        uiLang:
          $ref: '#/components/schemas/InterfaceLanguage'
        courseId:
          type: string
          maxLength: 200
        reminderTime:
          type: string
          pattern: ^\d\d:\d\d$
          nullable: true
        dailyGoal:
          type: integer
          maximum: 3
          minimum: 1
        readLevel:
          $ref: '#/components/schemas/ReadLevel'
    ProfileUpdatedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        changes:
          $ref: '#/components/schemas/ProfileChanges'
      required:
      - changes
      - id
      - occurredAt
      - timezone
      - type
    PubSubMessageRequest:
      type: object
      properties:
        data:
          type: string
          minLength: 1
          maxLength: 20000
      required:
      - data
    ReactStep:
      type: object
      properties:
        audioUrl:
          type: string
        slowAudioUrl:
          type: string
        id:
          type: string
        type:
          $ref: '#/components/schemas/ReactStepType'
        speaker:
          $ref: '#/components/schemas/Speaker'
        prompt:
          type: string
        videoUrl:
          type: string
        answers:
          type: array
          items:
            $ref: '#/components/schemas/Sentence'
      required:
      - answers
      - audioUrl
      - id
      - prompt
      - slowAudioUrl
      - speaker
      - type
      - videoUrl
    ReactStepType:
      enum:
      - react
      type: string
    Read:
      type: object
      properties:
        id:
          type: string
        kind:
          $ref: '#/components/schemas/ReadKind'
        topic:
          $ref: '#/components/schemas/ReadTopic'
        icon:
          type: string
        title:
          type: string
        titleTokens:
          type: array
          items:
            $ref: '#/components/schemas/Token'
        sources:
          type: array
          items:
            type: string
        variants:
          type: array
          items:
            $ref: '#/components/schemas/ReadVariant'
        glossary:
          type: array
          items:
            $ref: '#/components/schemas/GlossaryEntry'
      required:
      - glossary
      - icon
      - id
      - kind
      - sources
      - title
      - titleTokens
      - topic
      - variants
    ReadFinishedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        readId:
          type: string
          maxLength: 200
        level:
          $ref: '#/components/schemas/ReadLevel'
      required:
      - id
      - level
      - occurredAt
      - readId
      - timezone
      - type
    ReadKind:
      enum:
      - case-study
      - skill
      type: string
    ReadLevel:
      enum:
      - A2
      - B1
      - B2
      type: string
    ReadLevelSummary:
      type: object
      properties:
        level:
          $ref: '#/components/schemas/ReadLevel'
        minutes:
          type: integer
      required:
      - level
      - minutes
    ReadOpenedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        readId:
          type: string
          maxLength: 200
        level:
          $ref: '#/components/schemas/ReadLevel'
      required:
      - id
      - level
      - occurredAt
      - readId
      - timezone
      - type
    ReadParagraph:
      type: object
      properties:
        audioUrl:
          type: string
        slowAudioUrl:
          type: string
        sentences:
          type: array
          items:
            type: array
            items:
              $ref: '#/components/schemas/Token'
      required:
      - audioUrl
      - sentences
      - slowAudioUrl
    ReadProgress:
      type: object
      properties:
        readId:
          type: string
        level:
          $ref: '#/components/schemas/ReadLevel'
        openedAt:
          type: string
          format: date-time
        finished:
          type: boolean
      required:
      - finished
      - level
      - openedAt
      - readId
    ReadSummary:
      type: object
      properties:
        id:
          type: string
        kind:
          $ref: '#/components/schemas/ReadKind'
        topic:
          $ref: '#/components/schemas/ReadTopic'
        icon:
          type: string
        title:
          type: string
        levels:
          type: array
          items:
            $ref: '#/components/schemas/ReadLevelSummary'
      required:
      - icon
      - id
      - kind
      - levels
      - title
      - topic
    ReadTopic:
      enum:
      - strategy
      - marketing
      - operations
      - innovation
      - customers
      - leadership
      - meetings
      - writing
      - teamwork
      - presenting
      - productivity
      - career
      type: string
    ReadVariant:
      type: object
      properties:
        level:
          $ref: '#/components/schemas/ReadLevel'
        minutes:
          type: integer
        paragraphs:
          type: array
          items:
            $ref: '#/components/schemas/ReadParagraph'
      required:
      - level
      - minutes
      - paragraphs
    ReceiptRequest:
      type: object
      properties:
        platform:
          $ref: '#/components/schemas/StorePlatform'
        receipt:
          type: string
          minLength: 1
          maxLength: 20000
      required:
      - platform
      - receipt
    Recording:
      type: object
      properties:
        audioKey:
          type: string
          format: uuid
      required:
      - audioKey
    RecordingUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        audio:
          type: string
          format: binary
      required:
      - audio
      - id
    RefType:
      enum:
      - step
      - turn
      type: string
    RejectedEvent:
      type: object
      properties:
        id:
          type: string
        code:
          type: string
      required:
      - code
      - id
    ReviewAnsweredEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        conceptId:
          type: string
          maxLength: 200
        dueAt:
          type: string
          format: date-time
        challengeId:
          type: string
          maxLength: 200
        correct:
          type: boolean
      required:
      - challengeId
      - conceptId
      - correct
      - dueAt
      - id
      - occurredAt
      - timezone
      - type
    ReviewCompletedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        itemCount:
          type: integer
          maximum: 100
          minimum: 1
      required:
      - id
      - itemCount
      - occurredAt
      - timezone
      - type
    Rewards:
      type: object
      properties:
        coins:
          type: integer
        xp:
          type: integer
        badgeIds:
          type: array
          items:
            type: string
      required:
      - badgeIds
      - coins
      - xp
    Roleplay:
      type: object
      properties:
        id:
          type: string
        missionId:
          type: string
        turns:
          type: array
          items:
            $ref: '#/components/schemas/Turn'
      required:
      - id
      - missionId
      - turns
    RoleplayCompletedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        roleplayId:
          type: string
          maxLength: 200
        score:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
      required:
      - id
      - occurredAt
      - roleplayId
      - score
      - timezone
      - type
    RoleplayProgress:
      type: object
      properties:
        roleplayId:
          type: string
        score:
          type: integer
          nullable: true
        completedAt:
          type: string
          format: date-time
      required:
      - completedAt
      - roleplayId
      - score
    RoleplayScoredEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        roleplayId:
          type: string
          maxLength: 200
        score:
          type: integer
          maximum: 100
          minimum: 0
      required:
      - id
      - occurredAt
      - roleplayId
      - score
      - timezone
      - type
    Rules:
      type: object
      properties:
        freeLessonsPerDay:
          type: integer
        freeReadsPerMonth:
          type: integer
        lessonCoins:
          type: integer
        lessonXp:
          type: integer
        roleplayCoins:
          type: integer
        roleplayXp:
          type: integer
        reviewXp:
          type: integer
        xpPerLevel:
          type: integer
      required:
      - freeLessonsPerDay
      - freeReadsPerMonth
      - lessonCoins
      - lessonXp
      - reviewXp
      - roleplayCoins
      - roleplayXp
      - xpPerLevel
    Sentence:
      type: object
      properties:
        audioUrl:
          type: string
        slowAudioUrl:
          type: string
        text:
          type: string
        highlights:
          type: array
          items:
            $ref: '#/components/schemas/TextRange'
      required:
      - audioUrl
      - highlights
      - slowAudioUrl
      - text
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    Speaker:
      enum:
      - maya
      - daniel
      type: string
    SpeechScoredEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        score:
          type: integer
          maximum: 100
          minimum: 0
        wordCount:
          type: integer
          maximum: 200
          minimum: 0
        greenWordCount:
          type: integer
          maximum: 200
          minimum: 0
      required:
      - greenWordCount
      - id
      - occurredAt
      - score
      - timezone
      - type
      - wordCount
    Status:
      enum:
      - matched
      - omitted
      - inserted
      type: string
    Step:
      oneOf:
      - $ref: '#/components/schemas/MeetStep'
      - $ref: '#/components/schemas/HearStep'
      - $ref: '#/components/schemas/UseStep'
      - $ref: '#/components/schemas/ReactStep'
      - $ref: '#/components/schemas/OwnStep'
      discriminator:
        propertyName: type
        mapping:
          meet: '#/components/schemas/MeetStep'
          hear: '#/components/schemas/HearStep'
          use: '#/components/schemas/UseStep'
          react: '#/components/schemas/ReactStep'
          own: '#/components/schemas/OwnStep'
    StorePlatform:
      enum:
      - ios
      - android
      type: string
    SyncBatchRequest:
      type: object
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/SyncEvent'
          maxItems: 200
      required:
      - events
    SyncEvent:
      oneOf:
      - $ref: '#/components/schemas/ProfileUpdatedEvent'
      - $ref: '#/components/schemas/LessonProgressedEvent'
      - $ref: '#/components/schemas/LessonCompletedEvent'
      - $ref: '#/components/schemas/LessonScoredEvent'
      - $ref: '#/components/schemas/RoleplayCompletedEvent'
      - $ref: '#/components/schemas/RoleplayScoredEvent'
      - $ref: '#/components/schemas/ConceptsFlaggedEvent'
      - $ref: '#/components/schemas/ReviewAnsweredEvent'
      - $ref: '#/components/schemas/ReviewCompletedEvent'
      - $ref: '#/components/schemas/SpeechScoredEvent'
      - $ref: '#/components/schemas/ReadOpenedEvent'
      - $ref: '#/components/schemas/ReadFinishedEvent'
      - $ref: '#/components/schemas/WordSavedEvent'
      - $ref: '#/components/schemas/WordDeletedEvent'
      - $ref: '#/components/schemas/DraftSentenceSavedEvent'
      - $ref: '#/components/schemas/DraftFieldSavedEvent'
      - $ref: '#/components/schemas/DraftCompletedEvent'
      - $ref: '#/components/schemas/DraftResetEvent'
      discriminator:
        propertyName: type
        mapping:
          profileUpdated: '#/components/schemas/ProfileUpdatedEvent'
          lessonProgressed: '#/components/schemas/LessonProgressedEvent'
          lessonCompleted: '#/components/schemas/LessonCompletedEvent'
          lessonScored: '#/components/schemas/LessonScoredEvent'
          roleplayCompleted: '#/components/schemas/RoleplayCompletedEvent'
          roleplayScored: '#/components/schemas/RoleplayScoredEvent'
          conceptsFlagged: '#/components/schemas/ConceptsFlaggedEvent'
          reviewAnswered: '#/components/schemas/ReviewAnsweredEvent'
          reviewCompleted: '#/components/schemas/ReviewCompletedEvent'
          speechScored: '#/components/schemas/SpeechScoredEvent'
          readOpened: '#/components/schemas/ReadOpenedEvent'
          readFinished: '#/components/schemas/ReadFinishedEvent'
          wordSaved: '#/components/schemas/WordSavedEvent'
          wordDeleted: '#/components/schemas/WordDeletedEvent'
          draftSentenceSaved: '#/components/schemas/DraftSentenceSavedEvent'
          draftFieldSaved: '#/components/schemas/DraftFieldSavedEvent'
          draftCompleted: '#/components/schemas/DraftCompletedEvent'
          draftReset: '#/components/schemas/DraftResetEvent'
    SyncResult:
      type: object
      properties:
        acceptedIds:
          type: array
          items:
            type: string
        rejected:
          type: array
          items:
            $ref: '#/components/schemas/RejectedEvent'
        rewards:
          $ref: '#/components/schemas/Rewards'
        state:
          $ref: '#/components/schemas/LearnerState'
      required:
      - acceptedIds
      - rejected
      - rewards
      - state
    Template:
      type: object
      properties:
        id:
          type: string
        category:
          $ref: '#/components/schemas/TemplateCategory'
        title:
          $ref: '#/components/schemas/Title'
        subject:
          type: string
        fields:
          type: array
          items:
            $ref: '#/components/schemas/TemplateField'
        sentences:
          type: array
          items:
            $ref: '#/components/schemas/TemplateSentence'
      required:
      - category
      - fields
      - id
      - sentences
      - subject
      - title
    TemplateCategory:
      enum:
      - leave
      - client
      - recap
      - report
      type: string
    TemplateDraft:
      type: object
      properties:
        templateId:
          type: string
        sentences:
          type: array
          items:
            type: string
        fields:
          type: object
          additionalProperties:
            type: string
        done:
          type: boolean
        updatedAt:
          type: string
          format: date-time
      required:
      - done
      - fields
      - sentences
      - templateId
      - updatedAt
    TemplateField:
      type: object
      properties:
        id:
          type: string
        label:
          $ref: '#/components/schemas/Title'
        example:
          type: string
      required:
      - example
      - id
      - label
    TemplateSentence:
      type: object
      properties:
        target:
          type: string
        accepted:
          type: array
          items:
            type: string
        tiles:
          type: array
          items:
            type: string
        cue:
          type: string
        startsParagraph:
          type: boolean
      required:
      - accepted
      - cue
      - startsParagraph
      - target
      - tiles
    TemplateSummary:
      type: object
      properties:
        id:
          type: string
        category:
          $ref: '#/components/schemas/TemplateCategory'
        title:
          $ref: '#/components/schemas/Title'
        sentenceCount:
          type: integer
      required:
      - category
      - id
      - sentenceCount
      - title
    TextRange:
      type: object
      properties:
        start:
          type: integer
        end:
          type: integer
      required:
      - end
      - start
    Title:
      type: object
      properties:
        en:
          type: string
        local:
          type: string
      required:
      - en
      - local
    Token:
      type: object
      properties:
        text:
          type: string
        before:
          type: string
        after:
          type: string
        entryIndex:
          type: integer
      required:
      - after
      - before
      - entryIndex
      - text
    Turn:
      type: object
      properties:
        audioUrl:
          type: string
        slowAudioUrl:
          type: string
        text:
          type: string
        highlights:
          type: array
          items:
            $ref: '#/components/schemas/TextRange'
        id:
          type: string
        speaker:
          $ref: '#/components/schemas/Speaker'
        translation:
          type: string
        conceptIds:
          type: array
          items:
            type: string
      required:
      - audioUrl
      - conceptIds
      - highlights
      - id
      - slowAudioUrl
      - speaker
      - text
      - translation
    Unit:
      type: object
      properties:
        id:
          type: string
        title:
          $ref: '#/components/schemas/Title'
        missions:
          type: array
          items:
            $ref: '#/components/schemas/Mission'
      required:
      - id
      - missions
      - title
    Usage:
      type: object
      properties:
        dailyLessonsUsed:
          type: integer
        dailyResetsAt:
          type: string
          format: date-time
        monthlyReadIds:
          type: array
          items:
            type: string
        monthlyResetsAt:
          type: string
          format: date-time
      required:
      - dailyLessonsUsed
      - dailyResetsAt
      - monthlyReadIds
      - monthlyResetsAt
    UseStep:
      type: object
      properties:
        id:
          type: string
        type:
          $ref: '#/components/schemas/UseStepType'
        challenge:
          $ref: '#/components/schemas/Challenge'
      required:
      - challenge
      - id
      - type
    UseStepType:
      enum:
      - use
      type: string
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
      required:
      - email
      - id
    UserBadge:
      type: object
      properties:
        badgeId:
          type: string
        earnedAt:
          type: string
          format: date-time
      required:
      - badgeId
      - earnedAt
    WeakPhoneme:
      type: object
      properties:
        phoneme:
          type: string
        ipa:
          type: string
          readOnly: true
        score:
          type: integer
        sampleCount:
          type: integer
      required:
      - ipa
      - phoneme
      - sampleCount
      - score
    WordClass:
      enum:
      - noun
      - verb
      - adjective
      - adverb
      - phrase
      type: string
    WordDeletedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        glossaryId:
          type: string
          maxLength: 200
      required:
      - glossaryId
      - id
      - occurredAt
      - timezone
      - type
    WordSavedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        occurredAt:
          type: string
          format: date-time
        timezone:
          type: string
        glossaryId:
          type: string
          maxLength: 200
        word:
          type: string
          maxLength: 100
        meaning:
          type: string
          maxLength: 500
        sentence:
          type: string
          maxLength: 1000
        readId:
          type: string
          maxLength: 200
      required:
      - glossaryId
      - id
      - meaning
      - occurredAt
      - readId
      - sentence
      - timezone
      - type
      - word
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
