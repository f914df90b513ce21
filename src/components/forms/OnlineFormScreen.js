import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import ConnectionBanner from '../ConnectionBanner';
import NavigationBar from '../NavigationBar';
import Screen from '../Screen';
import ScrollBody from '../ScrollBody';
import { Button, ErrorNotice } from '../ui';
import DiscardSheet from './DiscardSheet';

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
  const discardGuard = useDiscardGuard(hasUnsavedInput);

  function closeForm() {
    discardGuard.allowExit();
    navigation.goBack();
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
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
      banners={<ConnectionBanner />}
      footer={footer}
    >
      <ScrollBody>{children}</ScrollBody>
      <DiscardSheet guard={discardGuard} />
    </Screen>
  );
}
