import { useNavigation } from '@react-navigation/native';
import DocumentSummaryRow from './DocumentSummaryRow';

/** A DocumentSummaryRow that opens the viewer. */
export default function DocumentLinkRow(props) {
  const navigation = useNavigation();
  return (
    <DocumentSummaryRow
      {...props}
      onPress={() => navigation.navigate('Document', { documentId: props.document.id })}
    />
  );
}
