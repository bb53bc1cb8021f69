import './phoneColumn.css';

import DevPanel from './DevPanel.js';

export default function PhoneColumn({ children }) {
  return (
    <div className="desk">
      <main className="phone">{children}</main>
      <DevPanel />
    </div>
  );
}
