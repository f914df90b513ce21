import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ChoiceChips from '../../components/forms/ChoiceChips';
import FormSelectField from '../../components/forms/FormSelectField';
import { GroupTitle } from '../../components/ui';
import TransporterOptions from '../../components/users/TransporterOptions';
import { spacing } from '../../theme/tokens';
import TransporterNameFields from './transporters/TransporterNameFields';

const TRANSPORTER_MODES = ['existingTransporter', 'newTransporter'];

/** The transporter of an admin's invitation. `mode` is one of TRANSPORTER_MODES. */
export default function TransporterFields({ form, mode, canChangeMode }) {
  const { t } = useTranslation();
  const { control } = form;

  return (
    <>
      <GroupTitle style={styles.title}>{t('users.invite.transporter')}</GroupTitle>
      {canChangeMode && (
        <ChoiceChips
          label={t('users.invite.transporter')}
          values={TRANSPORTER_MODES}
          getLabel={(option) => t(`users.invite.${option}`)}
          value={mode}
          onChange={(newMode) => form.setValue('transporterMode', newMode)}
        />
      )}
      {mode === 'existingTransporter' ? (
        <FormSelectField
          control={control}
          name="transporter"
          label={t('users.invite.transporter')}
          sheetTitle={t('users.invite.chooseTransporter')}
          requiredText={t('users.invite.transporterRequired')}
          Options={TransporterOptions}
        />
      ) : (
        <TransporterNameFields control={control} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});
