import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FormProvider, useForm } from 'react-hook-form';
import DiscardSheet from '../../../components/forms/DiscardSheet';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import SiteFormScreen from '../sites/SiteFormScreen';
import SiteSearchScreen from '../sites/SiteSearchScreen';
import DriverSelectionScreen from './DriverSelectionScreen';
import JobFieldsScreen from './JobFieldsScreen';
import { toFormError } from './serverErrors';

const Stack = createNativeStackNavigator();

/**
 * Owns the job form, which its screens share through FormProvider. `mode` is 'newJob', 'repeatJob', 'orderJob' or
 * 'editJob'. `buildRequest(values)` returns the variables of `mutation`.
 */
export default function JobFormStack({
  mode,
  jobId,
  subtitle,
  initialValues,
  mutation,
  conflictText,
  buildRequest,
  onSaved,
}) {
  const form = useForm({ defaultValues: initialValues });
  const discardGuard = useDiscardGuard(form.formState.isDirty, {
    isSaving: mutation.isPending,
    saveError: mutation.error,
  });

  const submitForm = form.handleSubmit((values) =>
    mutation.mutate(buildRequest(values), {
      onSuccess(result) {
        discardGuard.allowExit();
        onSaved(result);
      },
      onError({ code, fieldErrors = [] }) {
        if (code === 'edit_conflict') return;
        const formErrors = fieldErrors.map(({ path }) => toFormError(path, values.drivers)).filter(Boolean);
        for (const { name, message } of formErrors) form.setError(name, { message });
      },
    }),
  );

  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="JobFields">
          {() => (
            <JobFieldsScreen
              mode={mode}
              jobId={jobId}
              subtitle={subtitle}
              mutation={mutation}
              conflictText={conflictText}
              onSubmit={submitForm}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="SiteSearch" component={SiteSearchScreen} />
        <Stack.Screen name="SiteForm" component={SiteFormScreen} />
        <Stack.Screen name="DriverSelection" component={DriverSelectionScreen} />
      </Stack.Navigator>
      <DiscardSheet guard={discardGuard} />
    </FormProvider>
  );
}
