const MAX_OBJECT_DEPTH = 10;
const SUPPORTED_KEYWORDS = new Set(
  '$schema type description properties required additionalProperties items anyOf enum pattern minimum maximum minItems maxItems'.split(
    ' ',
  ),
);

/** Applies OpenAI's rules for strict structured output. */
export function listStrictSchemaViolations(schema, path = []) {
  const { type, properties = {}, required = [], additionalProperties, items = [], anyOf = [] } = schema;
  const violations = [
    ...Object.keys(schema).map((keyword) => !SUPPORTED_KEYWORDS.has(keyword) && `uses ${keyword}`),
    ...Object.keys(properties).map((name) => !required.includes(name) && `does not require ${name}`),
    path.length === 0 && type !== 'object' && 'is not an object',
    path.length > MAX_OBJECT_DEPTH && 'is nested too deeply',
    type === 'object' && additionalProperties !== false && 'allows additional properties',
  ];
  return [
    ...violations.filter(Boolean).map((violation) => `/${path.join('/')} ${violation}`),
    ...Object.entries(properties).flatMap(([name, child]) => listStrictSchemaViolations(child, [...path, name])),
    ...[items, anyOf].flat().flatMap((child) => listStrictSchemaViolations(child, path)),
  ];
}
