import LocationControls from './LocationControls';
import SmsInbox from './SmsInbox';
import TestLogins from './TestLogins';
import WeighbridgeFile from './WeighbridgeFile';

// The same width as in panel.css.
const isWideWindow = window.matchMedia('(min-width: 820px)').matches;

export default function DeveloperPanel({ runtime }) {
  return (
    <details className="panel" open={isWideWindow}>
      <summary>Test logins and SMS</summary>
      <TestLogins runtime={runtime} />
      <LocationControls runtime={runtime} />
      <WeighbridgeFile />
      <SmsInbox />
    </details>
  );
}
