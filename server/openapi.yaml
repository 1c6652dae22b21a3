openapi: 3.0.3
info:
  title: Deskspeak API
  version: 1.0.0
paths:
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
    Badge:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
    Course:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
    ErrorDetail:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
    GlossaryEntry:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
    HearStep:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
    Lesson:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
    LessonSummary:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
    OwnStep:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
    ReactStep:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
      properties:
        level:
          $ref: '#/components/schemas/ReadLevel'
        minutes:
          type: integer
      required:
      - level
      - minutes
    ReadParagraph:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
    ReadSummary:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
    Roleplay:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
    Sentence:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
    Speaker:
      enum:
      - maya
      - daniel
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
    Template:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
    TemplateField:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
    UseStep:
      type: object
      description: Fields are snake_case in Python and camelCase in JSON. Map keys
        are left unchanged.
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
    WordClass:
      enum:
      - noun
      - verb
      - adjective
      - adverb
      - phrase
      type: string
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
