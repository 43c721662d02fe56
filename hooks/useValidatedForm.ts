import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldValues, type UseFormProps } from 'react-hook-form';
import type { z } from 'zod/v3';

/** A form that `schema` validates on every change and normalises on submit. */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  options?: Pick<UseFormProps, 'shouldFocusError'>,
) {
  return useForm<Input, unknown, Output>({
    resolver: standardSchemaResolver<Input, unknown, Output>(schema),
    defaultValues,
    mode: 'onChange',
    ...options,
  });
}
