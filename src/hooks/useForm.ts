import { useRef, useState } from 'react';
import * as v from 'valibot';

/** A message for each field at fault. `form` is one that belongs to no field. */
type Faults<Values> = Partial<Record<keyof Values | 'form', string>>;

/** Nothing once saved, messages to refuse, or `false` while a question is open. */
type SaveOutcome<Values> = void | false | Faults<Values>;

function faultsOf<Values>(issues: v.BaseIssue<unknown>[]): Faults<Values> {
  const faults: Faults<Values> = {};
  for (const issue of issues) {
    const key = (issue.path?.[0].key ?? 'form') as keyof Values | 'form';
    faults[key] ??= issue.message;
  }
  return faults;
}

export function useForm<
  Schema extends v.GenericSchema,
  Values extends object = v.InferInput<Schema> & object,
>(schema: Schema, initial: Values | (() => Values)) {
  const [opening] = useState(initial);
  const [values, setValues] = useState(opening);
  const [errors, setFaults] = useState<Faults<Values>>({});
  const saved = useRef<Values>(null);

  function patch(changed: Partial<Values>) {
    setValues(current => ({ ...current, ...changed }));
    if (Object.keys(errors).length > 0) {
      // Changing one field can also mend another, as a start does a finish.
      const { issues = [] } = v.safeParse(schema, { ...values, ...changed });
      const standing = faultsOf<Values>(issues);
      setFaults(
        shown =>
          Object.fromEntries(
            Object.entries(standing).filter(
              ([key]) => key in shown && !(key in changed),
            ),
          ) as Faults<Values>,
      );
    }
  }

  function set<Key extends keyof Values>(key: Key, value: Values[Key]) {
    const changed: Partial<Values> = {};
    changed[key] = value;
    patch(changed);
  }

  function field<Key extends keyof Values>(key: Key) {
    return {
      value: values[key],
      onChange: (value: Values[Key]) => set(key, value),
      error: errors[key] as string | undefined,
    };
  }

  /** Gives Save's handler. The same values are never saved twice. */
  function submit(
    save: (output: v.InferOutput<Schema>) => SaveOutcome<Values>,
  ) {
    return () => {
      if (saved.current === values) {
        return;
      }
      const parsed = v.safeParse(schema, values);
      const outcome = parsed.success
        ? save(parsed.output)
        : faultsOf<Values>(parsed.issues);
      if (outcome === undefined) {
        saved.current = values;
      }
      setFaults(outcome || {});
    };
  }

  const dirty = (Object.keys(values) as (keyof Values)[]).some(
    key => JSON.stringify(values[key]) !== JSON.stringify(opening[key]),
  );

  return { values, errors, dirty, set, patch, field, submit };
}
