import type { components } from './schema';

type Schemas = components['schemas'];

export type Attempt = Schemas['Attempt'];
export type AttemptWord = Schemas['AttemptWord'];
export type Badge = Schemas['Badge'];
export type Challenge = Schemas['Challenge'];
export type Concept = Schemas['Concept'];
export type ConceptSummary = Schemas['ConceptSummary'];
export type Course = Schemas['Course'];
export type DrillItem = Schemas['DrillItem'];
export type Entitlement = Schemas['Entitlement'];
export type Gamification = Schemas['Gamification'];
export type HearStep = Schemas['HearStep'];
export type KnowledgeItem = Schemas['KnowledgeItem'];
export type LearnerState = Schemas['LearnerState'];
export type Lesson = Schemas['Lesson'];
export type LessonSummary = Schemas['LessonSummary'];
export type MeetStep = Schemas['MeetStep'];
export type Mission = Schemas['Mission'];
export type NotebookEntry = Schemas['NotebookEntry'];
export type OwnStep = Schemas['OwnStep'];
export type PhonemeTip = Schemas['PhonemeTip'];
export type Profile = Schemas['Profile'];
export type ReactStep = Schemas['ReactStep'];
export type Recording = Schemas['Recording'];
export type Roleplay = Schemas['Roleplay'];
export type Sentence = Schemas['Sentence'];
export type Session = Schemas['Session'];
export type SyncResult = Schemas['SyncResult'];
export type TemplateDraft = Schemas['TemplateDraft'];
export type TextRange = Schemas['TextRange'];
export type Title = Schemas['Title'];
export type Turn = Schemas['Turn'];
export type WeakPhoneme = Schemas['WeakPhoneme'];

export type AttemptRequest = Schemas['AttemptSubmissionRequest'];
export type SyncEvent = Schemas['SyncEvent'];

export type ExplanationLanguage = Profile['explanationLang'];
export type Speaker = Turn['speaker'];
