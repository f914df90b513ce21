import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import StaleDataNotice from '../../../components/StaleDataNotice';
import {
  ErrorState,
  Icon,
  IconTile,
  ItemRow,
  Notice,
  RowGroup,
  RowGroupSkeleton,
} from '../../../components/ui';
import { useLocationText } from '../../../hooks/useLocationText';
import StopsSheet from './StopsSheet';
import { useUsualStops } from './useUsualStops';

function UsualStopRow({ usualStop, onPress }) {
  const { text } = useLocationText(usualStop);
  return (
    <ItemRow
      title={usualStop.name}
      subtitle={text}
      trailing={<Icon name="trash-outline" color="textMuted" />}
      onPress={onPress}
    />
  );
}

function UsualStopList({ onSelect }) {
  const { t } = useTranslation();
  const query = useUsualStops();
  const { data: usualStops, error, refetch } = query;

  if (!usualStops) return error ? <ErrorState error={error} onRetry={refetch} /> : <RowGroupSkeleton />;
  return (
    <>
      <StaleDataNotice query={query} />
      {usualStops.length === 0 ? (
        <Notice text={t('map.usualStops.empty')} />
      ) : (
        <RowGroup>
          {usualStops.map((usualStop) => (
            <UsualStopRow key={usualStop.id} usualStop={usualStop} onPress={() => onSelect({ usualStop })} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

/** A menu row for admins that opens the organisation's usual stops. */
export default function UsualStopsRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('map.usualStops.title');

  return (
    <>
      <RowGroup>
        <ItemRow
          leading={<IconTile icon="pause-circle-outline" />}
          title={title}
          subtitle={t('map.usualStops.subtitle')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <StopsSheet
          title={title}
          message={t('map.usualStops.explanation')}
          renderList={(selectStop) => <UsualStopList onSelect={selectStop} />}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
