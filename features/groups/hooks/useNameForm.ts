import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { groupNameField } from '@/domain/groups/group';
import { TEXT_LIMITS } from '@/domain/input/limits';
import { filterWords } from '@/domain/input/wordFilter';
import { zodResolver } from '@/shared/utils/zodResolver';

const resolver = zodResolver(z.object({ name: groupNameField }).superRefine(filterWords('name')));

/** The form of a group's name. `field` holds the props of its FormTextField. */
export function useNameForm(name = '') {
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { name } });
  const field = {
    control,
    name: 'name',
    label: 'Group name',
    limit: TEXT_LIMITS.groupName,
    autoComplete: 'off',
    enterKeyHint: 'done',
  } as const;
  return { field, handleSubmit, isDirty: formState.isDirty };
}
