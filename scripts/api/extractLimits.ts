interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  anyOf?: JsonSchema[];
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  maxItems?: number;
}

interface OpenApiDocument {
  components: { schemas: Record<string, JsonSchema> };
  paths: Record<string, { get?: { parameters?: { name: string; schema: JsonSchema }[] } }>;
}

function extractFieldLimits(fields: Record<string, JsonSchema>) {
  const limits = Object.entries(fields).map(([name, field]) => {
    // A nullable field is `anyOf: [schema, null]`.
    const { minimum, maximum, minLength, maxLength, maxItems } = field.anyOf?.[0] ?? field;
    return [name, { min: minimum, max: maximum, minLength, maxLength, maxItems }] as const;
  });
  return Object.fromEntries(
    limits.filter(([, bounds]) => Object.values(bounds).some((bound) => bound !== undefined)),
  );
}

/** The bounds that the server validates, so that the app's forms and batches use the same ones. */
export function extractLimits({ components, paths }: OpenApiDocument) {
  const fromSchema = (name: string) =>
    extractFieldLimits(components.schemas[name]?.properties ?? {});
  const fromQuery = (path: string) =>
    extractFieldLimits(
      Object.fromEntries(
        (paths[path]?.get?.parameters ?? []).map(({ name, schema }) => [name, schema]),
      ),
    );
  const { email, password } = fromSchema('Registration');

  return {
    email,
    // JSON Schema has no length in bytes; the server applies this bound to the UTF-8 encoding.
    password: { minLength: password?.minLength, maxBytes: password?.maxLength },
    profile: fromSchema('FinancingProfileUpdate'),
    area: fromSchema('SearchAreaUpdate'),
    scenario: fromSchema('ScenarioUpdate'),
    note: fromSchema('NoteUpdate'),
    decisionBatch: fromSchema('DecisionBatch'),
    cityQuery: fromQuery('/cities'),
    propertyQuery: fromQuery('/properties'),
  };
}
