import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

/** Shows a PDF that is on the phone: `<PdfView uri={uri} onError={showError} />`. */
export default function PdfView({ uri, onError }) {
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.pdf} />;
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
