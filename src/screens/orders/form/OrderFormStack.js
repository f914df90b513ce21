import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FormProvider, useForm } from 'react-hook-form';
import DiscardSheet from '../../../components/forms/DiscardSheet';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import SiteFormScreen from '../../jobs/sites/SiteFormScreen';
import SiteSearchScreen from '../../jobs/sites/SiteSearchScreen';
import AllocationFormScreen from './AllocationFormScreen';
import OrderFieldsScreen from './OrderFieldsScreen';

const Stack = createNativeStackNavigator();
const SITE_PARAMS = { hasWindow: false };

/**
 * Owns the order form, which its screens share through FormProvider. `buildRequest(values)` returns the variables of
 * `mutation`. Other props go to OrderFieldsScreen.
 */
export default function OrderFormStack({
  initialValues,
  currencyFields,
  mutation,
  buildRequest,
  onSaved,
  ...props
}) {
  const form = useForm({ defaultValues: initialValues });
  const discardGuard = useDiscardGuard(form.formState.isDirty, {
    isSaving: mutation.isPending,
    saveError: mutation.error,
  });

  const submitForm = form.handleSubmit((values) =>
    mutation.mutate(buildRequest(values), {
      onSuccess(order) {
        discardGuard.allowExit();
        onSaved(order);
      },
    }),
  );

  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="OrderFields">
          {() => (
            <OrderFieldsScreen
              {...props}
              currencyFields={currencyFields}
              mutation={mutation}
              onSubmit={submitForm}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="AllocationForm">
          {(screenProps) => <AllocationFormScreen {...screenProps} currencyFields={currencyFields} />}
        </Stack.Screen>
        <Stack.Screen name="SiteSearch" component={SiteSearchScreen} initialParams={SITE_PARAMS} />
        <Stack.Screen name="SiteForm" component={SiteFormScreen} initialParams={SITE_PARAMS} />
      </Stack.Navigator>
      <DiscardSheet guard={discardGuard} />
    </FormProvider>
  );
}
