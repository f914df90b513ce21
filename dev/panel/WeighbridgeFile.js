import { previewConfig } from '../previewConfig';

export default function WeighbridgeFile() {
  return (
    <section>
      <h2>Weighbridge file</h2>
      <p>
        Save <a href={`${previewConfig.toolsUrl}/weighbridge.csv`}>weighbridge.csv</a>. As the admin, open
        Office, then Match tickets, and choose Dry Bulk Terminal.
      </p>
    </section>
  );
}
