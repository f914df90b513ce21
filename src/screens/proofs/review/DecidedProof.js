import { Animated, StyleSheet, useWindowDimensions } from 'react-native';
import ContainedImage from '../../../components/media/ContainedImage';
import { IconTile } from '../../../components/ui';
import { useFileUri } from '../../../hooks/useMedia';
import { useMountAnimation } from '../../../hooks/useMountAnimation';
import { useTheme } from '../../../hooks/useTheme';
import { PDF_MIME } from '../../../utils/files';

const SLIDE_DURATION_MS = 450;
const OUTCOMES = {
  accepted: { direction: 1, icon: 'checkmark', tone: 'success' },
  rejected: { direction: -1, icon: 'close', tone: 'error' },
};

/** Slides a proof out of the viewer: to the right when `review` is 'accepted', and to the left when 'rejected'. */
export default function DecidedProof({ proof, review }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { uri } = useFileUri(proof);
  const { direction, icon, tone } = OUTCOMES[review];
  const translateX = useMountAnimation(SLIDE_DURATION_MS).interpolate({
    inputRange: [0, 1],
    outputRange: [0, direction * width],
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.panel, { backgroundColor: colors.viewerBackground, transform: [{ translateX }] }]}
    >
      {uri && proof.mime !== PDF_MIME && <ContainedImage uri={uri} accessibilityLabel="" />}
      <IconTile icon={icon} tone={tone} size={72} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
