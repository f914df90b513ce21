import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../i18n';
import SettingSheet from './SettingSheet';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export default function LanguageSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <SettingSheet title={t('common.language')} settingName="language" options={OPTIONS} onClose={onClose} />
  );
}
