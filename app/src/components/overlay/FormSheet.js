import { FormProvider } from 'react-hook-form';
import Button from '../Button';
import { SubmitContext } from '../form/Input';
import Sheet from './Sheet';

/** A short form in a sheet. `extra` goes under its button. */
export default function FormSheet({ form, title, submitTitle = 'Save', onSubmit, onClose, extra, children }) {
  const { isDirty, isSubmitting } = form.formState;
  const submit = form.handleSubmit((values) => {
    onClose();
    onSubmit(values);
  });
  return (
    <Sheet title={title} hasChanges={isDirty} onClose={onClose}>
      <FormProvider {...form}>
        <SubmitContext value={submit}>{children}</SubmitContext>
      </FormProvider>
      <Button title={submitTitle} disabled={isSubmitting} onPress={submit} className="mt-1" />
      {extra}
    </Sheet>
  );
}
