import { useForm, useWatch, type DefaultValues, type Path } from 'react-hook-form';
import { hasStatus } from '@/api/client';
import type { AwardDraft } from '@/stores/work';
import { resolverOf, type Conversion } from './awardDraft';

/** The fields that the server found fault with. A form shows these at their fields, and no banner. */
export const refusedFields = (error: unknown) => (hasStatus(error, 422) ? error.body.fields : undefined);

export function useAwardForm<Draft extends AwardDraft, Body>(
  defaultValues: DefaultValues<Draft>,
  conversion: Conversion<Draft, Body>,
  send: (body: Body) => Promise<unknown>,
) {
  const form = useForm<Draft, unknown, Body>({ defaultValues, resolver: resolverOf(conversion) });
  const draft = useWatch({ control: form.control, compute: (values: Draft) => values });

  function showAtFields(error: unknown) {
    for (const [name, message] of Object.entries(refusedFields(error) ?? {})) {
      form.setError(conversion.fieldFor(name, draft) as Path<Draft>, { message }, { shouldFocus: true });
    }
  }

  return {
    form,
    draft,
    showAtFields,
    submit: form.handleSubmit((body) => void send(body).catch(showAtFields)),
  };
}
