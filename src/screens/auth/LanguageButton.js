import { useState } from 'react';
import LanguageSheet from '../../components/LanguageSheet';
import { Button } from '../../components/ui';
import { useLanguage } from '../../hooks/useSettings';
import { LANGUAGE_NAMES } from '../../i18n';

export default function LanguageButton() {
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant="link"
        size="medium"
        icon="language-outline"
        label={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
