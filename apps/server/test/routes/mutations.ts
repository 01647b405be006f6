const NESTING_DEPTH = 20_000;
const LONG_TEXT = 'a'.repeat(30_000);
const PLACEHOLDER = 'mutated value';

const STRINGS = [
  '',
  ' ',
  'a\0b',
  'a\r\nBcc: b@example.org',
  '__proto__',
  'constructor',
  '00000000-0000-0000-0000-000000000000',
  '0000-01-01',
  '1900-01-01',
  '2027-02-30',
  '2199-12-31',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999999999Z',
  '+275760-09-13T00:00:00.000Z',
];
const NUMBERS = ['0', '-1', '1.5', '2147483648', '9007199254740991', '1e30', '1e999'];

/** Values as JSON text, since `JSON.stringify` cannot produce all of them. */
const JSON_VALUES = [
  ...[...STRINGS, LONG_TEXT].map((text) => JSON.stringify(text)),
  ...NUMBERS,
  '"a\\ud83d"',
  'null',
  'true',
  '[]',
  '[null]',
  '{}',
  '{"toString":null,"valueOf":null,"length":1e999}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
];
const URL_VALUES = [...STRINGS.map(encodeURIComponent), ...NUMBERS, 'NaN', '0x10'];

const MALFORMED_BODIES = [
  '',
  '{',
  '\0',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"role":"owner"}}',
  '{"constructor":{"prototype":{"role":"owner"}}}',
  '{"a":'.repeat(NESTING_DEPTH) + '1' + '}'.repeat(NESTING_DEPTH),
];
const UNROUTABLE_VALUES = ['%', '%ED%A0%BD', '..%2F..', LONG_TEXT];
const MALFORMED_HEADERS = [
  { 'content-type': 'text/plain' },
  { 'content-type': 'application/x-www-form-urlencoded' },
  { 'content-type': 'application/json; charset=utf-16' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': 'multipart/form-data; boundary=missing' },
  { 'content-type': ';' },
  { 'content-length': '1' },
  { authorization: 'Bearer ÿ' },
  { 'idempotency-key': 'not an id' },
  { 'if-none-match': '*, W/"' },
  { 'x-forwarded-for': 'not an address, ::ÿ' },
];

function listPaths(value) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Serializes `body` with `json` at `path`. An undefined `json` omits the field. */
function replaceJsonValue(body, path, json) {
  const copy = JSON.parse(JSON.stringify(body));
  const parent = path.slice(0, -1).reduce((value, key) => value[key], copy);
  parent[path.at(-1)] = json && PLACEHOLDER;
  return JSON.stringify(copy).replace(`"${PLACEHOLDER}"`, json);
}

function listUrlMutations(request, values) {
  return ['params', 'query'].flatMap((part) =>
    Object.keys(request[part] ?? {}).flatMap((field) =>
      values.map((value) => ({
        field,
        value,
        apply: (valid) => ({ ...valid, [part]: { ...valid[part], [field]: value } }),
      }))
    )
  );
}

/** Lists each replacement of one field of `request` that leaves the request parseable. */
function listFieldMutations(request) {
  const bodyMutations = listPaths(request.body).flatMap((path) =>
    [...JSON_VALUES, undefined].map((value) => ({
      field: path.join('.'),
      value,
      apply: (valid) => ({ ...valid, json: replaceJsonValue(valid.body, path, value) }),
    }))
  );
  return [...bodyMutations, ...listUrlMutations(request, URL_VALUES)];
}

/** Lists each replacement of a header, a URL segment or the whole body of `request`. */
function listEncodingMutations(request) {
  const replacements = [
    ...MALFORMED_BODIES.map((json) => ({ json })),
    ...MALFORMED_HEADERS.map((headers) => ({ headers })),
  ];
  return [
    ...listUrlMutations(request, UNROUTABLE_VALUES),
    ...replacements.map((replacement) => ({
      field: 'request',
      value: JSON.stringify(replacement),
      apply: (valid) => ({ ...valid, ...replacement }),
    })),
  ];
}

export function listMutations(request) {
  return [
    ...listFieldMutations(request).map((mutation) => ({ ...mutation, isParseable: true })),
    ...listEncodingMutations(request),
  ];
}
