/** Formik over the schema that the server also uses, with the server's refusals shown at their fields. */
import { useFormik } from 'formik';
import type { FormikErrors, FormikValues } from 'formik';
import type { Schema } from 'yup';
import { translateFields } from '@core/refusal';
import type { RefusalCode } from '@core/refusal';
import { checkInput } from '@core/validation';
import { showToast } from '@/api/toasts';
import type { Write } from '@/api/useWrite';
import { useLanguage } from '@/i18n/language';

interface FormOptions<Values, Input, Result> {
  initialValues: Values;
  schema: Schema<Input>;
  /** Where the form holds something other than what is sent, such as a price as typed. */
  toInput?(values: Values): unknown;
  write: Write<Input, Result>;
  onDone(result: Result): void;
  /** Refusals that belong to one field, such as `nickname_taken`. */
  fieldOfCode?: Partial<Record<RefusalCode, keyof Values & string>>;
}

type Name<Values> = keyof Values & string;

export interface Form<Values> {
  values: Values;
  dirty: boolean;
  busy: boolean;
  set<Key extends Name<Values>>(name: Key, value: Values[Key]): void;
  setAll(values: Values): void;
  errorOf(name: Name<Values>): string | undefined;
  /** Spread into a `Field`. */
  text(name: Name<Values>): { value: string; error?: string; onChangeText(text: string): void };
  submit(): void;
}

export function useForm<Values extends FormikValues, Input, Result>(
  options: FormOptions<Values, Input, Result>,
): Form<Values> {
  const {
    initialValues,
    schema,
    toInput = (values) => values,
    write,
    onDone,
    fieldOfCode,
  } = options;
  const language = useLanguage();
  const check = (values: Values): ReturnType<typeof checkInput<Input>> =>
    checkInput(schema, toInput(values));

  const formik = useFormik<Values>({
    initialValues,
    validate: (values) =>
      translateFields(check(values).fields ?? {}, language) as FormikErrors<Values>,
    onSubmit(values, { setErrors, setSubmitting, submitForm }) {
      setSubmitting(false);
      const checked = check(values);
      if (checked.fields) return;
      write.run(checked.value, {
        onDone,
        onRetry: () => void submitForm(),
        onRefused({ code, message, fields }) {
          const field = fieldOfCode?.[code as RefusalCode];
          const errors = field ? { [field]: message } : (fields ?? {});
          setErrors(errors as FormikErrors<Values>);
          return Object.keys(errors).some((name) => name in values);
        },
      });
    },
  });

  // Nobody is told off while still typing for the first time.
  const errorOf = (name: Name<Values>): string | undefined =>
    formik.submitCount > 0 ? (formik.errors[name] as string | undefined) : undefined;
  const set = (name: string, value: unknown): void =>
    void formik.setFieldValue(name, value, formik.submitCount > 0);

  return {
    values: formik.values,
    dirty: formik.dirty,
    busy: write.isPending,
    set,
    setAll: (values) => void formik.setValues(values),
    errorOf,
    text: (name) => ({
      value: formik.values[name] as string,
      error: errorOf(name),
      onChangeText: (text) => set(name, text),
    }),
    submit() {
      if (write.isPending) return;
      const faults = check(formik.values).fields ?? {};
      const unplaced = Object.keys(faults).find((name) => !(name in formik.values));
      if (unplaced) showToast(translateFields(faults, language)[unplaced] ?? '', 'bad');
      void formik.submitForm();
    },
  };
}
