import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconTile, ItemRow } from '../../../components/ui';
import RowError from '../../jobs/form/RowError';

export default function OrderSiteRow({ siteField, icon }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    field: { value: site },
    fieldState,
  } = useController({ name: siteField, rules: { required: t(`dispatch.site.${siteField}.required`) } });

  return (
    <>
      <ItemRow
        leading={<IconTile icon={icon} />}
        title={site?.name ?? t(`orders.field.${siteField}`)}
        subtitle={site?.address ?? t(`orders.form.sitePrompt.${siteField}`)}
        onPress={() => navigation.navigate(site ? 'SiteForm' : 'SiteSearch', { siteField })}
      />
      <RowError error={fieldState.error} />
    </>
  );
}
