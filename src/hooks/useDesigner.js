import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { classFormSchema, unfinishedClassSchema } from '@/schema/forms';
import { useAccount } from './useAccount';

export const useClassDrafts = () => useStore(useAccount().classDrafts.store, (state) => state.byId);

const NEW_CLASS = { title: '', level: 'beginner', steps: [] };

const toForm = (yogaClass) =>
  unfinishedClassSchema.parse({
    ...yogaClass,
    steps: yogaClass.steps.map((step) => ({ ...step, holdSec: String(step.holdSec) })),
  });

/** The form for a class, new or `saved`. Every edit is kept as a draft until it is saved. */
export function useClassEditor(id, saved) {
  const { classes, classDrafts } = useAccount();
  const [original] = useState(() => toForm(saved ?? NEW_CLASS));
  const [defaultValues] = useState(() => classDrafts.store.getState().byId[id] ?? original);
  const [draftError, setDraftError] = useState(null);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(classFormSchema),
    defaultValues,
    mode: 'onTouched',
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const isEdited = JSON.stringify(toForm(values)) !== JSON.stringify(original);
          const written = isEdited ? classDrafts.keep(id, values) : classDrafts.discard(id);
          written.then(() => setDraftError(null), setDraftError);
        },
      }),
    [subscribe, classDrafts, id, original],
  );

  const save = useMutation({
    async mutationFn(draft) {
      await classes.save(id, draft);
      await classDrafts.discard(id);
    },
  });
  const deletion = useMutation({
    async mutationFn() {
      if (saved) await classes.remove(id);
      await classDrafts.discard(id);
    },
  });
  return { control, handleSubmit, save, deletion, draftError };
}
