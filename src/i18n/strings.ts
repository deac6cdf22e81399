/**
 * A screen's words are one table with English and Korean side by side. A string that takes values
 * is a function, so the type checker sees its arguments and each language words it freely.
 */
import type { Language } from '@core/language';
import { currentLanguage, useLanguage } from './language';

type Wording = string | ((...values: never[]) => string);
export type Strings = Record<string, Record<Language, Wording>>;
export type Words<Table extends Strings> = { [Key in keyof Table]: Table[Key]['en'] };

const picked: Record<Language, WeakMap<Strings, unknown>> = {
  en: new WeakMap(),
  ko: new WeakMap(),
};

/** For code outside components. */
export function wordsOf<Table extends Strings>(
  table: Table,
  language = currentLanguage(),
): Words<Table> {
  if (!picked[language].has(table)) {
    picked[language].set(
      table,
      Object.fromEntries(Object.entries(table).map(([key, both]) => [key, both[language]])),
    );
  }
  return picked[language].get(table) as Words<Table>;
}

export function useWords<Table extends Strings>(table: Table): Words<Table> {
  return wordsOf(table, useLanguage());
}
