import { i18n } from '../../i18n';

/** The text key for an API error about the phone, otherwise null. The API's check is stricter than `parsePhone`. */
export function getPhoneErrorKey(error) {
  if (error?.code === 'phone_in_use') return 'errors.phone_in_use';
  const isInvalid =
    error?.code === 'validation_failed' && error.fieldErrors.some(({ path }) => path === 'phone');
  return isInvalid ? 'forms.phone.invalid' : null;
}

export function showPhoneError(form, error) {
  const errorKey = getPhoneErrorKey(error);
  if (errorKey) form.setError('phone', { message: i18n.t(errorKey) }, { shouldFocus: true });
}
