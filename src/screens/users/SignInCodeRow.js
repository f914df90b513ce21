import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ItemRow, RowGroup, Sheet } from '../../components/ui';
import { formatLastCode } from '../../domain/users';
import SignInCodePanel from './SignInCodePanel';
import { useIssueUserCode } from './useAccountActions';

function SignInCodeSheet({ driver, onClose }) {
  const { t } = useTranslation();
  const issuance = useIssueUserCode(driver.id);
  return (
    <Sheet title={t('users.code.title', { name: driver.name })} onClose={onClose}>
      <SignInCodePanel phone={driver.phone} issuance={issuance} onClose={onClose} />
    </Sheet>
  );
}

export default function SignInCodeRow({ driver }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <ItemRow
          leading={<IconTile icon="key-outline" />}
          title={t('users.code.action')}
          subtitle={formatLastCode(driver) ?? t('users.code.hint')}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <SignInCodeSheet driver={driver} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
