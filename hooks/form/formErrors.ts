import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { toApiError } from '@/services/api/errors';

/**
 * Shows a failed request under the fields that it names, and anything else as `errors.root`.
 * `formNames` maps the API's field names to the form's, where they differ.
 */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  formNames: Record<string, Path<Values>> = {},
): void {
  const { fields, message } = toApiError(error);
  if (Object.keys(fields).length === 0) form.setError('root', { message });

  for (const [apiName, fieldMessage] of Object.entries(fields)) {
    const name = formNames[apiName] ?? apiName;
    const isFormField = get(form.getValues(), name) !== undefined;
    form.setError(isFormField ? (name as Path<Values>) : 'root', { message: fieldMessage });
  }
}
