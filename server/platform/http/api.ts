/** Fastify, typed and validated by the same yup schemas that the app's forms use. */
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import * as yup from 'yup';
import { id } from '@core/fields';
import { preferredLanguage } from '@core/language';
import type { Language } from '@core/language';
import { Refusal } from '@core/refusal';
import { checkInput } from '@core/validation';

export interface YupTypes extends FastifyTypeProvider {
  validator: this['schema'] extends yup.Schema ? yup.InferType<this['schema']> : unknown;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  YupTypes
>;

export const idParams = yup.object({ id: id().required() });

export function languageOf(request: FastifyRequest): Language {
  return preferredLanguage(request.headers['accept-language']);
}

/** Turns a row that is missing, or hidden from the caller, into a 404. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value == null) throw new Refusal('not_found');
  return value;
}

export function validateWithYup(api: Api): void {
  api.setValidatorCompiler<yup.Schema>(({ schema, httpPart, method }) => {
    // In an edit, null asks to clear a field, so it is refused where that cannot be done.
    const context = { fromQuery: httpPart === 'querystring', nullIsAbsent: method === 'POST' };
    return (input: unknown) => {
      const checked = checkInput(schema, input, context);
      if (!checked.fields) return checked;
      return {
        error: httpPart === 'params' ? new Refusal('not_found') : Refusal.ofFields(checked.fields),
      };
    };
  });
}
