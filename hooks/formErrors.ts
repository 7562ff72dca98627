import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { toApiError } from '@/services/api/errors';

/** Shows a failed request under the fields that it names, and anything else as `errors.root`. */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const { fields, message } = toApiError(error);
  if (Object.keys(fields).length === 0) form.setError('root', { message });

  for (const [name, fieldMessage] of Object.entries(fields)) {
    const isFormField = get(form.getValues(), name) !== undefined;
    form.setError(isFormField ? (name as Path<Values>) : 'root', { message: fieldMessage });
  }
}
