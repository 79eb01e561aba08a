import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { saveProfile, selectProfile, useAppDispatch, useAppSelector } from '@/store';
import { playHaptic } from '@/ui';

import { profileSchema, toFormValues } from './schema';

export function useProfileForm(onSaved: () => void) {
  const dispatch = useAppDispatch();
  const savedProfile = useAppSelector(selectProfile);
  const form = useForm({
    resolver: zodResolver(profileSchema),
    mode: 'onTouched',
    // An edit from another device reaches the fields that have not been changed here.
    values: toFormValues(savedProfile),
    resetOptions: { keepDirtyValues: true },
  });

  const submit = form.handleSubmit(
    (profile) => {
      dispatch(saveProfile(profile));
      playHaptic('success');
      onSaved();
    },
    () => playHaptic('warning'),
  );

  return { form, isDirty: form.formState.isDirty, save: () => void submit() };
}
