import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconTile, ItemRow } from '../../../components/ui';
import RowError from './RowError';

const SITE_ICONS = { loading: 'arrow-up-circle-outline', offloading: 'arrow-down-circle-outline' };

/** The surrounding form's `siteField`. Its subtitle is `formatDetails(site)`, or `prompt` while there is no site. */
export default function SiteRow({ siteField, prompt, formatDetails, validate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rules = { required: t(`dispatch.site.${siteField}.required`), validate };
  const { field, fieldState } = useController({ name: siteField, rules });
  const site = field.value;

  return (
    <>
      <ItemRow
        leading={<IconTile icon={SITE_ICONS[siteField]} />}
        title={site ? site.name : t(`dispatch.site.${siteField}.title`)}
        subtitle={site ? formatDetails(site) : prompt}
        onPress={() => navigation.navigate(site ? 'SiteForm' : 'SiteSearch', { siteField })}
      />
      <RowError error={fieldState.error} />
    </>
  );
}
