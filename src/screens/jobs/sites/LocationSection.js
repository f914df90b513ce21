import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/forms/FormTextField';
import { Button, IconTile, ItemRow, Notice, RowGroup } from '../../../components/ui';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '../../../domain/limits';
import { formatCoordinates, formatDistance, getDistanceM } from '../../../utils/geography';
import FormSection from '../form/FormSection';
import PinAdjuster from './PinAdjuster';
import { isMoveWithinTown } from './siteValues';
import { useSuggestedPin, useTownLookup } from './useSiteSearch';

export default function LocationSection({ control, onSearch }) {
  const { t } = useTranslation();
  const { mutate: lookUpTown } = useTownLookup();
  const { value: town, onChange: changeTown } = useController({ control, name: 'town' }).field;
  const { value: position, onChange: changePosition } = useController({ control, name: 'position' }).field;
  const suggestedPin = useSuggestedPin(useWatch({ control, name: 'name' }), position);

  function movePin(newPosition) {
    changePosition(newPosition);
    if (isMoveWithinTown(position, newPosition)) return;
    // If the lookup fails, the API fills in the blank town when the job is saved.
    changeTown('');
    lookUpTown(newPosition, { onSuccess: (nearestTown) => changeTown(nearestTown) });
  }

  return (
    <FormSection title={t('dispatch.site.location')}>
      <RowGroup>
        <ItemRow
          leading={<IconTile icon="location-outline" />}
          title={town || formatCoordinates(position)}
          subtitle={town ? formatCoordinates(position) : undefined}
          trailing={
            <Button variant="link" size="inline" label={t('dispatch.site.change')} onPress={onSearch} />
          }
        />
      </RowGroup>
      <PinAdjuster position={position} onChange={movePin} />
      {suggestedPin && (
        <Notice
          tone="info"
          icon="locate"
          text={t('sites.suggestedPin.text', {
            distance: formatDistance(getDistanceM(position, suggestedPin)),
          })}
          action={{ label: t('sites.suggestedPin.action'), onPress: () => movePin(suggestedPin) }}
        />
      )}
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
