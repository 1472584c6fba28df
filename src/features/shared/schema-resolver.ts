import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Validates a form with `schema`, and reports the first issue of each top-level field.
 * Metro resolves `@hookform/resolvers` to CommonJS, which would bundle both libraries twice.
 */
export function createSchemaResolver<Values extends FieldValues>(
  schema: v.GenericSchema<unknown, Values>,
): Resolver<Values> {
  return (values) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) return { values: result.output, errors: {} };

    const entries = result.issues.map(({ path, type, message }) => [
      path?.[0].key,
      { type, message },
    ]);
    const errors: FieldErrors<Values> = Object.fromEntries(entries);
    return { values: {}, errors };
  };
}
