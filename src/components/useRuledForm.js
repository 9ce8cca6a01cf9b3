import { useEffect, useState } from 'react';
import { get, set, useForm } from 'react-hook-form';
import { attempt } from '../../domain/refusal.js';
import { useUnsavedWork } from './unsavedWork';

/** @import { DefaultValues, FieldErrors, FieldValues, Path, Resolver, UseFormReturn } from 'react-hook-form' */
/** @import { Problem, Result } from './useAction' */

/** @typedef {{submit: () => Promise<void>, busy: boolean, isDirty: boolean, failure: Problem | null}} Submission */

/**
 * The field at fault may be off the screen.
 * @type {Problem}
 */
const SEE_FIELDS = { message: 'Check what is marked above.' };

/**
 * A form whose rules are a `parse` function from domain/. Fields are named as in the request, so
 * that function's faults and the server's both land beside their field.
 * @template {FieldValues} Values
 * @template Parsed
 * @template Reply
 * @param {object} options
 * @param {Values} options.defaultValues
 * @param {(values: Values) => Parsed} options.parse
 * @param {(parsed: Parsed) => Promise<Result<Reply>>} options.send
 * @param {(reply: Reply) => void} [options.onSaved]
 * @returns {UseFormReturn<Values> & Submission}
 */
export function useRuledForm({ defaultValues, parse, send, onSaved }) {
  const [failure, setFailure] = useState(/** @type {Problem | null} */ (null));

  /** @type {Resolver<Values>} */
  function resolver(values) {
    const { refusal } = attempt(() => parse(values));
    if (!refusal) return { values, errors: {} };
    /** @type {FieldErrors<Values>} */
    const errors = {};
    for (const [name, message] of Object.entries(refusal.fields ?? {})) {
      set(errors, name, { type: 'rule', message });
    }
    return { values: {}, errors };
  }

  const form = useForm({
    defaultValues: /** @type {DefaultValues<Values>} */ (defaultValues),
    resolver,
  });
  const { subscribe, trigger } = form;
  const { isDirty, isSubmitting, errors } = form.formState;
  const hasFaults = Object.keys(errors).length > 0;
  const bypassGuard = useUnsavedWork(isDirty);

  // A change to one field can mend another's fault, as cash does for a side with no cards.
  useEffect(() => {
    if (!hasFaults) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && trigger(),
    });
  }, [hasFaults, subscribe, trigger]);

  /** @param {Problem} problem */
  function show(problem) {
    const faults = Object.entries(problem.fields ?? {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    faults.forEach(([name, message], index) =>
      form.setError(/** @type {Path<Values>} */ (name), { message }, { shouldFocus: index === 0 }),
    );
    if (faults.length === 0) setFailure(problem);
  }

  async function submit() {
    setFailure(null);
    await form.handleSubmit(async (values) => {
      const result = await send(parse(values));
      if (result?.failure) show(result.failure);
      else if (result) bypassGuard(() => onSaved?.(result.reply));
    })();
  }

  return {
    ...form,
    submit,
    isDirty,
    busy: isSubmitting,
    failure: failure ?? (hasFaults ? SEE_FIELDS : null),
  };
}
