import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/forms/FormTextField';
import PinAdjuster from '../../../components/map/PinAdjuster';
import { Button, IconTile, ItemRow, RowGroup } from '../../../components/ui';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '../../../constants/limits';
import { formatCoordinates } from '../../../utils/geography';
import FormSection from '../form/FormSection';

export default function LocationSection({ control, onSearch }) {
  const { t } = useTranslation();
  const town = useWatch({ control, name: 'town' });
  const { value: position, onChange: changePosition } = useController({ control, name: 'position' }).field;

  return (
    <FormSection title={t('dispatch.site.location')}>
      <RowGroup>
        <ItemRow
          leading={<IconTile icon="location-outline" />}
          title={town}
          subtitle={formatCoordinates(position)}
          trailing={
            <Button variant="link" size="inline" label={t('dispatch.site.change')} onPress={onSearch} />
          }
        />
      </RowGroup>
      <PinAdjuster position={position} onChange={changePosition} />
      <FormTextField
        control={control}
        name="name"
        label={t('dispatch.site.name')}
        placeholder={t('dispatch.site.namePlaceholder')}
        requiredText={t('dispatch.site.nameRequired')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address"
        label={t('dispatch.site.address')}
        requiredText={t('dispatch.site.addressRequired')}
        maxLength={MAX_ADDRESS_LENGTH}
        autoCapitalize="words"
      />
    </FormSection>
  );
}
