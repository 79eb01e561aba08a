export type PropertyType = 'apartment' | 'house' | 'land_with_building' | 'commercial' | 'building';
export type ConstructionPeriod = 'pre1949' | '1949_1974' | '1975_2000' | 'post2000' | 'unknown';
export type EnergyClass = 'A' | 'B' | 'C' | 'D' | 'E' | 'F' | 'G' | 'unknown';
export type RentalMode = 'unfurnished' | 'furnished' | 'unknown';
export type SaleRestriction =
  | 'life_annuity'
  | 'bare_ownership'
  | 'deferred_sale'
  | 'managed_residence'
  | 'auction'
  | 'implausible_price';
export type EstimatedField = 'estRentMonthly' | 'monthlyCharges' | 'propertyTax';
export type Theme = 'system' | 'light' | 'dark';
export type DecisionValue = 'like' | 'pass' | 'none';
export type ErrorCode =
  | 'account_deleted'
  | 'clock_skew'
  | 'disclaimer_required'
  | 'email_not_verified'
  | 'email_taken'
  | 'internal_error'
  | 'invalid_credentials'
  | 'invalid_id_token'
  | 'invalid_request'
  | 'not_found'
  | 'payload_too_large'
  | 'rate_limited'
  | 'service_unavailable'
  | 'unauthenticated';
export interface ErrorResponse {
  code: ErrorCode;
  message: string;
  serverTime?: string | null;
}
export interface User {
  id: string;
  email: string;
  authProvider: 'password' | 'thirdParty';
  createdAt: string;
  theme: Theme;
  disclaimerAcceptedAt: string;
  isEmailVerified: boolean;
  isOnboarded: boolean;
  updatedAt: string;
}
export interface Session {
  token: string;
  user: User;
}
export interface Credentials {
  email: string;
  password: string;
}
export interface Registration extends Credentials {
  disclaimerAccepted: boolean;
}
export interface ProviderCredentials {
  idToken: string;
  disclaimerAccepted: boolean;
}
export interface AccountUpdate {
  theme?: Theme;
  isOnboarded?: boolean;
  updatedAt?: string;
}
export type AccountExport = Record<string, unknown>;
export interface StoredProfile {
  downPayment: number;
  loanRatePct: number;
  termYears: number;
  insuranceRatePct: number;
  notaryFeesPct: number;
  marginalTaxRatePct: number;
  regime: 'unfurnished' | 'furnished';
  vacancyMonths: number;
  holdYears: number;
  priceGrowthPct: number;
  updatedAt: string;
}
export type ProfileUpdate = StoredProfile;
export interface StoredArea {
  cityCode: string;
  cityName: string;
  lat: number;
  lon: number;
  radiusKm: number;
  propertyTypes: PropertyType[];
  hideUnderOffer: boolean;
  hideRenovation: boolean;
  maxPrice: number | null;
  updatedAt: string;
}
export type AreaUpdate = Omit<StoredArea, 'cityName' | 'lat' | 'lon'>;
export interface StoredScenario {
  propertyId: string;
  priceOffered: number | null;
  monthlyRent: number | null;
  renovationCost: number | null;
  monthlyCharges: number | null;
  propertyTax: number | null;
  updatedAt: string;
}
export type ScenarioUpdate = Omit<StoredScenario, 'propertyId'>;
export interface StoredNote {
  propertyId: string;
  text: string;
  updatedAt: string;
}
export type NoteUpdate = Omit<StoredNote, 'propertyId'>;
export interface StoredDecision {
  propertyId: string;
  value: DecisionValue;
  decidedAt: string;
  priceAtDecision: number | null;
}
export interface DecisionPage {
  items: StoredDecision[];
  nextCursor: string;
  hasMore: boolean;
  serverTime: string;
}
export interface DecisionReceipt {
  unknownPropertyIds: string[];
  serverTime: string;
}
export interface City {
  code: string;
  name: string;
  postcodes: string[];
  department: string;
  population: number;
  lat: number;
  lon: number;
}
export interface SourceRef {
  platform: string;
  externalId: string;
  url: string | null;
  lastSeenAt: string;
}
export interface PricePoint {
  price: number;
  observedAt: string;
}
export interface Market {
  medianPriceM2: number;
  sampleCount: number;
  periodFrom: string;
  periodTo: string;
}
export interface Property {
  id: string;
  sourceRefs: SourceRef[];
  type: PropertyType;
  price: number;
  surfaceM2: number | null;
  rooms: number | null;
  bedrooms: number | null;
  lat: number;
  lon: number;
  cityCode: string;
  cityName: string;
  constructionPeriod: ConstructionPeriod;
  energyClass: EnergyClass;
  ghgClass: EnergyClass;
  underOffer: boolean;
  rentalMode: RentalMode;
  needsRenovation: boolean;
  photos: string[];
  monthlyCharges: number | null;
  propertyTax: number | null;
  estRentMonthly: number | null;
  status: 'active' | 'gone';
  firstSeenAt: string;
  lastSeenAt: string;
  market: Market | null;
  estimatedFields: EstimatedField[];
  saleRestriction: SaleRestriction | null;
  isTenanted: boolean;
  isPositionApproximate: boolean;
  previousPrice: number | null;
  priceHistory: PricePoint[];
}
export interface StackQuery {
  cityCode: string;
  radiusKm: number;
  types: PropertyType[];
  hideUnderOffer: boolean;
  hideRenovation: boolean;
  maxPrice: number | null;
}
export interface StackPage {
  items: (Property & { score: number | null })[];
  nextCursor: string | null;
  totalCount: number;
  isCatalogueEmpty: boolean;
}
export interface StackPin {
  id: string;
  lat: number;
  lon: number;
  price: number;
  marketGapPct: number | null;
}
export interface ComparableSale {
  soldOn: string;
  surfaceM2: number;
  rooms: number | null;
  price: number;
  priceM2: number;
  distanceKm: number | null;
}
export interface ComparableSales {
  items: ComparableSale[];
  medianPriceM2: number | null;
}
export interface Health {
  serverTime: string;
}
export type EventResource =
  'decisions' | 'profile' | 'area' | 'account' | 'scenarios' | 'notes' | 'catalogue';
export type ServerEvent =
  { type: 'ready' } | { type: 'resync' } | { type: 'changed'; resource: EventResource };

/** What a user edits: a stored record without its owner, its subject and its timestamp. */
type Values<Stored> = Omit<Stored, 'userId' | 'propertyId' | 'updatedAt' | 'decidedAt'>;

export type FinancingProfile = Values<StoredProfile>;
export type SearchArea = Values<StoredArea>;
export type Scenario = Values<StoredScenario>;
export type Note = Values<StoredNote>;
export type Decision = Values<StoredDecision>;
