import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import MapFrame from '../../../components/map/MapFrame';
import { Badge, Touchable } from '../../../components/ui';
import { useMapCamera } from '../../../hooks/useMapCamera';
import { useTheme } from '../../../hooks/useTheme';
import { radii, spacing } from '../../../theme/tokens';
import { formatCoordinates } from '../../../utils/geography';
import CenterPin from './CenterPin';
import PinEditor from './PinEditor';

const PREVIEW_HEIGHT = 156;

function PreviewMap({ position }) {
  const mapCamera = useMapCamera({ positions: [position] });

  return (
    <View aria-hidden style={styles.map}>
      <MapFrame mapCamera={mapCamera} hasControls={false}>
        <CenterPin />
      </MapFrame>
    </View>
  );
}

/**
 * A map preview of `position`, which opens a full-size map where the pin is moved. Both `position` and the argument
 * of `onChange` are `{ lat, lng }`.
 *
 *   <PinAdjuster position={site} onChange={setSitePosition} />
 */
export default function PinAdjuster({ position, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isEditing, setIsEditing] = useState(false);

  function openEditor() {
    Keyboard.dismiss();
    setIsEditing(true);
  }

  function savePosition(newPosition) {
    setIsEditing(false);
    onChange(newPosition);
  }

  return (
    <>
      <Touchable
        aria-label={t('map.pin.adjust')}
        onPress={openEditor}
        style={[styles.preview, { borderColor: colors.track }]}
      >
        {/* The key resets the camera, which would otherwise ignore a small move. */}
        <PreviewMap key={formatCoordinates(position)} position={position} />
        <View style={styles.action}>
          <Badge tone="primary" icon="move" label={t('map.pin.adjust')} />
        </View>
      </Touchable>
      {isEditing && (
        <PinEditor position={position} onSave={savePosition} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT, overflow: 'hidden', borderWidth: 1, borderRadius: radii.field },
  map: { flex: 1, pointerEvents: 'none' },
  action: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
