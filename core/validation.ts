/** Runs a schema the same way for a form and for a route. */
import { ArraySchema, ObjectSchema, Schema, ValidationError } from 'yup';
import type { Phrase } from './language';
import type { FieldPhrases } from './refusal';

const MISSING: Phrase = { en: 'Fill this in.', ko: '필수 항목이에요.' };
const UNUSABLE: Phrase = { en: 'This value is not accepted.', ko: '올바른 값이 아니에요.' };
const MISSING_TESTS = new Set(['required', 'optionality', 'nullable']);

export type Checked<Value> = { value: Value; fields?: undefined } | { fields: FieldPhrases };

interface InputContext {
  fromQuery?: boolean;
  /** Many clients write null for a field that they leave out. */
  nullIsAbsent?: boolean;
}

/** yup throws on an unknown key named `constructor`, so unknown keys go before it looks. */
function knownKeysOnly(schema: unknown, input: unknown, context: InputContext): unknown {
  if (Array.isArray(input)) {
    return schema instanceof ArraySchema
      ? input.map((item) => knownKeysOnly(schema.innerType, item, context))
      : [];
  }
  if (typeof input !== 'object' || input === null) return input;
  if (!(schema instanceof ObjectSchema)) return {};
  const known: Record<string, unknown> = {};
  for (const [key, field] of Object.entries(schema.fields)) {
    const value = (input as Record<string, unknown>)[key];
    const takesNull = field instanceof Schema && field.spec.nullable;
    if (value === undefined || (value === null && context.nullIsAbsent && !takesNull)) continue;
    known[key] = knownKeysOnly(field, value, context);
  }
  return known;
}

function phraseOf(error: ValidationError): Phrase {
  const message: unknown = error.errors[0];
  if (typeof message === 'object') return message as Phrase;
  return MISSING_TESTS.has(error.type ?? '') ? MISSING : UNUSABLE;
}

export function checkInput<Value>(
  schema: Schema<Value>,
  input: unknown,
  context: InputContext = {},
): Checked<Value> {
  try {
    const options = { abortEarly: false, disableStackTrace: true, context };
    return { value: schema.validateSync(knownKeysOnly(schema, input ?? {}, context), options) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields: FieldPhrases = {};
    for (const cause of error.inner.length > 0 ? error.inner : [error]) {
      // An item's fault is shown at its list: `photos[2]` belongs to the field `photos`.
      const name = cause.path?.split(/[.[]/)[0] || 'body';
      fields[name] ??= phraseOf(cause);
    }
    return { fields };
  }
}
