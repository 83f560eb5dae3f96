import { useRef } from 'react';
import { createRoot } from 'react-dom/client';
import { AccountSection } from './AccountSection';
import { DeviceSection } from './DeviceSection';
import { InboxSection } from './InboxSection';
import './workbench.css';

function Workbench() {
  const frameRef = useRef(null);
  const getPhoneWindow = () => frameRef.current.contentWindow;
  return (
    <div className="workbench">
      <iframe ref={frameRef} title="Phone" src={`/?phone${location.hash}`} />
      <aside aria-label="Dev panel">
        <h1>Dev panel</h1>
        <InboxSection />
        <AccountSection getPhoneWindow={getPhoneWindow} />
        <DeviceSection getPhoneWindow={getPhoneWindow} />
      </aside>
    </div>
  );
}

export function renderWorkbench(container) {
  createRoot(container).render(<Workbench />);
}
