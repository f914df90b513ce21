export default function PdfView({ uri, label }) {
  return (
    <iframe title={label} src={`${uri}#toolbar=0&navpanes=0&view=FitH`} style={{ flex: 1, border: 0 }} />
  );
}
