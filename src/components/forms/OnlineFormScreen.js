import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import NavigationBar from '../NavigationBar';
import Screen from '../Screen';
import ScrollBody from '../ScrollBody';
import { Button, ErrorNotice } from '../ui';
import DiscardSheet from './DiscardSheet';
import OfflineNotice from './OfflineNotice';

/**
 * The frame of a form that needs a connection. `onSubmit(values, closeForm)` runs once `form` is valid, and calls
 * `closeForm()` after the save. `submitButton` holds Button props, and `progress` is shown above that button.
 */
export default function OnlineFormScreen({
  title,
  subtitle,
  form,
  hasUnsavedInput,
  submitButton,
  progress,
  error,
  onSubmit,
  children,
}) {
  const navigation = useNavigation();
  const discardGuard = useDiscardGuard(hasUnsavedInput, {
    isSaving: submitButton.isLoading,
    saveError: error,
  });

  function closeForm() {
    discardGuard.allowExit();
    navigation.goBack();
  }

  const footer = (
    <>
      {error ? <ErrorNotice error={error} /> : <OfflineNotice />}
      {progress}
      <Button
        icon="checkmark"
        {...submitButton}
        onPress={form.handleSubmit((values) => onSubmit(values, closeForm))}
      />
    </>
  );

  return (
    <Screen
      header={<NavigationBar isForm title={title} subtitle={subtitle} />}
      banners={null}
      footer={footer}
    >
      <ScrollBody>{children}</ScrollBody>
      <DiscardSheet guard={discardGuard} />
    </Screen>
  );
}
