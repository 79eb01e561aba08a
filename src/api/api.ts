import type * as Dto from './types';

/** The server's operations that the app calls. Each rejects with an `ApiError`. */
export interface Api {
  /** Sets the session token that later calls carry. */
  setToken(token: string | null): void;

  getHealth(): Promise<Dto.Health>;

  register(registration: Dto.Registration): Promise<Dto.Session>;
  login(credentials: Dto.Credentials): Promise<Dto.Session>;
  loginWithProvider(credentials: Dto.ProviderCredentials): Promise<Dto.Session>;
  logout(): Promise<void>;
  requestVerificationEmail(email: string): Promise<void>;
  requestPasswordResetEmail(email: string): Promise<void>;

  getAccount(): Promise<Dto.User>;
  updateAccount(update: Dto.AccountUpdate): Promise<Dto.User>;
  deleteAccount(): Promise<void>;
  exportAccount(): Promise<Dto.AccountExport>;

  getProfile(): Promise<Dto.StoredProfile>;
  putProfile(update: Dto.ProfileUpdate): Promise<Dto.StoredProfile>;
  getArea(): Promise<Dto.StoredArea>;
  putArea(update: Dto.AreaUpdate): Promise<Dto.StoredArea>;
  /** Every municipality when `query` is omitted. */
  getCities(query?: string): Promise<Dto.City[]>;

  getStack(query: Dto.StackQuery, cursor?: string): Promise<Dto.StackPage>;
  getStackCount(query: Dto.StackQuery): Promise<number>;
  getStackPins(query: Dto.StackQuery): Promise<Dto.StackPin[]>;
  getProperty(propertyId: string): Promise<Dto.Property>;
  /** Leaves out an id that the server does not know. */
  getProperties(propertyIds: string[]): Promise<Dto.Property[]>;
  getComparableSales(propertyId: string): Promise<Dto.ComparableSales>;

  postDecisions(decisions: Dto.StoredDecision[]): Promise<Dto.DecisionBatchResult>;
  getDecisions(cursor?: string): Promise<Dto.DecisionPage>;
  getScenarios(): Promise<Dto.StoredScenario[]>;
  putScenario(propertyId: string, update: Dto.ScenarioUpdate): Promise<Dto.StoredScenario>;
  getNotes(): Promise<Dto.StoredNote[]>;
  putNote(propertyId: string, update: Dto.NoteUpdate): Promise<Dto.StoredNote>;
}
