import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import MapFrame from '../../../components/map/MapFrame';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import { Button, DoubleTapOverlay, Row, Text } from '../../../components/ui';
import { useMapCamera } from '../../../hooks/useMapCamera';
import { formatCoordinates, formatDistance, getDistanceM } from '../../../utils/geography';
import CenterPin from './CenterPin';
import MapTypeChips from './MapTypeChips';

const MIN_MOVE_DISTANCE_M = 1;

// Six decimals resolve 11 cm.
function roundPosition({ lat, lng }) {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

/** A full-size map that is moved under a fixed pin. It is open while it is mounted. */
export default function PinEditor({ position, onSave, onClose }) {
  const { t } = useTranslation();
  const [isSatellite, setIsSatellite] = useState(false);
  const mapCamera = useMapCamera({ positions: [position] });
  const pinPosition = roundPosition(mapCamera.camera ?? position);
  const distanceM = getDistanceM(position, pinPosition);
  const originMarker = { id: 'origin', kind: 'dot', lat: position.lat, lng: position.lng };

  const header = (
    <NavigationBar isForm title={t('map.pin.adjust')} subtitle={t('map.pin.hint')} onBack={onClose} />
  );
  const footer = (
    <>
      <Row justify="space-between" canWrap>
        <Text variant="mono">{formatCoordinates(pinPosition)}</Text>
        {distanceM >= MIN_MOVE_DISTANCE_M && (
          <Text variant="small" color="textMuted">
            {t('map.pin.moved', { distance: formatDistance(distanceM) })}
          </Text>
        )}
      </Row>
      <Button icon="checkmark" label={t('map.pin.save')} onPress={() => onSave(pinPosition)} />
    </>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('map.pin.adjust')}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Screen header={header} banners={null} footer={footer}>
          <MapFrame mapCamera={mapCamera} markers={[originMarker]} isSatellite={isSatellite}>
            <CenterPin />
            <MapTypeChips isSatellite={isSatellite} onChange={setIsSatellite} />
          </MapFrame>
        </Screen>
      </GestureHandlerRootView>
      <DoubleTapOverlay />
    </Modal>
  );
}
