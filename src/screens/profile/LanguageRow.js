import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LanguageSheet from '../../components/LanguageSheet';
import { IconTile, ItemRow } from '../../components/ui';
import { useLanguage } from '../../hooks/useSettings';
import { LANGUAGE_NAMES } from '../../i18n';

export default function LanguageRow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ItemRow
        leading={<IconTile icon="language-outline" />}
        title={t('common.language')}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
