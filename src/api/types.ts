/** Readable names for the generated types. */
import type { components, paths } from './generated/schema';

type Schemas = components['schemas'];

export type DecisionValue = Schemas['DecisionValue'];
export type EnergyClass = Schemas['EnergyClass'];
export type EstimatedField = Schemas['EstimatedField'];
export type PropertyType = Schemas['PropertyType'];
export type SaleRestriction = Schemas['SaleRestriction'];
export type Theme = Schemas['Theme'];

export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type Health = Schemas['Health'];
export type EventResource = Schemas['EventResource'];
export type ServerEvent = Schemas['ReadyEvent' | 'ChangedEvent' | 'ResyncEvent'];

export type User = Schemas['User'];
export type Session = Schemas['AuthSession'];
export type Credentials = Schemas['PasswordSignIn'];
export type ProviderCredentials = Schemas['ProviderSignIn'];
export type Registration = Schemas['Registration'];
export type AccountUpdate = Schemas['AccountUpdate'];
export type AccountExport = Schemas['AccountExport'];

export type City = Schemas['City'];
export type Property = Schemas['Property'];
export type SourceRef = Schemas['SourceRef'];
export type ComparableSale = Schemas['ComparableSale'];
export type ComparableSales = Omit<Schemas['ComparableSalePage'], 'nextCursor'>;

export type StackQuery = Required<paths['/stack/count']['get']['parameters']['query']>;
export type StackPage = Schemas['StackPage'];
export type StackPin = Schemas['Pin'];

export type StoredProfile = Schemas['FinancingProfile'];
export type StoredArea = Schemas['SearchArea'];
export type StoredScenario = Schemas['Scenario'];
export type StoredNote = Schemas['Note'];
export type StoredDecision = Schemas['Decision'];
export type DecisionPage = Schemas['DecisionPage'];
export type DecisionBatchResult = Schemas['DecisionBatchResult'];

export type ProfileUpdate = Required<Schemas['FinancingProfileUpdate']>;
export type AreaUpdate = Required<Schemas['SearchAreaUpdate']>;
export type ScenarioUpdate = Required<Schemas['ScenarioUpdate']>;
export type NoteUpdate = Required<Schemas['NoteUpdate']>;

/** What a user edits: a stored record without its owner, its subject and its timestamp. */
type Values<Stored> = Omit<Stored, 'userId' | 'propertyId' | 'updatedAt' | 'decidedAt'>;

export type FinancingProfile = Values<StoredProfile>;
export type SearchArea = Values<StoredArea>;
export type Scenario = Values<StoredScenario>;
export type Note = Values<StoredNote>;
export type Decision = Values<StoredDecision>;
